import { createContext } from 'react';

// How far text may grow with the phone's setting, on a screen that cannot scroll.
export const TextLimit = createContext(Infinity);
