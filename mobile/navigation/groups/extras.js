import { DeleteAccountScreen } from '../../screens/DeleteAccountScreen.js';
import { ExportScreen } from '../../screens/ExportScreen.js';
import { PasswordScreen } from '../../screens/PasswordScreen.js';
import { SessionsScreen } from '../../screens/SessionsScreen.js';

export const extrasScreens = [
  { name: 'Export', component: ExportScreen, title: 'Export', path: 'sites/:siteId/export' },
  { name: 'Password', component: PasswordScreen, title: 'Password', path: 'settings/password' },
  { name: 'Sessions', component: SessionsScreen, title: 'Signed-in devices', path: 'settings/devices' },
  { name: 'DeleteAccount', component: DeleteAccountScreen, title: 'Delete account', path: 'settings/delete-account' },
];
