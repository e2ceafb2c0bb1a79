import { useNavigation } from '@react-navigation/native';
import { useDialog, useToast } from '../../hooks/Modal/useFeedback.js';
import { useIntegrations } from '../../hooks/Sensor/useIntegrations.js';
import { useSensorActions } from '../../hooks/Sensor/useSensorActions.js';
import { formatDateTime } from '../../utils/format.js';
import { Card, ListItem } from '../ui/index.js';

export const REPLACE_KEY = {
  title: 'Replace the key?',
  message: 'The present key stops working at once. Whatever posts with it must be given the new one.',
  confirmTitle: 'Replace key',
  destructive: true,
};

function unlinkQuestion({ sensor, gauge, channels }) {
  const question = { confirmTitle: 'Unlink', destructive: true };
  if (channels.length > 1) {
    const message = 'The gauge keeps its readings. The sensor goes on feeding its other gauges.';
    return { ...question, title: `Unlink from ${gauge?.label ?? 'the deleted gauge'}?`, message };
  }
  const freed = sensor.integrationId ? 'The device' : 'The key stops working, and the serial';
  return {
    ...question,
    title: 'Unlink this sensor?',
    message: `The gauge keeps its readings. ${freed} can be linked elsewhere.`,
  };
}

export function ManageCard({ sensor, channels }) {
  const navigation = useNavigation();
  const open = (route) => () => navigation.navigate(route, { sensorId: sensor.id });
  const Key = sensor.integrationId ? IntegrationItem : ReplaceKey;
  return (
    <Card title="Manage">
      <ListItem
        icon="swap-horizontal"
        title="Reassign"
        subtitle="Move it to another gauge or site"
        onPress={open('SensorReassign')}
      />
      {sensor.moved && (
        <ListItem
          icon="arrow-undo-outline"
          title="Correct the move"
          subtitle={`Installed ${formatDateTime(sensor.installedAt)}`}
          onPress={open('SensorMove')}
        />
      )}
      {channels
        .filter(({ gauge }) => gauge)
        .map(({ sensor: { id, valueField, offset, scale }, gauge }) => (
          <ListItem
            key={id}
            icon="options-outline"
            title={channels.length > 1 ? `Fields and calibration: ${gauge.label}` : 'Fields and calibration'}
            subtitle={`Reads “${valueField}”. Offset ${offset}, scale ${scale}`}
            onPress={() => navigation.navigate('SensorSettings', { sensorId: id })}
          />
        ))}
      <Key sensor={sensor} />
      {channels.map((channel) => (
        <Unlink key={channel.sensor.id} {...channel} channels={channels} isOpen={channel.sensor.id === sensor.id} />
      ))}
    </Card>
  );
}

/** Where the integration is someone else's, as after a hand-over, the sensor can be given a key of its own. */
function IntegrationItem({ sensor }) {
  const navigation = useNavigation();
  const { integrations, loading, error } = useIntegrations();
  const { integrationId } = sensor;
  const integration = integrations.find(({ id }) => id === integrationId);
  if (!integration) return !loading && !error && <ReplaceKey sensor={sensor} />;
  const open = () => navigation.navigate('Integration', { integrationId }, { pop: true });
  return <ListItem icon="git-network-outline" title="Integration" subtitle={integration.name} onPress={open} />;
}

function ReplaceKey({ sensor }) {
  const { confirm } = useDialog();
  const { replaceKey } = useSensorActions(sensor);
  const replace = async () => (await confirm(REPLACE_KEY)) && replaceKey();
  return <ListItem icon="key-outline" title="Replace key" chevron={false} onPress={replace} />;
}

function Unlink({ isOpen, ...channel }) {
  const navigation = useNavigation();
  const { confirm } = useDialog();
  const toast = useToast();
  const actions = useSensorActions(channel.sensor);
  async function unlink() {
    if (!(await confirm(unlinkQuestion(channel)))) return;
    await actions.unlink();
    toast('Sensor unlinked');
    if (isOpen) navigation.goBack();
  }
  const title =
    channel.channels.length > 1 ? `Unlink from ${channel.gauge?.label ?? 'the deleted gauge'}` : 'Unlink sensor';
  return <ListItem icon="unlink-outline" title={title} tone="danger" chevron={false} onPress={unlink} />;
}
