import { AlertsScreen } from '../screens/AlertsScreen.js';
import { SensorsScreen } from '../screens/SensorsScreen.js';
import { SettingsScreen } from '../screens/SettingsScreen.js';
import { SitesScreen } from '../screens/SitesScreen.js';
import { SyncScreen } from '../screens/SyncScreen.js';

export const TABS = [
  { name: 'Sites', component: SitesScreen, icon: 'business', path: '' },
  { name: 'Alerts', component: AlertsScreen, icon: 'notifications', path: 'alerts' },
  { name: 'Sensors', component: SensorsScreen, icon: 'radio', path: 'sensors' },
  { name: 'Sync', component: SyncScreen, icon: 'sync-circle', path: 'sync' },
  { name: 'Settings', component: SettingsScreen, icon: 'settings', path: 'settings' },
];
