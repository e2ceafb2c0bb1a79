import { Camera, MapView, MarkerView, setAccessToken, setTelemetryEnabled, StyleURL } from '@rnmapbox/maps';
import { useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';

export async function prepare(token) {
  await setAccessToken(token);
  // After the token: on Android this makes a map of its own, which throws without one.
  setTelemetryEnabled(false);
}

const cameraAt = ({ lat, lng, zoom }) => ({ centerCoordinate: [lng, lat], zoomLevel: zoom });

/** Mapbox's map, north up. `ref.show(view)` moves it, and `onTap` gets `[lng, lat]`. Its children are `Marker`s. */
export function MapSurface({ ref, firstView, onView, onTap, onLoad, onError, children }) {
  const camera = useRef(null);
  useImperativeHandle(ref, () => ({
    show: (view) => camera.current.setCamera({ ...cameraAt(view), animationDuration: 400 }),
  }));
  return (
    <MapView
      style={StyleSheet.absoluteFill}
      styleURL={StyleURL.Street}
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      attributionPosition={{ top: 8, left: 8 }}
      requestDisallowInterceptTouchEvent
      onPress={({ geometry }) => onTap?.(geometry.coordinates)}
      onMapIdle={({ properties: { center, zoom } }) => onView({ lng: center[0], lat: center[1], zoom })}
      onDidFinishLoadingStyle={onLoad}
      onMapLoadingError={() => onError()}
    >
      <Camera ref={camera} defaultSettings={cameraAt(firstView)} />
      {children}
    </MapView>
  );
}

export function Marker({ position, children }) {
  return (
    <MarkerView coordinate={[position.lng, position.lat]} allowOverlap>
      {children}
    </MarkerView>
  );
}
