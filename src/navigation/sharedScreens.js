import AddPages from '../screens/shared/documents/capture/AddPages';
import Viewer from '../screens/shared/documents/viewer/Viewer';
import ChangePassword from '../screens/shared/sign-in/ChangePassword';
import Sync from '../screens/shared/sync/Sync';

export const screens = {
  AddPages,
  Viewer,
  ChangePassword,
  Sync,
};

/** The screens that cover the app, like a camera, instead of following on. */
export const SLIDING_UP = ['RegisterTrackings', 'Viewer'];
