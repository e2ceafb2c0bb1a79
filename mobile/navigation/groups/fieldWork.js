import { CameraReadScreen } from '../../screens/CameraReadScreen.js';
import { ChartSettingsScreen } from '../../screens/ChartSettingsScreen.js';
import { GaugeCopiesScreen } from '../../screens/GaugeCopiesScreen.js';
import { GaugeFormScreen } from '../../screens/GaugeFormScreen.js';
import { GaugeScreen } from '../../screens/GaugeScreen.js';
import { OfflineSitesScreen } from '../../screens/OfflineSitesScreen.js';
import { ReadingFormScreen } from '../../screens/ReadingFormScreen.js';
import { ReadingsScreen } from '../../screens/ReadingsScreen.js';
import { SiteFormScreen } from '../../screens/SiteFormScreen.js';
import { SiteScreen } from '../../screens/SiteScreen.js';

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
  { name: 'CameraRead', component: CameraReadScreen, title: 'Camera read', path: 'gauges/:gaugeId/camera' },
  { name: 'OfflineSites', component: OfflineSitesScreen, title: 'Keep sites offline', path: 'sync/sites' },
];
