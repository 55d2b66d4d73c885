import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { AppState, Platform, TextInput } from 'react-native';
import { AppLock } from '../src/features/lock/AppLock.js';
import { LockSwitch } from '../src/features/lock/LockSwitch.js';
import { SessionProvider, useSessionState } from '../src/shared/auth/SessionProvider.js';
import { openSession } from '../src/shared/auth/session.js';
import { queryClient } from '../src/shared/config/queryClient.js';
import { duringErrand } from '../src/shared/errands.js';
import { secrets } from '../src/shared/platform/secrets';
import { ThemeProvider } from '../src/shared/theme/index.js';
import { Text, UiProvider } from '../src/shared/ui/index.js';
import { phone, SecurityLevel } from './fakes/localAuthentication.js';
import { faultsIn } from './faults.js';
import { tap, type } from './render.js';
import { startServer } from './server.js';

jest.mock('expo-screen-capture', () => ({
  preventScreenCaptureAsync: jest.fn(),
  allowScreenCaptureAsync: jest.fn(),
  enableAppSwitcherProtectionAsync: jest.fn(),
  disableAppSwitcherProtectionAsync: jest.fn(),
}));

const PATIENCE = { timeout: 20_000 };
const PASSED = { success: true };
const listeners = new Set();
let server;
let signedUp;

const goThrough = (...states) =>
  act(async () => states.forEach((state) => listeners.forEach((listener) => listener(state))));
const note = (options) => screen.queryByLabelText('Note', options);

async function answerPrompt(result, meanwhile) {
  await waitFor(() => expect(phone.prompts).toHaveLength(1), PATIENCE);
  await meanwhile?.();
  await act(async () => phone.prompts.pop()(result));
}

function Content() {
  if (!useSessionState().user) return <Text>Signed out</Text>;
  return (
    <>
      <TextInput aria-label="Note" />
      <LockSwitch />
    </>
  );
}

async function launch({ isOn = true, hasPassword = true } = {}) {
  await AsyncStorage.setItem('preference/appLock', String(isOn));
  const session = await openSession({ secrets, defaultAddress: server.url });
  signedUp ??= await session.guest.post('/auth/register', {
    email: 'a@example.com',
    password: 'correct horse',
    displayName: 'Alex',
  });
  await session.begin({ ...signedUp, user: { ...signedUp.user, hasPassword } });
  render(
    <QueryClientProvider client={queryClient}>
      <ThemeProvider>
        <UiProvider>
          <SessionProvider>
            <AppLock>
              <Content />
            </AppLock>
          </SessionProvider>
        </UiProvider>
      </ThemeProvider>
    </QueryClientProvider>,
  );
}

beforeAll(async () => (server = await startServer()));
afterAll(() => server.close());
beforeEach(() => {
  Object.assign(phone, { level: SecurityLevel.SECRET, prompts: [] });
  AppState.addEventListener.mockImplementation((_event, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
});
afterEach(() => queryClient.clear());

test('nothing is drawn before the first unlock, and a return covers the app without losing what was typed', async () => {
  await launch();
  // Android's PIN screen is another activity. Cancelling it must not bring the prompt straight back.
  await answerPrompt({ success: false, error: 'user_cancel' }, () => goThrough('background'));
  await goThrough('active');
  expect([note({ includeHiddenElements: true }), phone.prompts]).toEqual([null, []]);
  const hide = Platform.select({
    ios: enableAppSwitcherProtectionAsync,
    android: preventScreenCaptureAsync,
  });
  expect(hide).toHaveBeenCalled();
  expect([screen.toJSON()].flat().flatMap((node) => faultsIn(node))).toEqual([]);

  await tap('Unlock');
  await answerPrompt(PASSED, () => goThrough('inactive', 'active'));
  const input = note();
  expect(input).not.toBeNull();

  await goThrough('inactive');
  expect(note()).toBeNull();
  await goThrough('active');
  expect([note() === input, phone.prompts]).toEqual([true, []]);

  await goThrough('background', 'active');
  expect(note()).toBeNull();
  await answerPrompt(PASSED);
  expect(note() === input).toBe(true);
});

test('switching it on asks first, and picking a photo locks only if it takes long', async () => {
  await launch({ isOn: false });
  fireEvent(await screen.findByLabelText('App lock', {}, PATIENCE), 'valueChange', true);
  await answerPrompt(PASSED);
  await waitFor(() => expect(listeners.size).toBeGreaterThan(0), PATIENCE);
  expect(await AsyncStorage.getItem('preference/appLock')).toBe('true');

  await duringErrand(() => goThrough('background'));
  await goThrough('active');
  expect(note()).not.toBeNull();

  await duringErrand(() => goThrough('background'));
  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 600_000);
  await goThrough('active');
  clock.mockRestore();
  expect(note()).toBeNull();
});

test('a phone whose screen lock was removed asks for the password', async () => {
  phone.level = SecurityLevel.NONE;
  await launch();
  await screen.findByLabelText('Password', {}, PATIENCE);
  await type('Password', 'wrong horse');
  await tap('Unlock');
  await screen.findByText(/password is not right/, {}, PATIENCE);
  expect(note()).toBeNull();
  await type('Password', 'correct horse');
  await tap('Unlock');
  await screen.findByLabelText('Note', {}, PATIENCE);
});

test('someone without a password is sent to sign in again', async () => {
  phone.level = SecurityLevel.NONE;
  await launch({ hasPassword: false });
  await screen.findByText(/so sign in again/, {}, PATIENCE);
  expect(screen.queryByLabelText('Password')).toBeNull();
  await tap('Sign in again');
  await screen.findByText('Signed out', {}, PATIENCE);
});
