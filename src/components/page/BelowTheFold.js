import { useDeferredValue } from 'react';

/** For what starts out of sight on a long page: it is drawn once the rest is. */
export default function BelowTheFold({ children }) {
  return useDeferredValue(true, false) && children;
}
