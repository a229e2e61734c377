// react-native-permissions. 'denied' means that the user can still be asked.
import { onAndroid, state } from './state';

const { PERMISSIONS, RESULTS } = jest.requireActual(
  'react-native-permissions/mock',
);

const abilityOf = permission =>
  /CAMERA/.test(permission) ? 'camera' : 'location';
const belongsHere = permission => permission.startsWith(`${state.os}.`);

async function check(permission) {
  if (!belongsHere(permission)) {
    return RESULTS.UNAVAILABLE;
  }
  const status = state.permissions[abilityOf(permission)];
  return onAndroid() && status === RESULTS.BLOCKED ? RESULTS.DENIED : status;
}

async function request(permission) {
  if (!belongsHere(permission)) {
    return RESULTS.UNAVAILABLE;
  }
  const ability = abilityOf(permission);
  if (state.permissions[ability] === RESULTS.DENIED) {
    state.prompts.push(ability);
    state.permissions[ability] = state.answers[ability];
  }
  return state.permissions[ability];
}

const forEach = ask => async names =>
  Object.fromEntries(
    await Promise.all(names.map(async name => [name, await ask(name)])),
  );

export const permissions = {
  PERMISSIONS,
  RESULTS,
  check,
  request,
  checkMultiple: forEach(check),
  requestMultiple: forEach(request),
  openSettings: async () => void state.settingsOpened++,
};
