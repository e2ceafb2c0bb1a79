import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { useCameraPermissions } from 'expo-camera';
import { Linking } from 'react-native';
import { offlineError } from '../../api/errors.js';
import { FeedbackProvider } from '../../components/Modal/FeedbackProvider.js';
import { StoreProvider } from '../../context/StoreProvider.js';
import { useServer } from '../../hooks/Sync/useServer.js';
import { signedInEngine, TEST_USER } from '../../testing/engine.js';
import { CameraReadScreen } from './CameraReadScreen.js';

// There is no camera under Jest: this one takes frame-1.jpg, frame-2.jpg and so on.
let mockFrames = 0;
jest.mock('expo-camera', () => {
  const { Component } = require('react');
  const { View } = require('react-native');
  class CameraView extends Component {
    takePictureAsync = async () => ({ uri: `file:///frame-${++mockFrames}.jpg` });
    render() {
      return <View testID="camera" {...this.props} />;
    }
  }
  return { CameraView, useCameraPermissions: jest.fn() };
});
jest.mock('../../utils/downsizePhoto.js', () => ({ downsizePhoto: async (uri) => ({ uri }) }));
jest.mock('../../hooks/Sync/useServer.js', () => ({
  ...jest.requireActual('../../hooks/Sync/useServer.js'),
  useServer: jest.fn(),
}));

const [siteId, gaugeId] = [1, 2].map((n) => `0000000${n}-0000-4000-8000-000000000000`);
const records = [
  { entity: 'site', id: siteId, name: 'Mill', ownerId: TEST_USER.id },
  { entity: 'gauge', id: gaugeId, siteId, label: 'North', type: 'crack', model: 'G1', unit: 'mm', latest: null },
];
const line = (x) => [x, 0.4, x, 0.5];
const marks = { scale: [line(0.2), line(0.8)], vernier: [line(0.5)], pointer: line(0.5) };
const proposal = (value) => ({ value, confidence: 0.97, reason: null, width: 1920, height: 1080, marks });
const frame = (number) => ({ uri: `file:///frame-${number}.jpg` });

const press = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));

async function open({ granted = true, upload = jest.fn() } = {}) {
  mockFrames = 0;
  useCameraPermissions.mockReturnValue([{ granted }, jest.fn()]);
  useServer.mockReturnValue({ upload });
  const popTo = jest.fn();
  render(
    <FeedbackProvider>
      <StoreProvider engine={await signedInEngine({ records })}>
        <CameraReadScreen navigation={{ popTo }} route={{ params: { gaugeId } }} />
      </StoreProvider>
    </FeedbackProvider>,
  );
  await screen.findByRole('button', { name: 'Enter manually' });
  const expectForm = (prefill) => expect(popTo).toHaveBeenCalledWith('ReadingForm', { gaugeId, prefill });
  return { expectForm };
}

async function capture() {
  fireEvent(screen.getByTestId('camera'), 'cameraReady');
  await waitFor(() => expect(screen.getByRole('button', { name: 'Read the gauge' })).toBeEnabled());
  await press('Read the gauge');
}

test('confirming a proposal opens Add reading with the value, the frame and the confidence', async () => {
  const { expectForm } = await open({ upload: jest.fn().mockResolvedValue(proposal(13.47)) });
  await press('Turn torch on');
  expect(screen.getByTestId('camera')).toHaveProp('enableTorch', true);
  await capture();
  expect(screen.getByText('13.47 mm')).toBeVisible();
  await press('Confirm');
  expectForm({ value: 13.47, source: 'camera', confidence: 0.97, photo: frame(1) });
});

test('a value of 0 is a proposal, not a refusal', async () => {
  await open({ upload: jest.fn().mockResolvedValue(proposal(0)) });
  await capture();
  expect(screen.getByText('0.00 mm')).toBeVisible();
});

test('a refusal says why, and cannot be confirmed', async () => {
  await open({ upload: jest.fn().mockResolvedValue({ value: null, confidence: 0.4, reason: 'glare' }) });
  await capture();
  expect(screen.getByText('Glare hides the scale')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Confirm' })).toBeNull();
});

test('a late answer for a discarded frame is not shown on the next one', async () => {
  const answers = [];
  const { expectForm } = await open({ upload: () => new Promise((resolve) => answers.push(resolve)) });
  await capture();
  await press('Retake');
  await capture();
  await act(async () => answers[1](proposal(2)));
  await act(async () => answers[0](proposal(1)));
  await press('Confirm');
  expectForm(expect.objectContaining({ value: 2, photo: frame(2) }));
});

test('offline, the frame goes to Add reading', async () => {
  const { expectForm } = await open({ upload: jest.fn().mockRejectedValue(offlineError()) });
  await capture();
  expect(screen.getByText('No connection')).toBeVisible();
  await press('Enter manually');
  expectForm({ photo: frame(1) });
});

test("a server's failure is shown, and the frame is kept", async () => {
  const { expectForm } = await open({ upload: jest.fn().mockRejectedValue(new Error('The server is full.')) });
  await capture();
  expect(screen.getByText(/The server is full/)).toBeVisible();
  await press('Enter manually');
  expectForm({ photo: frame(1) });
});

test('with permission denied it offers the settings and manual entry', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  const { expectForm } = await open({ granted: false });
  expect(screen.queryByTestId('camera')).toBeNull();
  await press('Open settings');
  expect(openSettings).toHaveBeenCalled();
  await press('Enter manually');
  expectForm(undefined);
});

test('a camera that does not start can be tried again', async () => {
  await open();
  fireEvent(screen.getByTestId('camera'), 'mountError');
  expect(screen.getByText('The camera did not start')).toBeVisible();
  await press('Try again');
  expect(screen.getByTestId('camera')).toBeOnTheScreen();
});
