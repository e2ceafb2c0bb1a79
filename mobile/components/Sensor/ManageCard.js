import { useNavigation } from '@react-navigation/native';
import { usesWebhook } from '../../../domain/sensors.js';
import { useDialog, useToast } from '../../hooks/Modal/useFeedback.js';
import { useSensorActions } from '../../hooks/Sensor/useSensorActions.js';
import { Card, ListItem } from '../ui/index.js';

const REPLACE_KEY = {
  title: 'Replace the key?',
  message: 'The present key stops working at once. Whatever posts with it must be given the new one.',
  confirmTitle: 'Replace key',
  destructive: true,
};
const UNLINK = {
  title: 'Unlink this sensor?',
  message: 'The gauge keeps its readings. The key stops working, and the serial can be linked elsewhere.',
  confirmTitle: 'Unlink',
  destructive: true,
};

export function ManageCard({ sensor }) {
  const navigation = useNavigation();
  const { confirm } = useDialog();
  const toast = useToast();
  const actions = useSensorActions(sensor);
  const open = (route) => () => navigation.navigate(route, { sensorId: sensor.id });

  async function replaceKey() {
    if (await confirm(REPLACE_KEY)) await actions.replaceKey();
  }
  async function unlink() {
    if (!(await confirm(UNLINK))) return;
    await actions.unlink();
    toast('Sensor unlinked');
    navigation.goBack();
  }

  return (
    <Card title="Manage">
      <ListItem
        icon="swap-horizontal"
        title="Reassign"
        subtitle="Move it to another gauge or site"
        onPress={open('SensorReassign')}
      />
      <ListItem
        icon="options-outline"
        title={usesWebhook(sensor) ? 'Fields and calibration' : 'Calibration'}
        subtitle={`Offset ${sensor.offset}, scale ${sensor.scale}`}
        onPress={open('SensorSettings')}
      />
      <ListItem icon="key-outline" title="Replace key" chevron={false} onPress={replaceKey} />
      <ListItem icon="unlink-outline" title="Unlink sensor" tone="danger" chevron={false} onPress={unlink} />
    </Card>
  );
}
