/* global process */
// Babel puts the setting's value here when the app is built.
export const builtInAddress = process.env.CARGO_TRACKER_SERVER ?? '';
