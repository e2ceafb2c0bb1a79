import { useImperativeHandle, useRef, useState } from 'react';
import { View } from 'react-native';
import { themed } from '../../styles/theme.js';
import { viewAround } from '../../utils/mapView.js';

/** A map that opens on the positions `around`. `children({view, size})` gives its markers; `ref.show(view)` moves it. */
export function MapFrame({ ref, mapbox, around, onTap, children }) {
  const styles = useStyles();
  const surface = useRef(null);
  const loaded = useRef(false);
  const [layout, setLayout] = useState(null);
  const [movedTo, setMovedTo] = useState(null);
  const view = movedTo ?? layout?.firstView;

  function measure({ nativeEvent: { layout: size } }) {
    // A screen that is covered in a browser has no size.
    if (size.width > 0) setLayout((old) => ({ size, firstView: old?.firstView ?? viewAround(around, size) }));
  }

  useImperativeHandle(ref, () => ({ show: (next) => surface.current?.show(next) }));

  function onError(error) {
    // Once the style is in, an error is a tile that is missing, and the rest of the map still serves.
    if (!loaded.current) mapbox.fail();
    else if (error) console.warn(error);
  }

  return (
    <View testID="map" style={styles.frame} onLayout={measure}>
      {layout && (
        <mapbox.MapSurface
          ref={surface}
          firstView={layout.firstView}
          onView={setMovedTo}
          onTap={onTap}
          onLoad={() => (loaded.current = true)}
          onError={onError}
        >
          {children({ view, size: layout.size })}
        </mapbox.MapSurface>
      )}
    </View>
  );
}

const useStyles = themed((colors) => ({ frame: { flex: 1, backgroundColor: colors.neutralTint } }));
