import { MapView, MarkerView, setAccessToken, StyleURL } from '@rnmapbox/maps';
import mapboxgl from 'mapbox-gl';

export function prepare(token) {
  if (!mapboxgl.supported()) throw new Error('This browser has no WebGL');
  setAccessToken(token);
}

const cameraAt = ({ lat, lng, zoom }) => ({ center: [lng, lat], zoom });

/**
 * In a browser, the library's view takes no options, reports no events and never frees its map, so this one makes the
 * map itself. Its props are those of the phone's `MapSurface`.
 */
export class MapSurface extends MapView {
  componentDidMount() {
    const map = new mapboxgl.Map({
      container: this.mapContainer,
      style: StyleURL.Street,
      ...cameraAt(this.props.firstView),
      performanceMetricsCollection: false,
      attributionControl: false,
      dragRotate: false,
      touchPitch: false,
    });
    map.touchZoomRotate.disableRotation();
    map.keyboard.disableRotation();
    // The usual corner is under the screen's floating button.
    map.addControl(new mapboxgl.AttributionControl(), 'top-left');
    map.on('click', ({ lngLat }) => this.props.onTap?.(lngLat.toArray()));
    map.on('moveend', () => this.props.onView({ ...map.getCenter(), zoom: map.getZoom() }));
    map.on('styledata', () => this.props.onLoad());
    map.on('error', ({ error }) => this.props.onError(error));
    this.map = map;
    this.setState({ map });
  }

  componentWillUnmount() {
    this.map?.remove();
  }

  show(view) {
    this.map.easeTo({ ...cameraAt(view), duration: 400 });
  }
}

export function Marker({ position, children }) {
  return <MarkerView coordinate={[position.lng, position.lat]}>{children}</MarkerView>;
}
