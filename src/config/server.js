import { builtInAddress } from '../device/serverAddress';

/** Empty in a phone app built without CARGO_TRACKER_SERVER; the user then types one. */
export const defaultServerAddress = builtInAddress.trim().replace(/\/+$/, '');
