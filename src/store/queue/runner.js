import { checkConnection } from '../../api/http/health';
import { isOffline, useConnection } from '../connection';
import { currentUser, onUserChange } from '../session';
import { retryDelayMs } from './delays';
import { deliver } from './deliver';
import { actionsBy, LANES, nextInLane } from './order';
import { queuedActions, useQueue } from './state';

const showPausing = (lane, pausing) =>
  useQueue.setState(state => ({
    pausing: { ...state.pausing, [lane]: pausing },
  }));

/** Sends one lane's actions, one at a time, whenever `wake` finds some. */
function createLane(lane) {
  let busy = false;
  let stopped = false;
  let failures = 0;
  let timer;

  const next = () =>
    !stopped &&
    !isOffline() &&
    nextInLane(actionsBy(queuedActions(), currentUser()), lane);

  function resume() {
    busy = false;
    showPausing(lane, false);
    wake();
  }

  async function wake() {
    if (busy) {
      return;
    }
    busy = true;
    try {
      for (let action = next(); action; action = next()) {
        await deliver(action);
        failures = 0;
      }
      busy = false;
    } catch (error) {
      failures += 1;
      showPausing(lane, true);
      if (!stopped) {
        timer = setTimeout(resume, retryDelayMs(failures));
      }
      if (error.unreachable && !isOffline()) {
        checkConnection();
      }
    }
  }

  function stop() {
    stopped = true;
    clearTimeout(timer);
    showPausing(lane, false);
  }

  return { wake, stop };
}

/** Sends the signed-in user's actions until the returned function is called. */
export function runQueue() {
  const lanes = LANES.map(createLane);
  const wake = () => lanes.forEach(lane => lane.wake());
  const stops = [
    ...lanes.map(lane => lane.stop),
    useQueue.subscribe(
      ({ actions }, before) => actions !== before.actions && wake(),
    ),
    useConnection.subscribe(wake),
    onUserChange(wake),
  ];
  wake();
  return () => stops.forEach(stop => stop());
}
