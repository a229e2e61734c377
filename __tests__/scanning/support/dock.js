import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { groupSerial } from '../../../rules/serials/grouping';
import { sampleSerial } from '../../../server/samples/serials';
import { knownTracking } from '../../../src/api/trackings';
import { useLookupIndex } from '../../../src/store/lookup/state';
import { openTab, press, see, startApp } from '../../support/app';
import { phone, showBarcodes } from '../../support/phone';

export const SEARCH = 'Receipt or tracking number';

let made = 0;

/** A valid number that no other test in the file has. */
export const newSerial = (carrier = 'UPS') => sampleSerial(carrier, made++);

export const register = (server, details) =>
  server.admin.post('/trackings', {
    serial: newSerial(),
    status: 'Arrived',
    ...details,
  });

export const onServer = async (server, serial) =>
  (await server.admin.get(`/trackings?q=${serial}`)).items;

export const indexLoaded = () =>
  waitFor(() => expect(useLookupIndex.getState().asOf).toBeGreaterThan(0));

export const indexHas = ({ id }) =>
  waitFor(() => expect(knownTracking(id)).toBeDefined());

export const cameraOn = () =>
  waitFor(() => expect(phone.scanner).not.toBeNull());

export async function startAsAdmin(server) {
  await startApp(server, server.admin);
  await indexLoaded();
}

export async function openRapidEntry() {
  await openTab('Trackings');
  await press('Register trackings');
}

export async function startRapidEntry(server) {
  await startAsAdmin(server);
  await openRapidEntry();
  await cameraOn();
}

export async function scanWithSheet(...barcodes) {
  await press('Scan');
  await cameraOn();
  await showBarcodes(barcodes);
}

export const seeSerial = serial => see(new RegExp(groupSerial(serial)));

/** Types `text` into the field with this label and presses Enter. */
export async function enter(label, text) {
  const field = (await screen.findAllByLabelText(label)).pop();
  await act(async () => {
    fireEvent.changeText(field, text.slice(0, 1));
    fireEvent.changeText(field, text);
    fireEvent(field, 'submitEditing', { nativeEvent: { text } });
  });
}

export const handScan = text => enter('Hand scanner', text);
