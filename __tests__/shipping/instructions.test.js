import { screen } from '@testing-library/react-native';
import { fill, gone, press, see, startApp } from '../support/app';
import { setConnected } from '../support/phone';
import { serverForFile } from '../support/server';
import { named, receiptIn } from './support/cargo';

const server = serverForFile();

async function openForm() {
  const agent = await server.addAgent();
  const receipt = await receiptIn(server, agent, 'InstructionGiven');
  await startApp(server, agent);
  await press(named(receipt));
  await press('Instructions');
  return { agent, receipt };
}

async function fillForm() {
  await press('Ocean', 'radio');
  await fill({ Consignee: "José O'Brien <b>", City: 'Lima' });
  await press('Country: Choose');
  await fill({ Search: 'peru' });
  await press(/Peru/, 'checkbox');
}

test('the form names what is missing, and a new instruction starts from the last', async () => {
  const { agent } = await openForm();
  await press('Send instruction');
  await see('Choose air, ocean or ground.');
  await see('Choose the destination country.');

  await fillForm();
  await fill({ 'Insurance value': '1.250,50' });
  await press('Send instruction');
  await see('Lima, Peru');
  await see('$1,250.50');

  await press('Instructions');
  await see('This replaces the current instruction.');
  await press('Air', 'radio');
  await press('Send instruction');
  await gone('Send instruction');
  const same = {
    consignee: "José O'Brien <b>",
    country: 'PE',
    insuranceValue: 1250.5,
  };
  expect((await agent.get('/instructions')).items).toMatchObject([
    { ...same, mode: 'air', state: 'Open' },
    { ...same, mode: 'ocean', state: 'Cancelled' },
  ]);
});

test('sent again after a lost answer, it is given once', async () => {
  const { agent } = await openForm();
  await fillForm();
  await server.setSwitches({ loseAnswer: 1 });
  await press('Send instruction');
  await see(/This needs the server/);

  await setConnected(true);
  await gone(/^Offline/);
  await press('Send instruction');
  await gone('Send instruction');
  expect((await agent.get('/instructions')).items).toMatchObject([
    { city: 'Lima', state: 'Open' },
  ]);
});

test('offline it is kept, not queued, and a refusal keeps it too', async () => {
  const { agent, receipt } = await openForm();
  await setConnected(false);
  await see(/An instruction needs a connection/);
  await fillForm();
  await press('Send instruction');
  await see(/This needs the server/);

  await server.admin.post(`/receipts/${receipt.id}/transition`, {
    status: 'Located',
    location: 'B-12',
  });
  await setConnected(true);
  await gone(/An instruction needs a connection/);
  await press('Send instruction');
  await see(/is already located/);
  expect(screen.getByLabelText('City')).toHaveDisplayValue('Lima');
  expect((await agent.get('/instructions')).items).toEqual([]);
});
