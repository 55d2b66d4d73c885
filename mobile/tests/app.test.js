import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, Linking } from 'react-native';
import App from '../App.js';
import { openSession } from '../src/shared/auth/session.js';
import { queryClient } from '../src/shared/config/queryClient.js';
import { secrets } from '../src/shared/platform/secrets';
import { deliver, phone, tapNotification } from './fakes/notifications.js';
import { faultsIn } from './faults.js';
import { tap, type } from './render.js';
import { fromNode, startServer } from './server.js';

jest.mock('expo-camera', () => {
  const allow = async () => ({ granted: true });
  return { CameraView: 'CameraView', useCameraPermissions: () => [null, allow] };
});

const PATIENCE = { timeout: 30_000, interval: 20 };
const sees = (text) => screen.findAllByText(text, {}, PATIENCE);

async function press(name, role = 'button') {
  await screen.findByRole(role, { name }, PATIENCE);
  await tap(name, role);
}

let server;
beforeAll(async () => {
  // The server answers when it will, so updates cannot all be inside act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  server = await startServer();
});
afterAll(async () => {
  queryClient.clear();
  await server.close();
});

test('on a phone, someone names their server, signs up, records money and opens each core screen', async () => {
  render(<App />);
  await press('Sign up');
  await type('Server address', ` ${server.url.replace('http://', '')}/ `);
  await type('Your name', 'Alex');
  await type('Email', 'first@example.com');
  await type('Password', 'correct horse');
  await press('Sign up');
  await press('I have kept it');
  await press(/Create household/);
  await type('Household name', 'Maple Street');
  await press('Create household');

  await press('Add account');
  await type('Name', 'Purse');
  await type('Opening balance', '100');
  await press('Save');
  await sees(/USD.100\.00/);

  await press('Add entry');
  await press('Groceries', 'radio');
  await type('Amount', '12,50');
  await sees('Everyone in Maple Street will see this.');
  await press('Save');
  await sees(/USD.87\.50/);
  await sees('✓ Up to date');
  expect((await AsyncStorage.getAllKeys()).filter((key) => key.includes('/save/'))).toEqual([]);

  await press('Accounts');
  await press(/Purse/);
  await press(/Groceries/);
  await sees(/Recorded by Alex/);
  await press(/Purse/);
  await press('More');
  await press(/Search its entries/);
  expect(await sees('Spent')).toHaveLength(1);
}, 120_000);

test('opened again, the phone reminds of a bill, opens it from the reminder, and draws the calendar', async () => {
  render(<App />);
  await press('Bills');
  await press('Add planned payment');
  await type('Name', 'Rent');
  await type('Amount', '40');
  await press('Save');
  await press('Calendar');
  await press(/today, has entries, something is due/);

  await waitFor(() => expect(phone.pending.size).toBeGreaterThan(0), PATIENCE);
  const [{ identifier, content }] = phone.pending.values();
  expect(content).toMatchObject({ title: 'Rent', body: expect.stringContaining('40.00 is due on') });
  deliver(identifier);
  await act(async () => tapNotification(identifier));

  await press('Pay');
  const paths = () => [...phone.pending.values()].map((request) => request.content.data.path);
  await waitFor(() => expect(paths()).not.toContain(content.data.path), PATIENCE);
}, 120_000);

test('a budget that passes 80% is told of once, and opens from its notification', async () => {
  const alerts = () =>
    [...phone.shown.values()].filter(({ content }) => content.title.startsWith('Groceries'));
  render(<App />);
  await press('Budgets');
  await press('Add budget');
  await press('Groceries', 'radio');
  await type('Amount', '15');
  await press('Save');

  await waitFor(() => expect(alerts()).toHaveLength(1), PATIENCE);
  const [{ identifier, content }] = alerts();
  expect(content).toMatchObject({
    title: 'Groceries: Near the limit',
    body: expect.stringContaining('2.50 left'),
  });
  await act(async () => tapNotification(identifier));
  await sees(/At this pace/);

  await press('More');
  await press(/Change the limit/);
  await type('Limit', '14');
  await press('Save');
  await sees(/1\.50 left/);
  expect(alerts()).toHaveLength(0);
}, 120_000);

test('every route of a household opens from a link and closes with Back, with nothing that only a browser accepts', async () => {
  const demo = await fromNode('../../scripts/demo/load.js').loadDemo(server);
  const tour = await fromNode('../../e2e/testing/routes.js').tourOf(demo);
  await (
    await openSession({ secrets, defaultAddress: server.url })
  ).begin({ ...demo.alex, recoveryCode: null });
  queryClient.clear();
  const errors = jest.spyOn(console, 'error');
  const backButton = jest.spyOn(BackHandler, 'addEventListener');
  render(<App />);
  await screen.findByText('✓ Up to date', {}, PATIENCE);
  const [, openLink] = Linking.addEventListener.mock.calls.at(-1);
  const [, goBack] = backButton.mock.calls.at(-1);

  const faults = [];
  for (const [name, path] of tour) {
    await act(async () => openLink({ url: `householdbudget:/${path}` }));
    await waitFor(() => expect(queryClient.isFetching()).toBe(0), PATIENCE);
    await waitFor(() => expect(faultsIn(screen.toJSON())).not.toContain('still loading'), PATIENCE);
    faults.push(...faultsIn(screen.toJSON()).map((fault) => `${name}: ${fault}`));
    await act(async () => expect([name, goBack()]).toEqual([name, name !== 'Home']));
  }
  expect(faults).toEqual([]);
  expect(errors).not.toHaveBeenCalled();
}, 180_000);
