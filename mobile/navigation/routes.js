import { alertsScreens } from './groups/alerts.js';
import { cameraScreens } from './groups/camera.js';
import { coreScreens } from './groups/core.js';
import { extrasScreens } from './groups/extras.js';
import { historyScreens } from './groups/history.js';
import { sensorsScreens } from './groups/sensors.js';
import { sharingScreens } from './groups/sharing.js';
import { TABS } from './tabs.js';

/**
 * Every screen above the tabs, as `{name, component, title, path}`. `anyone` lets a screen open without a session,
 * and `options` go to the navigator.
 */
export const SCREENS = [
  ...coreScreens,
  ...cameraScreens,
  ...historyScreens,
  ...sharingScreens,
  ...sensorsScreens,
  ...alertsScreens,
  ...extrasScreens,
];

const pathsOf = (screens) => Object.fromEntries(screens.map(({ name, path }) => [name, path]));

/** Each screen has an address: under /app/ in a browser, and hairline://app/ on a phone. */
export const LINKING = {
  prefixes: ['hairline://'],
  config: {
    path: 'app',
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: pathsOf(TABS) }, SignIn: 'sign-in', ...pathsOf(SCREENS) },
  },
};
