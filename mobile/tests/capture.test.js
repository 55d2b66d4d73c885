import TextRecognition from '@react-native-ml-kit/text-recognition';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Speech from 'expo-speech';
import { openAuthSessionAsync } from 'expo-web-browser';
import { AppState, Platform } from 'react-native';
import { UpdateNotice } from '../src/features/updates/UpdateNotice.js';
import AssistantScreen from '../src/screens/assistant/AssistantScreen.js';
import ScanScreen from '../src/screens/scan/ScanScreen.js';
import { queryClient } from '../src/shared/config/queryClient.js';
import { visitProvider } from '../src/shared/platform/providerPage';
import { notifyNow } from '../src/shared/reminders/index.js';
import { DirectoryContext, StoreContext } from '../src/shared/store/context.js';
import { directoryOf } from '../src/shared/store/directory.js';
import * as SecureStore from './fakes/secureStore.js';
import { renderScreen, tap, type } from './render.js';

const mockCamera = { granted: true, request: async () => ({ granted: mockCamera.granted }) };
const mockSession = { user: { id: 'alex' }, address: 'https://budget.example', guest: { get: jest.fn() } };

jest.mock('expo-camera', () => {
  const { useEffect, useImperativeHandle } = require('react');
  function CameraView({ ref, onCameraReady }) {
    useImperativeHandle(ref, () => ({
      takePictureAsync: async () => ({ uri: 'file:///camera.jpg', width: 3000, height: 4000 }),
    }));
    useEffect(onCameraReady, [onCameraReady]);
    return null;
  }
  return { CameraView, useCameraPermissions: () => [null, mockCamera.request, mockCamera.request] };
});
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: async () => ({
    canceled: false,
    assets: [{ uri: 'file:///gallery.png', width: 900, height: 1600 }],
  }),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate(source) {
      let uri = source;
      const saveAsync = async () => ({ uri, base64: '/9j/' });
      return {
        resize: ({ width }) => (uri = `${source}@${width}`),
        renderAsync: async () => ({ saveAsync }),
      };
    },
  },
}));
jest.mock('@react-native-ml-kit/text-recognition', () => ({ recognize: jest.fn() }));
jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn(), maxSpeechInputLength: 4000 }));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-constants', () => ({ expoConfig: { version: '1.0.0' } }));
jest.mock('../src/shared/platform/tempFiles', () => ({ deleteTempFile: () => {} }));
jest.mock('../src/shared/reminders/index.js', () => ({ notifyNow: jest.fn() }));
jest.mock('../src/shared/auth/SessionProvider.js', () => ({
  useSession: () => mockSession,
  useSessionState: () => mockSession,
}));

const me = { id: 'me', role: 'owner', displayName: 'Alex' };
const household = { baseCurrency: 'USD' };
const store = { me: async () => me, all: async (kind) => (kind === 'household' ? [household] : []) };
const directory = directoryOf({ me, household, members: [me], accounts: [], categories: [] });
const PATIENCE = { timeout: 20_000 };
const sees = (text) => screen.findByText(text, {}, PATIENCE);

const show = (Subject) =>
  renderScreen((props) => (
    <QueryClientProvider client={queryClient}>
      <StoreContext value={store}>
        <DirectoryContext value={directory}>
          <Subject {...props} />
        </DirectoryContext>
      </StoreContext>
    </QueryClientProvider>
  ));

afterEach(() => queryClient.clear());

test('a photo is shrunk, and ML Kit’s separate blocks are read as rows', async () => {
  const line = (text, left, top) => ({ text, frame: { left, top, width: 200, height: 30 } });
  const labels = [line('CORNER MARKET', 0, 0), line('TOTAL', 0, 200), line('CASH', 0, 250)];
  const prices = [line('18.75', 600, 200), line('20.00', 600, 250)];
  TextRecognition.recognize.mockResolvedValue({ blocks: [{ lines: labels }, { lines: prices }] });
  show(ScanScreen);
  await waitFor(() => expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled(), PATIENCE);
  await tap('Take photo');
  await sees('$18.75');
  expect(TextRecognition.recognize).toHaveBeenLastCalledWith('file:///camera.jpg@1500');
});

test('without the camera the gallery is offered, and a picture with no text still opens the form', async () => {
  mockCamera.granted = false;
  TextRecognition.recognize.mockImplementation(async () => {
    if (Platform.OS === 'ios') throw new Error('Text recognition failed');
    return { text: '', blocks: [] };
  });
  show(ScanScreen);
  await sees('The camera is not allowed');
  await tap('From gallery');
  await sees(/Nothing could be read/);
  expect(screen.getByRole('button', { name: 'Open form' })).toBeEnabled();
});

test('the camera starts once it has been allowed in the settings', async () => {
  mockCamera.granted = false;
  show(ScanScreen);
  await sees('The camera is not allowed');
  mockCamera.granted = true;
  const [, wake] = AppState.addEventListener.mock.lastCall;
  await act(() => wake('active'));
  expect(screen.queryByText('The camera is not allowed')).toBeNull();
});

test('the key goes to secure storage, answers are spoken only in spoken mode, and the next person has no key', async () => {
  const reply = { choices: [{ message: { content: 'Forty dollars.' } }] };
  global.fetch = async () => ({ ok: true, json: async () => reply });
  show(AssistantScreen);
  await sees('What the provider gets');
  await type('Address', 'model.example/v1');
  await type('Key', 'sk-mine');
  await type('Model', 'small');
  await tap('Save');
  await sees(/Sent to model.example/);
  expect(await SecureStore.getItemAsync('assistant')).toContain('sk-mine');

  await tap('What is due next week?');
  await sees('Forty dollars.');
  expect(Speech.speak).not.toHaveBeenCalled();
  await act(async () => fireEvent(screen.getByLabelText('Spoken mode'), 'valueChange', true));
  await type('Message', 'And after that?');
  await tap('Send');
  await waitFor(() => expect(Speech.speak).toHaveBeenCalledWith('Forty dollars.'), PATIENCE);

  screen.unmount();
  expect(Speech.stop).toHaveBeenCalledTimes(2);
  queryClient.clear();
  mockSession.user = { id: 'sam' };
  show(AssistantScreen);
  await sees('What the provider gets');
});

test('each new version is announced once', async () => {
  for (const latest of ['1.1.0', '1.1.0', '1.2.0']) {
    mockSession.guest.get.mockResolvedValue({ latest, url: null });
    show(UpdateNotice);
    await sees(`Version ${latest} is available`);
    await waitFor(
      () => expect(queryClient.getQueryData(['preference/notifiedVersion'])).toBe(latest),
      PATIENCE,
    );
    screen.unmount();
    queryClient.clear();
  }
  expect(notifyNow.mock.calls.map(([{ body }]) => body)).toEqual([
    'Version 1.1.0 is out.',
    'Version 1.2.0 is out.',
  ]);
});

test('closing a provider’s page is not an error, and coming back gives its address', async () => {
  openAuthSessionAsync.mockResolvedValueOnce({
    type: Platform.select({ ios: 'cancel', android: 'dismiss' }),
  });
  expect(await visitProvider('https://id.example', 'secret')).toBeNull();
  openAuthSessionAsync.mockImplementationOnce(async (_url, back) => ({
    type: 'success',
    url: `${back}?code=1`,
  }));
  expect(await visitProvider('https://id.example', 'secret')).toEqual({
    url: 'householdbudget://signed-in?code=1',
    verifier: 'secret',
  });
});
