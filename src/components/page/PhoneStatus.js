import { createContext } from 'react';

// What every page shows about the phone, without knowing where it comes from.
export const PhoneStatus = createContext({
  initials: '',
  offline: false,
  waiting: 0,
  needsReview: 0,
  openSync() {},
});
