import { useEffect } from 'react';
import { create } from 'zustand';
import { useLatest } from '../../../../utils/useLatest';

/** The screens that want a hand scanner's scans. The last one gets them. */
export const useListeners = create(() => ({ listeners: [] }));

export function useHandScanner(onRead, listening) {
  const listener = useLatest(onRead);
  useEffect(() => {
    if (listening) {
      useListeners.setState(({ listeners }) => ({
        listeners: [...listeners, listener],
      }));
      return () =>
        useListeners.setState(({ listeners }) => ({
          listeners: listeners.filter(other => other !== listener),
        }));
    }
  }, [listening, listener]);
}
