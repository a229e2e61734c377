/** Props for a Modal that fills the screen, and turns with it as the app does. */
export const WHOLE_SCREEN = {
  statusBarTranslucent: true,
  navigationBarTranslucent: true,
  supportedOrientations: ['portrait', 'landscape'],
};
