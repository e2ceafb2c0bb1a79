import { useNavigation } from '@react-navigation/native';
import { useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import { useWithLevels } from '../../hooks/Alerts/useRules.js';
import { useDevicePosition } from '../../hooks/Map/useDevicePosition.js';
import { useGauges } from '../../hooks/Gauge/useGauges.js';
import { useOpenSites } from '../../hooks/Site/useSites.js';
import { COLUMN, RADIUS, SHADOW, SPACE, themed } from '../../styles/theme.js';
import { pinsOf } from '../../utils/mapPins.js';
import { groupPins, STREET_ZOOM, viewAround, WALL_ZOOM } from '../../utils/mapView.js';
import { IconButton } from '../ui/index.js';
import { MapFrame } from './MapFrame.js';
import { MapGate, MapNote } from './MapGate.js';
import { Pin, PinChoices } from './Pin.js';

/** Every site and placed gauge on a map. Where there can be no map, `fallback` is shown under the reason. */
export function SitesMap({ fallback }) {
  const styles = useStyles();
  const withNote = (note) => (
    <>
      <View style={styles.note}>
        <MapNote instead="Showing the list" {...note} />
      </View>
      {fallback}
    </>
  );
  return <MapGate fallback={withNote}>{(mapbox) => <PinMap mapbox={mapbox} />}</MapGate>;
}

function PinMap({ mapbox }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const locate = useDevicePosition();
  const [sites, gauges] = [useWithLevels(useOpenSites()), useWithLevels(useGauges())];
  const pins = useMemo(() => pinsOf(sites, gauges), [sites, gauges]);
  const map = useRef(null);
  const [choices, setChoices] = useState(null);

  const open = (pin) => navigation.navigate(...pin.route);

  /** A group opens up by zooming in. Pins that no zoom would part are listed. */
  function press(group, { view, size }) {
    if (group.length === 1) return open(group[0]);
    const closer = viewAround(group, size, WALL_ZOOM);
    const parts = closer.zoom > view.zoom && groupPins(group, closer, size).length > 1;
    return parts ? map.current.show(closer) : setChoices(group);
  }

  async function showPosition() {
    const { lat, lng } = await locate();
    map.current?.show({ lat, lng, zoom: STREET_ZOOM });
  }

  return (
    <>
      <MapFrame ref={map} mapbox={mapbox} around={pins}>
        {(frame) =>
          groupPins(pins, frame.view, frame.size).map((group) => (
            <mapbox.Marker key={group[0].id} position={group[0]}>
              <Pin group={group} onPress={() => press(group, frame)} />
            </mapbox.Marker>
          ))
        }
      </MapFrame>
      <IconButton icon="locate" label="Show my position" onPress={showPosition} style={styles.locate} />
      {choices && <PinChoices pins={choices} onChoose={open} onClose={() => setChoices(null)} />}
    </>
  );
}

const useStyles = themed((colors) => ({
  note: { ...COLUMN, paddingHorizontal: SPACE.lg, paddingTop: SPACE.lg },
  locate: {
    position: 'absolute',
    top: SPACE.lg,
    right: SPACE.lg,
    borderRadius: RADIUS.round,
    backgroundColor: colors.card,
    boxShadow: SHADOW.floating,
  },
}));
