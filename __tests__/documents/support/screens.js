import { screen, waitFor } from '@testing-library/react-native';
import { listFiles } from '../../../src/device/files';
import { press, see, startApp } from '../../support/app';
import { offerPhotos } from '../../support/phone';
import { samplePhoto } from '../../support/samplePictures';
import { addReceipt } from './records';

/** A new agent's new receipt, open on their phone. `prepare` runs before that. */
export async function openNewReceipt(server, prepare) {
  const agent = await server.addAgent();
  const receipt = await addReceipt(server, agent);
  await prepare?.(receipt, agent);
  await startApp(server, agent);
  await press(new RegExp(receipt.number));
  await see(/^\d+ of 10$/);
  return { agent, receipt };
}

/** Presses `button` and answers the camera with a page of this width. */
export async function shoot(button, width = 300) {
  offerPhotos(await samplePhoto({ width, height: 400 }));
  await press(button);
}

export const seeTimes = (text, times) =>
  waitFor(() => expect(screen.queryAllByText(text)).toHaveLength(times));

export const filesAre = (folder, count) =>
  waitFor(async () => expect(await listFiles(folder)).toHaveLength(count));
