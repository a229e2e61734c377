import { useKeyboardHeight } from '../../../../components';

/** iOS also announces a keyboard for a hand scanner, with next to no height. */
const LOWEST_KEYBOARD = 100;

export const useKeyboardOpen = () => useKeyboardHeight() > LOWEST_KEYBOARD;
