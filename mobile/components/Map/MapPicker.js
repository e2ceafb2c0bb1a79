import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOpenSites } from '../../hooks/Site/useSites.js';
import { RADIUS } from '../../styles/theme.js';
import { STREET_ZOOM, tappedPosition } from '../../utils/mapView.js';
import { Stack, Text } from '../ui/index.js';
import { MapFrame } from './MapFrame.js';
import { MapGate, MapNote } from './MapGate.js';
import { PinHead } from './Pin.js';

/** Places `value` (`{lat, lng}` or null) by a tap. Until then the map shows `near`, or else the user's sites. */
export function MapPicker(props) {
  return (
    <MapGate fallback={(note) => <MapNote {...note} instead="Use your position or enter coordinates" />}>
      {(mapbox) => <Picker mapbox={mapbox} {...props} />}
    </MapGate>
  );
}

function Picker({ mapbox, value, near, onChange }) {
  const sites = useOpenSites();
  const map = useRef(null);
  const tapped = useRef(null);
  const focus = value ?? near;
  const { lat, lng } = value ?? {};

  // The map follows a position that was typed or came from the device, and holds still under a tap.
  useEffect(() => {
    const wasTapped = tapped.current?.lat === lat && tapped.current?.lng === lng;
    if (lat !== undefined && !wasTapped) map.current.show({ lat, lng, zoom: STREET_ZOOM });
  }, [lat, lng]);

  function place(coordinates) {
    tapped.current = tappedPosition(coordinates);
    onChange(tapped.current);
  }

  return (
    <Stack gap="xs">
      <View style={styles.map}>
        <MapFrame ref={map} mapbox={mapbox} around={focus ? [focus] : sites} onTap={place}>
          {() =>
            value && (
              <mapbox.Marker position={value}>
                <View role="img" aria-label="Chosen position">
                  <PinHead icon="add" />
                </View>
              </mapbox.Marker>
            )
          }
        </MapFrame>
      </View>
      <Text variant="caption">Tap the map to {value ? 'move' : 'place'} the pin.</Text>
    </Stack>
  );
}

const styles = StyleSheet.create({ map: { height: 240, borderRadius: RADIUS.field, overflow: 'hidden' } });
