import { LabelsScreen } from '../../screens/Visit/LabelsScreen.js';
import { ScanScreen } from '../../screens/Visit/ScanScreen.js';
import { VisitScreen } from '../../screens/Visit/VisitScreen.js';
import { VisitsScreen } from '../../screens/Visit/VisitsScreen.js';
import { VisitStopsScreen } from '../../screens/Visit/VisitStopsScreen.js';
import { VisitSummaryScreen } from '../../screens/Visit/VisitSummaryScreen.js';
import { WalkingOrderScreen } from '../../screens/Visit/WalkingOrderScreen.js';

export const visitsScreens = [
  { name: 'Visit', component: VisitScreen, title: 'Visit', path: 'sites/:siteId/visit' },
  { name: 'VisitStops', component: VisitStopsScreen, title: 'Stops', path: 'sites/:siteId/visit/stops' },
  { name: 'VisitSummary', component: VisitSummaryScreen, title: 'Visit', path: 'visits/:visitId' },
  { name: 'Visits', component: VisitsScreen, title: 'Visits', path: 'sites/:siteId/visits' },
  { name: 'WalkingOrder', component: WalkingOrderScreen, title: 'Walking order', path: 'sites/:siteId/walking-order' },
  { name: 'Labels', component: LabelsScreen, title: 'QR labels', path: 'sites/:siteId/labels' },
  { name: 'Scan', component: ScanScreen, title: 'Scan a label', path: 'scan' },
];
