import { FindScreen } from '../../screens/Desk/FindScreen.js';
import { GaugesEditScreen } from '../../screens/Desk/GaugesEditScreen.js';

export const deskScreens = [
  { name: 'Find', component: FindScreen, title: 'Find', path: 'find' },
  { name: 'GaugesEdit', component: GaugesEditScreen, title: 'Change several gauges', path: 'sites/:siteId/gauges' },
];
