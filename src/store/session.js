import { create } from 'zustand';
import { defaultServerAddress } from '../config/server';
import { clearSecret, saveSecret } from '../device/keychain';
import storage from '../device/storage';
import { oneAtATime } from '../utils/oneAtATime';

const USER_KEY = 'session/user';
const SERVER_KEY = 'session/server';

/** The refresh token is in the keychain; the access token only in memory. */
export const useSession = create(() => ({
  serverAddress: defaultServerAddress,
  user: null,
  accessToken: null,
}));

export const useUser = () => useSession(state => state.user);

export const useIsAdmin = () =>
  useSession(state => state.user?.role === 'admin');

export const currentUser = () => useSession.getState().user;

/** Calls `listener(user)` on sign-in, and `listener(null)` on sign-out. */
export const onUserChange = listener =>
  useSession.subscribe(({ user }, before) => {
    if (user?.id !== before.user?.id) {
      listener(user);
    }
  });

/** Runs `start(user)` for each signed-in user, and what it returns as they leave. */
export function whileSignedIn(start) {
  let stop;
  function follow(user) {
    if (stop) {
      stop();
    }
    stop = user && start(user);
  }
  follow(currentUser());
  const stopFollowing = onUserChange(follow);
  return () => {
    stopFollowing();
    follow(null);
  };
}

export async function loadSession() {
  const [[, user], [, server]] = await storage.multiGet([USER_KEY, SERVER_KEY]);
  useSession.setState({
    user: JSON.parse(user),
    serverAddress: server ?? defaultServerAddress,
  });
}

export async function setServerAddress(serverAddress) {
  await storage.setItem(SERVER_KEY, serverAddress);
  useSession.setState({ serverAddress });
}

// A renewal that comes late must not undo a sign-out.
const inTurn = oneAtATime();

const storeUser = user => storage.setItem(USER_KEY, JSON.stringify(user));

export const beginSession = ({ user, accessToken, refreshToken }) =>
  inTurn(async () => {
    await saveSecret(refreshToken);
    await storeUser(user);
    useSession.setState({ user, accessToken });
  });

export const renewSession = ({ user, accessToken, refreshToken }) =>
  inTurn(async () => {
    if (user.id === currentUser()?.id) {
      await saveSecret(refreshToken);
      // A full phone must still be able to send its queue, which frees space.
      await storeUser(user).catch(() => {});
      useSession.setState({ user, accessToken });
    }
  });

export const endSession = () =>
  inTurn(async () => {
    await storage.removeItem(USER_KEY);
    useSession.setState({ user: null, accessToken: null });
    await clearSecret();
  });
