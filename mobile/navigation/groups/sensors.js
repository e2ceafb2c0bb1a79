import { SensorIntervalsScreen } from '../../screens/Sensor/SensorIntervalsScreen.js';
import { SensorLinkScreen } from '../../screens/Sensor/SensorLinkScreen.js';
import { SensorReassignScreen } from '../../screens/Sensor/SensorReassignScreen.js';
import { SensorScreen } from '../../screens/Sensor/SensorScreen.js';
import { SensorSettingsScreen } from '../../screens/Sensor/SensorSettingsScreen.js';

export const sensorsScreens = [
  { name: 'SensorLink', component: SensorLinkScreen, title: 'Link a sensor', path: 'gauges/:gaugeId/link-sensor' },
  { name: 'Sensor', component: SensorScreen, title: 'Sensor', path: 'sensors/:sensorId' },
  {
    name: 'SensorIntervals',
    component: SensorIntervalsScreen,
    title: 'Intervals',
    path: 'sensors/:sensorId/intervals',
  },
  {
    name: 'SensorSettings',
    component: SensorSettingsScreen,
    title: 'Calibration',
    path: 'sensors/:sensorId/calibration',
  },
  {
    name: 'SensorReassign',
    component: SensorReassignScreen,
    title: 'Reassign sensor',
    path: 'sensors/:sensorId/reassign',
  },
];
