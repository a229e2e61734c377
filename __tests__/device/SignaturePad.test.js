import { createRef } from 'react';
import { act, render } from '@testing-library/react-native';
import SignaturePad from '../../src/device/SignaturePad';
import { reloadPad, sign, tapPad } from '../support/phone';

const PNG = /^data:image\/png;base64,/;
const pad = createRef();
let signature;

beforeEach(() => {
  signature = undefined;
  render(<SignaturePad ref={pad} onChange={value => (signature = value)} />);
});

test('a dot is no signature, and a line is', async () => {
  await tapPad();
  expect(signature).toBeNull();
  await sign();
  expect(signature).toMatch(PNG);
});

test.each([
  ['is cleared', () => act(async () => pad.current.clear())],
  ['reloads blank', reloadPad],
])('a pad that %s takes its signature back', async (_, wipe) => {
  await sign();
  expect(signature).toMatch(PNG);
  await wipe();
  expect(signature).toBeNull();
});
