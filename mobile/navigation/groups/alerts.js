import { ThresholdFormScreen } from '../../screens/Alerts/ThresholdFormScreen.js';
import { ThresholdsScreen } from '../../screens/Alerts/ThresholdsScreen.js';
import { TriggerFormScreen } from '../../screens/Alerts/TriggerFormScreen.js';
import { TriggersScreen } from '../../screens/Alerts/TriggersScreen.js';

export const alertsScreens = [
  { name: 'Thresholds', component: ThresholdsScreen, title: 'Thresholds', path: 'gauges/:gaugeId/thresholds' },
  {
    name: 'ThresholdForm',
    component: ThresholdFormScreen,
    path: 'gauges/:gaugeId/threshold/:thresholdId?',
    options: ({ route }) => ({ title: route.params.thresholdId ? 'Edit threshold' : 'New threshold' }),
  },
  { name: 'Triggers', component: TriggersScreen, title: 'Trigger levels', path: 'sites/:siteId/triggers' },
  {
    name: 'TriggerForm',
    component: TriggerFormScreen,
    path: 'sites/:siteId/trigger/:triggerId?',
    options: ({ route }) => ({ title: route.params.triggerId ? 'Edit trigger level' : 'New trigger level' }),
  },
];
