import { findFocusedRoute, getPathFromState, getStateFromPath } from '@react-navigation/native';
import { accountScreens } from './groups/account.js';
import { alertsScreens } from './groups/alerts.js';
import { deskScreens } from './groups/desk.js';
import { fieldWorkScreens } from './groups/fieldWork.js';
import { historyScreens } from './groups/history.js';
import { plansScreens } from './groups/plans.js';
import { reportsScreens } from './groups/reports.js';
import { sensorsScreens } from './groups/sensors.js';
import { sharingScreens } from './groups/sharing.js';
import { TABS } from './tabs.js';

/**
 * Every screen above the tabs, as `{name, component, title, path}`. `anyone` lets a screen open without a session,
 * and `options` go to the navigator.
 */
export const SCREENS = [
  ...fieldWorkScreens,
  ...plansScreens,
  ...historyScreens,
  ...sharingScreens,
  ...reportsScreens,
  ...sensorsScreens,
  ...alertsScreens,
  ...accountScreens,
  ...deskScreens,
];

const pathsOf = (screens) => Object.fromEntries(screens.map(({ name, path }) => [name, path]));

/** Each screen has an address: under /app/ in a browser, and hairline://app/ on a phone. */
export const LINKING = {
  prefixes: ['hairline://'],
  // React Navigation drops a last slash, and /app lies outside the scope of the service worker that starts us offline.
  getPathFromState: (state, config) => getPathFromState(state, config).replace(/^\/app(?!\/)/, '/app/'),
  getStateFromPath(path, config) {
    // On a phone, the path still holds a mailed link's "#token".
    const state = getStateFromPath(path.split('#')[0], config);
    // A route's own copy of the path, without its last slash, would be shown in place of the one above.
    if (state) delete findFocusedRoute(state).path;
    return state;
  },
  config: {
    path: 'app',
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: pathsOf(TABS) }, SignIn: 'sign-in', ...pathsOf(SCREENS) },
  },
};
