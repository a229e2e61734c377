import ChangePassword from '../screens/shared/sign-in/ChangePassword';
import Sync from '../screens/shared/sync/Sync';

export const screens = {
  ChangePassword,
  Sync,
};

/** The screens that cover the app, like a camera, instead of following on. */
export const SLIDING_UP = [];
