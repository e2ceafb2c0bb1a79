import { ClientVerdictsScreen } from '../../screens/Report/ClientVerdictsScreen.js';
import { ReportFormScreen } from '../../screens/Report/ReportFormScreen.js';
import { ReportsScreen } from '../../screens/Report/ReportsScreen.js';

export const reportsScreens = [
  { name: 'Reports', component: ReportsScreen, title: 'Reports', path: 'sites/:siteId/reports' },
  { name: 'ReportForm', component: ReportFormScreen, title: 'New report', path: 'sites/:siteId/reports/new' },
  { name: 'ClientVerdicts', component: ClientVerdictsScreen, title: 'Verdicts', path: 'sites/:siteId/verdicts' },
];
