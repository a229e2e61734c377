import { NavigationContext } from '@react-navigation/native';
import { act, render, screen } from '@testing-library/react-native';
import {
  DeviceEventEmitter,
  KeyboardAvoidingView,
  StyleSheet,
  TextInput,
} from 'react-native';
import { Frame, Scroller, Sheet } from '../../src/components';
import { phone } from '../support/phone';

const SCREEN_HEIGHT = 800;
const STATUS_BAR = 40;
const IN_FRONT = { isFocused: () => true, addListener: () => () => {} };

const announce = (event, endCoordinates) =>
  act(async () => DeviceEventEmitter.emit(event, { endCoordinates }));

// As Android's ReactRootView reports them.
const openKeyboard = () =>
  announce('keyboardDidShow', { screenY: SCREEN_HEIGHT - 300, height: 300 });
const closeKeyboard = () =>
  announce('keyboardDidHide', {
    screenY: SCREEN_HEIGHT - STATUS_BAR,
    height: 0,
  });

beforeEach(() => {
  phone.os = 'android';
});

afterEach(() => jest.restoreAllMocks());

test('a screen makes room for the keyboard, and takes all of it back', async () => {
  render(<Frame />);
  const room = () => screen.UNSAFE_getByType(KeyboardAvoidingView).children[0];
  const gap = () => StyleSheet.flatten(room().props.style).paddingBottom;
  await act(() =>
    room().props.onLayout({
      persist() {},
      nativeEvent: { layout: { y: 0, height: SCREEN_HEIGHT } },
    }),
  );

  await openKeyboard();
  expect(gap()).toBe(300);
  await closeKeyboard();
  expect(gap()).toBe(0);
});

test.each([
  ['scrolls to its own field', null, 1],
  ['stays put under a sheet', <Sheet key="sheet" title="Agent" />, 0],
])('when the keyboard opens, a page %s', async (_, sheet, times) => {
  const field = { measureLayout: jest.fn() };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(field);
  render(
    <NavigationContext value={IN_FRONT}>
      <Scroller>{sheet}</Scroller>
    </NavigationContext>,
  );

  await openKeyboard();
  await closeKeyboard();
  expect(field.measureLayout).toHaveBeenCalledTimes(times);
});
