import { FindScreen } from '../../screens/Desk/FindScreen.js';
import { GaugesEditScreen } from '../../screens/Desk/GaugesEditScreen.js';
import { PaperSheetScreen } from '../../screens/Desk/PaperSheetScreen.js';

export const deskScreens = [
  { name: 'Find', component: FindScreen, title: 'Find', path: 'find' },
  { name: 'PaperSheet', component: PaperSheetScreen, title: 'Type up a sheet', path: 'sites/:siteId/sheet' },
  { name: 'GaugesEdit', component: GaugesEditScreen, title: 'Change several gauges', path: 'sites/:siteId/gauges' },
];
