import { create } from 'zustand';

/** Offline means that our API does not answer, whatever the Wi-Fi icon says. */
export const useConnection = create(() => ({ offline: false }));

export const useOffline = () => useConnection(state => state.offline);

export const isOffline = () => useConnection.getState().offline;

export function setOffline(offline) {
  if (offline !== isOffline()) {
    useConnection.setState({ offline });
  }
}
