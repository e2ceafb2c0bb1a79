import { DeviceScreen } from '../../screens/Sensor/DeviceScreen.js';
import { IntegrationScreen } from '../../screens/Sensor/IntegrationScreen.js';
import { IntegrationsScreen } from '../../screens/Sensor/IntegrationsScreen.js';
import { SensorIntervalsScreen } from '../../screens/Sensor/SensorIntervalsScreen.js';
import { SensorLinkScreen } from '../../screens/Sensor/SensorLinkScreen.js';
import { SensorMoveScreen } from '../../screens/Sensor/SensorMoveScreen.js';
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
    title: 'Fields and calibration',
    path: 'sensors/:sensorId/calibration',
  },
  {
    name: 'SensorReassign',
    component: SensorReassignScreen,
    title: 'Reassign sensor',
    path: 'sensors/:sensorId/reassign',
  },
  { name: 'SensorMove', component: SensorMoveScreen, title: 'Correct the move', path: 'sensors/:sensorId/move' },
  { name: 'Integrations', component: IntegrationsScreen, title: 'LoRaWAN integrations', path: 'integrations' },
  { name: 'Integration', component: IntegrationScreen, title: 'Integration', path: 'integrations/:integrationId' },
  { name: 'Device', component: DeviceScreen, title: 'Device', path: 'integrations/:integrationId/devices/:serial' },
];
