// Drives the whole app, as a user would, on the pretend phone.
import {
  act,
  configure,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import App from '../../App';
import { queryClient } from '../../src/api/cache';
import { useConnection } from '../../src/store/connection';
import { useQueue } from '../../src/store/queue/state';
import { setServerAddress, useSession } from '../../src/store/session';
import { dropRequests } from './native/networking';
import { phone, setAppState, setConnected } from './phone';

// Generous, because it only bounds how long a failing test takes.
configure({ asyncUtilTimeout: 15_000 });

let running = null;

function closeApp() {
  running?.unmount();
  running = null;
  dropRequests();
  queryClient.clear();
  for (const store of [useSession, useConnection, useQueue]) {
    store.setState(store.getInitialState(), true);
  }
}

// A real server answers when it likes, so updates also arrive outside `act`.
beforeEach(() => {
  global.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(closeApp);

/** Starts the app from what the phone has stored, closing it first if it runs. */
export async function openApp(whileClosed) {
  // An app leaves the front before the user or the system ends it.
  await setAppState('background');
  closeApp();
  phone.appState = 'active';
  whileClosed?.();
  running = render(<App />);
  await act(async () => {});
}

export async function press(name, role = 'button') {
  // A dialog's button comes last, after the one that opened it.
  const control = (
    await screen.findAllByRole(role, { name, disabled: false })
  ).pop();
  // Not the handler's promise: it may be waiting for the next press.
  await act(async () => void fireEvent.press(control));
}

export const openTab = name => press(name, 'tab');

/** Types into fields by label: `fill({ Email: 'a@example.com' })`. */
export async function fill(fields) {
  for (const [label, text] of Object.entries(fields)) {
    const field = await screen.findByLabelText(label);
    await act(async () => fireEvent.changeText(field, text));
  }
}

export const see = async text => (await screen.findAllByText(text))[0];

// By count: Jest takes seconds to print an element for each failed try.
export const gone = text =>
  waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));

export async function goOffline() {
  await setConnected(false);
  await see(/^Offline/);
}

export const synced = () =>
  waitFor(() =>
    expect(useQueue.getState().actions.map(({ title }) => title)).toEqual([]),
  );

export async function signIn({ email, password }) {
  await fill({ Email: email, Password: password });
  await press('Sign in');
  await screen.findAllByRole('tab');
}

/** Opens the app on `server`, signed in as `person` when one is given. */
export async function startApp(server, person) {
  await setServerAddress(server.url);
  await openApp();
  if (person) {
    await signIn(person);
  }
}
