import { screen, waitFor } from '@testing-library/react-native';
import { getPendingResultAsync, launchCameraAsync } from 'expo-image-picker';
import { Platform } from 'react-native';
import { aGauge, fill, openApp, press, see, SITE } from '../../testing/app.js';
import { createDisk } from '../../testing/memoryDevice.js';

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: async () => ({ granted: true }),
  // The app is killed before the camera answers.
  launchCameraAsync: jest.fn(() => new Promise(() => {})),
  getPendingResultAsync: jest.fn(),
}));
jest.mock('../../utils/downsizePhoto.js', () => ({ downsizePhoto: async (uri) => ({ uri }) }));

const onAndroid = Platform.OS === 'android' ? test : test.skip;

async function killAtTheCamera(pendingResult) {
  jest.clearAllMocks();
  const disk = createDisk();
  disk.camera.set('file:///shot.jpg', Uint8Array.of(1, 2, 3));
  const gauge = aGauge();
  const routes = [{ name: 'ReadingForm', params: { gaugeId: gauge.id } }];
  const killed = await openApp({ disk, records: [SITE, gauge], routes });
  await fill({ Value: '1.25' });
  await press('Take photo');
  await waitFor(() => expect(launchCameraAsync).toHaveBeenCalled());
  screen.unmount();
  killed.stop();

  getPendingResultAsync.mockResolvedValue(pendingResult);
  await openApp({ disk });
  return disk;
}

onAndroid('a photo taken as Android killed the app comes back in the form that asked for it', async () => {
  const disk = await killAtTheCamera({ canceled: false, assets: [{ uri: 'file:///shot.jpg' }] });
  await see('Photos (1 of 5)');
  expect(screen.getByLabelText('Value')).toHaveDisplayValue('1.25');
  expect([...disk.files.values()]).toEqual([Uint8Array.of(1, 2, 3)]);
});

onAndroid('with no photo taken, the app starts at Sites', async () => {
  await killAtTheCamera(null);
  await waitFor(() => expect(getPendingResultAsync).toHaveBeenCalled());
  await see('Mill house');
  expect(screen.queryByLabelText('Value')).toBeNull();
});
