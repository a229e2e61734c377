import { yupResolver } from '@hookform/resolvers/yup';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { object, string } from 'yup';
import {
  ConfirmHost,
  Field,
  FormPage,
  Page,
  PhoneStatus,
  PickerField,
  Text,
} from '../../src/components';

const Stack = createNativeStackNavigator();
const Home = () => <Text>Home</Text>;

function open(Screen, status = {}) {
  render(
    <PhoneStatus value={status}>
      <NavigationContainer
        initialState={{ routes: [{ name: 'Home' }, { name: 'Tested' }] }}
      >
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Home" component={Home} />
          <Stack.Screen name="Tested" component={Screen} />
        </Stack.Navigator>
      </NavigationContainer>
      <ConfirmHost />
    </PhoneStatus>,
  );
}

async function press(name, times = 1) {
  const button = await screen.findByRole('button', { name });
  await act(async () => {
    for (let tap = 0; tap < times; tap += 1) {
      fireEvent.press(button);
    }
  });
}

describe('a page with a query', () => {
  const openWith = (query, status) =>
    open(
      () => (
        <Page title="Receipt" query={query}>
          {receipt => <Text>{receipt.number}</Text>}
        </Page>
      ),
      status,
    );

  test('keeps saved data on screen while offline, with its age', async () => {
    openWith(
      {
        data: { number: 'WR1042' },
        error: { unreachable: true },
        dataUpdatedAt: new Date(2020, 0, 6, 10, 42).getTime(),
      },
      { offline: true },
    );
    expect(await screen.findByText('WR1042')).toBeVisible();
    expect(
      screen.getByText('Offline · as of 06 Jan 2020, 10:42'),
    ).toBeVisible();
  });

  test('says so when offline with nothing saved', async () => {
    openWith({}, { offline: true });
    expect(await screen.findByText('Not on this phone yet')).toBeVisible();
  });

  test('shows a refusal and tries again', async () => {
    const refetch = jest.fn();
    openWith({ error: new Error('No such receipt.'), refetch });
    await press('Try again');
    expect(screen.getByText('No such receipt.')).toBeVisible();
    expect(refetch).toHaveBeenCalledTimes(1);
  });
});

describe('a form page', () => {
  const consignee = string().required('Enter a consignee.');
  const COUNTRIES = [
    { value: 'CL', label: 'Chile' },
    { value: 'PE', label: 'Perú' },
  ];

  function openForm(rules, onSave, props) {
    open(function Form({ navigation }) {
      const form = useForm({ resolver: yupResolver(object(rules)) });
      async function save(values) {
        await onSave(values);
        navigation.goBack();
      }
      return (
        <FormPage title="Instructions" form={form} onSubmit={save} {...props}>
          <Field name="consignee" label="Consignee" />
          <Field
            name="country"
            label="Country"
            as={PickerField}
            options={COUNTRIES}
          />
        </FormPage>
      );
    });
  }

  const type = (label, text) =>
    fireEvent.changeText(screen.getByLabelText(label), text);

  test('shows each error once, also one that has no field', async () => {
    const onSave = jest.fn();
    openForm({ consignee, signer: string().required('Sign first.') }, onSave);
    await press('Save');
    expect(await screen.findAllByText('Enter a consignee.')).toHaveLength(1);
    expect(screen.getAllByText('Sign first.')).toHaveLength(1);
    expect(onSave).not.toHaveBeenCalled();
  });

  test('saves once on a double tap, and leaves unasked', async () => {
    const onSave = jest.fn();
    openForm({ consignee }, onSave);
    type('Consignee', 'Sample Imports');
    await press('Country: Choose');
    type('Search', ' peru');
    expect(screen.queryByText('Chile')).toBeNull();
    fireEvent.press(await screen.findByText('Perú'));
    await press('Save', 2);
    expect(await screen.findByText('Home')).toBeVisible();
    expect(onSave.mock.calls).toEqual([
      [{ consignee: 'Sample Imports', country: 'PE' }],
    ]);
  });

  test('offers to start a restored draft over', async () => {
    const onStartOver = jest.fn();
    openForm({ consignee }, jest.fn(), { onStartOver });
    await press('Start over');
    expect(onStartOver).toHaveBeenCalledTimes(1);
  });

  test('asks before typed text is lost', async () => {
    openForm({ consignee });
    type('Consignee', 'Sample Imports');
    await press('Back');
    await press('Keep editing');
    expect(screen.getByDisplayValue('Sample Imports')).toBeVisible();
    await press('Back');
    await press('Leave');
    expect(await screen.findByText('Home')).toBeVisible();
  });
});
