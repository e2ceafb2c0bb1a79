import { NavigationContainer } from '@react-navigation/native';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { NativeModules, Text } from 'react-native';
import { StoreProvider } from '../../context/StoreProvider.js';
import { useOnline } from '../../hooks/Sync/useServer.js';
import { signedInEngine } from '../../testing/engine.js';
import { FeedbackProvider } from '../Modal/FeedbackProvider.js';
import { MapPicker } from './MapPicker.js';
import { SitesMap } from './SitesMap.js';

jest.mock('../../hooks/Sync/useServer.js', () => ({
  ...jest.requireActual('../../hooks/Sync/useServer.js'),
  useOnline: jest.fn(),
}));

const TOKEN = 'pk.test';
const SITE = { entity: 'site', id: '00000000-0000-4000-8000-0000000000a1', name: 'Mill house', lat: 48.85, lng: 2.35 };
const sitesMap = <SitesMap fallback={<Text>The list</Text>} />;

async function show(element, { online = true, mapboxToken = TOKEN } = {}) {
  useOnline.mockReturnValue(online);
  const engine = await signedInEngine({ records: [SITE], config: { mapboxToken } });
  render(
    <FeedbackProvider>
      <StoreProvider engine={engine}>
        <NavigationContainer>{element}</NavigationContainer>
      </StoreProvider>
    </FeedbackProvider>,
  );
}

// The real library throws on import here, so these would fail if anything imported it.
describe("without Mapbox's native code", () => {
  test.each([
    [{ online: false }, /map unavailable offline/],
    [{ mapboxToken: null }, /no Mapbox token/],
    [{}, /does not include Mapbox/],
  ])('%j shows the list and the reason', async (situation, reason) => {
    await show(sitesMap, situation);
    expect(await screen.findByText(reason)).toBeOnTheScreen();
    expect(screen.getByText('The list')).toBeOnTheScreen();
  });

  test('the picker says how else to place a site', async () => {
    await show(<MapPicker value={null} />);
    expect(await screen.findByText(/enter coordinates.*does not include Mapbox/)).toBeOnTheScreen();
  });
});

describe("with the library's own stand-in for its native code", () => {
  beforeAll(() => {
    require('@rnmapbox/maps/setup-jest');
    // Both platforms' native code has this event, and the stand-in lacks it.
    NativeModules.RNMBXModule.EventTypes.MapLoadingError = 'MapLoadingError';
  });

  async function layOutMap() {
    fireEvent(await screen.findByTestId('map'), 'layout', { nativeEvent: { layout: { width: 390, height: 600 } } });
    return screen.UNSAFE_getByType(require('@rnmapbox/maps').MapView);
  }

  test('it sets the token, then switches telemetry off, and a tap places the pin', async () => {
    const onChange = jest.fn();
    await show(<MapPicker value={null} onChange={onChange} />);
    fireEvent(await layOutMap(), 'press', { geometry: { coordinates: [362.12345678, 48.5] } });
    expect(onChange).toHaveBeenCalledWith({ lat: 48.5, lng: 2.123457 });

    const { setAccessToken, setTelemetryEnabled } = NativeModules.RNMBXModule;
    expect(setAccessToken).toHaveBeenCalledWith(TOKEN);
    expect(setTelemetryEnabled).toHaveBeenCalledWith(false);
    expect(setAccessToken.mock.invocationCallOrder[0]).toBeLessThan(setTelemetryEnabled.mock.invocationCallOrder[0]);
  });

  test('a style that fails to load gives way to the list', async () => {
    await show(sitesMap);
    fireEvent(await layOutMap(), 'mapLoadingError');
    expect(await screen.findByText('The list')).toBeOnTheScreen();
  });
});
