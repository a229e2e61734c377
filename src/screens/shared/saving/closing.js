import { createContext, useEffect, useState } from 'react';

/** A signal that aborts when the calling component goes away. */
export function useClosingSignal() {
  const [life] = useState(() => new AbortController());
  useEffect(() => () => life.abort(), [life]);
  return life.signal;
}

/** The screen's own such signal: a button may vanish by its write's effect. */
export const ScreenClosing = createContext(null);
