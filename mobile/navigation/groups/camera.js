import { CameraReadScreen } from '../../screens/CameraReadScreen.js';

export const cameraScreens = [
  { name: 'CameraRead', component: CameraReadScreen, title: 'Camera read', path: 'gauges/:gaugeId/camera' },
];
