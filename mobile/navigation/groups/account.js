import { ConfirmEmailScreen } from '../../screens/Account/ConfirmEmailScreen.js';
import { DeleteAccountScreen } from '../../screens/Account/DeleteAccountScreen.js';
import { MagicLinkScreen } from '../../screens/Account/MagicLinkScreen.js';
import { PasswordScreen } from '../../screens/Account/PasswordScreen.js';
import { ResumeSessionScreen } from '../../screens/Account/ResumeSessionScreen.js';
import { SessionsScreen } from '../../screens/Account/SessionsScreen.js';
import { MoveSitesScreen } from '../../screens/Organisation/MoveSitesScreen.js';
import { OrganisationScreen } from '../../screens/Organisation/OrganisationScreen.js';

export const accountScreens = [
  { name: 'ResumeSession', component: ResumeSessionScreen, title: 'Sign in again', path: 'resume' },
  { name: 'MagicLink', component: MagicLinkScreen, title: 'Sign in', path: 'magic', anyone: true },
  { name: 'ConfirmEmail', component: ConfirmEmailScreen, title: 'Confirm your e-mail', path: 'confirm', anyone: true },
  { name: 'Password', component: PasswordScreen, title: 'Password', path: 'settings/password' },
  { name: 'Sessions', component: SessionsScreen, title: 'Signed-in devices', path: 'settings/devices' },
  { name: 'DeleteAccount', component: DeleteAccountScreen, title: 'Delete account', path: 'settings/delete-account' },
  { name: 'Organisation', component: OrganisationScreen, title: 'Organisation', path: 'organisations/:organisationId' },
  { name: 'MoveSites', component: MoveSitesScreen, title: 'Move sites in', path: 'organisations/:organisationId/move' },
];
