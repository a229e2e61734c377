import { AppState } from 'react-native';
import { onNetworkChange } from '../../device/network';
import { isOffline, setOffline } from '../../store/connection';
import { useSession } from '../../store/session';
import { request } from './client';
import { paths } from './paths';

const CHECK_EVERY_MS = 5000;

let lastAsked = 0;
let lastHeard = 0;

/** Checks overlap on a slow line. One that ends after a later one is not news. */
export async function checkConnection() {
  const turn = ++lastAsked;
  const offline = await request({
    url: paths.health(),
    open: true,
    evenOffline: true,
    mayStall: true,
  }).then(
    () => false,
    error => Boolean(error.unreachable),
  );
  if (turn > lastHeard) {
    lastHeard = turn;
    setOffline(offline);
  }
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
