import { AnalysisScreen } from '../../screens/Analysis/AnalysisScreen.js';
import { CompareScreen } from '../../screens/Chart/CompareScreen.js';
import { DiaryEntryScreen } from '../../screens/Diary/DiaryEntryScreen.js';
import { DiaryScreen } from '../../screens/Diary/DiaryScreen.js';
import { ImportScreen, SiteImportScreen } from '../../screens/Import/ImportScreen.js';
import { ReplaceGaugeScreen } from '../../screens/Gauge/ReplaceGaugeScreen.js';

export const historyScreens = [
  { name: 'Analysis', component: AnalysisScreen, title: 'Analysis', path: 'gauges/:gaugeId/analysis' },
  { name: 'Compare', component: CompareScreen, title: 'Compare gauges', path: 'sites/:siteId/compare' },
  { name: 'Diary', component: DiaryScreen, title: 'Diary', path: 'sites/:siteId/diary' },
  {
    name: 'DiaryEntry',
    component: DiaryEntryScreen,
    title: 'Diary entry',
    path: 'sites/:siteId/diary-entry/:entryId?',
  },
  { name: 'Import', component: ImportScreen, title: 'Import history', path: 'gauges/:gaugeId/import' },
  { name: 'SiteImport', component: SiteImportScreen, title: 'Import history', path: 'sites/:siteId/import' },
  { name: 'ReplaceGauge', component: ReplaceGaugeScreen, title: 'Replace gauge', path: 'gauges/:gaugeId/replace' },
];
