import { AlertsScreen } from '../screens/Alerts/AlertsScreen.js';
import { SensorsScreen } from '../screens/Sensor/SensorsScreen.js';
import { SettingsScreen } from '../screens/Settings/SettingsScreen.js';
import { SitesScreen } from '../screens/Site/SitesScreen.js';
import { SyncScreen } from '../screens/Sync/SyncScreen.js';

export const TABS = [
  { name: 'Sites', component: SitesScreen, icon: 'business', path: '' },
  { name: 'Alerts', component: AlertsScreen, icon: 'notifications', path: 'alerts' },
  { name: 'Sensors', component: SensorsScreen, icon: 'radio', path: 'sensors' },
  { name: 'Sync', component: SyncScreen, icon: 'sync-circle', path: 'sync' },
  { name: 'Settings', component: SettingsScreen, icon: 'settings', path: 'settings' },
];
