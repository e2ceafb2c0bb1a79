import { ThresholdFormScreen } from '../../screens/Alerts/ThresholdFormScreen.js';
import { ThresholdsScreen } from '../../screens/Alerts/ThresholdsScreen.js';

export const alertsScreens = [
  { name: 'Thresholds', component: ThresholdsScreen, title: 'Thresholds', path: 'gauges/:gaugeId/thresholds' },
  {
    name: 'ThresholdForm',
    component: ThresholdFormScreen,
    path: 'gauges/:gaugeId/threshold/:thresholdId?',
    options: ({ route }) => ({ title: route.params.thresholdId ? 'Edit threshold' : 'New threshold' }),
  },
];
