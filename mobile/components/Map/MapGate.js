import { Component, useEffect, useState } from 'react';
import { useOnline, useServerConfig } from '../../hooks/Sync/useServer.js';
import { Banner, Loading } from '../ui/index.js';
import { hasMapbox, loadMapbox } from './loadMapbox.js';

const REASONS = {
  offline: 'map unavailable offline',
  unknown: 'map unavailable until the server has answered',
  noToken: 'map unavailable, as this server has no Mapbox token',
  noModule: 'map unavailable, as this build of the app does not include Mapbox',
  notDrawn: 'map unavailable, as this device could not draw it',
  notLoaded: 'map unavailable, as Mapbox could not be reached or refused the server’s token',
};

/**
 * Renders `children({MapSurface, Marker, fail})` where a map can be shown, and `fallback({reason, retry})` wherever it
 * cannot. Mapbox is not loaded until then.
 */
export function MapGate({ fallback, children }) {
  const online = useOnline();
  const { mapboxToken, known } = useServerConfig();
  const [tries, setTries] = useState(0);
  if (!online) return fallback({ reason: REASONS.offline });
  if (!known) return fallback({ reason: REASONS.unknown });
  if (!mapboxToken) return fallback({ reason: REASONS.noToken });
  if (!hasMapbox()) return fallback({ reason: REASONS.noModule });

  const failed = (reason) => fallback({ reason, retry: () => setTries(tries + 1) });
  return (
    <Boundary key={`${mapboxToken} ${tries}`} fallback={failed}>
      <WithMapbox token={mapboxToken} fallback={failed}>
        {children}
      </WithMapbox>
    </Boundary>
  );
}

export function MapNote({ instead, reason, retry }) {
  const message = `${instead}: ${reason}.`;
  return (
    <Banner
      tone="neutral"
      icon="map-outline"
      message={message}
      action={retry && { title: 'Try again', onPress: retry }}
    />
  );
}

function WithMapbox({ token, fallback, children }) {
  const [mapbox, setMapbox] = useState(null);
  const [failure, setFailure] = useState(null);
  useEffect(() => {
    loadMapbox(token).then(setMapbox, (error) => {
      console.warn(error);
      setFailure(REASONS.notDrawn);
    });
  }, [token]);

  if (failure) return fallback(failure);
  if (!mapbox) return <Loading message="Loading the map" />;
  return children({ MapSurface: mapbox.MapSurface, Marker: mapbox.Marker, fail: () => setFailure(REASONS.notLoaded) });
}

/** Whatever the library throws as it draws must not take the app down. */
class Boundary extends Component {
  state = { crashed: false };
  static getDerivedStateFromError = () => ({ crashed: true });
  render() {
    return this.state.crashed ? this.props.fallback(REASONS.notDrawn) : this.props.children;
  }
}
