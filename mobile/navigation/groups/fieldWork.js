import { CameraReadScreen } from '../../screens/Camera/CameraReadScreen.js';
import { ChartSettingsScreen } from '../../screens/Chart/ChartSettingsScreen.js';
import { GaugeCopiesScreen } from '../../screens/Gauge/GaugeCopiesScreen.js';
import { GaugeFormScreen } from '../../screens/Gauge/GaugeFormScreen.js';
import { GaugeScreen } from '../../screens/Gauge/GaugeScreen.js';
import { OfflineSitesScreen } from '../../screens/Sync/OfflineSitesScreen.js';
import { PointFormScreen } from '../../screens/Point/PointFormScreen.js';
import { PointReadingScreen } from '../../screens/Point/PointReadingScreen.js';
import { PointScreen } from '../../screens/Point/PointScreen.js';
import { ReadingFormScreen } from '../../screens/Reading/ReadingFormScreen.js';
import { ReadingsScreen } from '../../screens/Reading/ReadingsScreen.js';
import { SiteFormScreen } from '../../screens/Site/SiteFormScreen.js';
import { SiteScreen } from '../../screens/Site/SiteScreen.js';
import { visitsScreens } from './visits.js';

const titled =
  (noun, idParam, verb = 'New') =>
  ({ route }) => ({ title: `${route.params?.[idParam] ? 'Edit' : verb} ${noun}` });

export const fieldWorkScreens = [
  { name: 'Site', component: SiteScreen, title: 'Site', path: 'sites/:siteId' },
  { name: 'SiteForm', component: SiteFormScreen, options: titled('site', 'siteId'), path: 'site-form' },
  { name: 'Gauge', component: GaugeScreen, title: 'Gauge', path: 'gauges/:gaugeId' },
  {
    name: 'GaugeForm',
    component: GaugeFormScreen,
    options: titled('gauge', 'gaugeId'),
    path: 'sites/:siteId/gauge-form',
  },
  { name: 'GaugeCopies', component: GaugeCopiesScreen, title: 'More gauges like this', path: 'gauges/:gaugeId/copies' },
  { name: 'ChartSettings', component: ChartSettingsScreen, title: 'Chart settings', path: 'gauges/:gaugeId/chart' },
  { name: 'Readings', component: ReadingsScreen, title: 'Readings', path: 'gauges/:gaugeId/readings' },
  {
    name: 'ReadingForm',
    component: ReadingFormScreen,
    options: titled('reading', 'readingId', 'Add'),
    path: 'gauges/:gaugeId/reading-form',
  },
  { name: 'Point', component: PointScreen, title: 'Point', path: 'points/:pointId' },
  {
    name: 'PointForm',
    component: PointFormScreen,
    options: titled('point', 'pointId'),
    path: 'sites/:siteId/point-form',
  },
  { name: 'PointReading', component: PointReadingScreen, title: 'Add reading', path: 'points/:pointId/reading-form' },
  { name: 'CameraRead', component: CameraReadScreen, title: 'Camera read', path: 'gauges/:gaugeId/camera' },
  { name: 'OfflineSites', component: OfflineSitesScreen, title: 'Keep sites offline', path: 'sync/sites' },
  ...visitsScreens,
];
