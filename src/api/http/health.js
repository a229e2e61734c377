import { AppState } from 'react-native';
import { onNetworkChange } from '../../device/network';
import { isOffline, setOffline } from '../../store/connection';
import { useSession } from '../../store/session';
import { request } from './client';
import { paths } from './paths';

const CHECK_EVERY_MS = 5000;

let lastCheck = null;

export function checkConnection() {
  const check = request({ url: paths.health(), open: true, evenOffline: true });
  lastCheck = check;
  return check.then(
    // A slow answer from before the network went away is not news.
    () => check === lastCheck && setOffline(false),
    // The client has already put the app offline.
    () => {},
  );
}

/** Keeps `offline` true to life until the returned function is called. */
export function watchConnection() {
  const timer = setInterval(
    () => isOffline() && checkConnection(),
    CHECK_EVERY_MS,
  );
  const foreground = AppState.addEventListener(
    'change',
    state => state === 'active' && checkConnection(),
  );
  const stopNetwork = onNetworkChange(checkConnection);
  const stopAddress = useSession.subscribe(
    ({ serverAddress }, before) =>
      serverAddress !== before.serverAddress && checkConnection(),
  );
  checkConnection();

  return () => {
    clearInterval(timer);
    foreground.remove();
    stopNetwork();
    stopAddress();
  };
}
