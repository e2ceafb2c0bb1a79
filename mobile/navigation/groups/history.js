import { AnalysisScreen } from '../../screens/Analysis/AnalysisScreen.js';
import { ImportScreen, SiteImportScreen } from '../../screens/Import/ImportScreen.js';
import { ReplaceGaugeScreen } from '../../screens/Gauge/ReplaceGaugeScreen.js';

export const historyScreens = [
  { name: 'Analysis', component: AnalysisScreen, title: 'Analysis', path: 'gauges/:gaugeId/analysis' },
  { name: 'Import', component: ImportScreen, title: 'Import history', path: 'gauges/:gaugeId/import' },
  { name: 'SiteImport', component: SiteImportScreen, title: 'Import history', path: 'sites/:siteId/import' },
  { name: 'ReplaceGauge', component: ReplaceGaugeScreen, title: 'Replace gauge', path: 'gauges/:gaugeId/replace' },
];
