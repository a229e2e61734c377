import NetInfo from '@react-native-community/netinfo';

// Left alone, iOS would poll a Google address. Configuring drops listeners, so it comes first.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Tells whether the phone has any network; not knowing counts as having one. */
export const onNetworkChange = listener =>
  NetInfo.addEventListener(state => listener(state.isConnected !== false));
