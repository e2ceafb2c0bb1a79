import { ReadingScreen } from '../../screens/ReadingScreen.js';

export const sharingScreens = [
  { name: 'Reading', component: ReadingScreen, title: 'Reading', path: 'gauges/:gaugeId/readings/:readingId' },
];
