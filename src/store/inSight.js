import { useIsFocused } from '@react-navigation/native';
import { createContext, use, useDeferredValue } from 'react';

const InSight = createContext(true);

/** A screen learns that it is behind another only once that one is drawn. */
export function SightProvider({ children }) {
  const isFocused = useIsFocused();
  const wasFocused = useDeferredValue(isFocused);
  return <InSight value={isFocused || wasFocused}>{children}</InSight>;
}

/** Whether the calling screen should follow changes. One behind others rests. */
export const useInSight = () => use(InSight);
