import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { KEPT, SENSOR_PROTOCOLS } from '../../../domain/sensors.js';
import { DeviceRow } from '../../components/Sensor/DeviceRow.js';
import { IntegrationSheet } from '../../components/Sensor/IntegrationSheet.js';
import { KeySheet } from '../../components/Sensor/KeySheet.js';
import { REPLACE_KEY } from '../../components/Sensor/ManageCard.js';
import { Banner, Card, EmptyState, List, ListItem, Loading, Screen } from '../../components/ui/index.js';
import { useDialog } from '../../hooks/Modal/useFeedback.js';
import { useHeardDevices, useIntegrations } from '../../hooks/Sensor/useIntegrations.js';
import { useNow } from '../../hooks/ui/useNow.js';
import { useHeader } from '../../navigation/useHeader.js';
import { formatAgo, formatCount, plural } from '../../utils/format.js';

const SEARCH = { label: 'Search devices', textOf: ({ name, serial }) => `${name ?? ''} ${serial}` };
const isLinked = ({ sensors }) => sensors.length > 0;
const sectionOf = (device) => (isLinked(device) ? 'Linked' : 'Not linked yet');
const unlinkedFirst = (a, b) => isLinked(a) - isLinked(b) || (a.name ?? a.id).localeCompare(b.name ?? b.id);

export function IntegrationScreen({ navigation, route }) {
  const { integrationId } = route.params;
  const { integrations, ...actions } = useIntegrations();
  const integration = integrations.find(({ id }) => id === integrationId);
  const { devices, linked, problem, error, loading } = useHeardDevices(integrationId);
  const sorted = useMemo(() => [...devices].sort(unlinkedFirst), [devices]);
  const now = useNow();
  useHeader(integration?.name ?? 'Integration');

  const header = (
    <>
      {error && <Banner tone="warning" message={error.message} />}
      {problem && (
        <Banner
          tone="danger"
          title={`A post could not be read ${formatAgo(problem.at, now)}`}
          message={`Check the webhook’s address, and that it sends JSON. ${problem.reason}`}
        />
      )}
      {devices.length >= KEPT.devices && (
        <Banner
          tone="warning"
          message={`It lists ${formatCount(KEPT.devices)} devices. Further ones need a second integration.`}
        />
      )}
    </>
  );
  const listening = (
    <EmptyState
      icon="radio-outline"
      title="Listening for devices"
      message={`Each one appears here with its next uplink. What it sends before you link it is kept for ${KEPT.days} days.`}
    />
  );
  return (
    <Screen scroll={false}>
      <List
        items={sorted}
        renderItem={(device) => (
          <DeviceRow
            device={device}
            now={now}
            onPress={() => navigation.navigate('Device', { integrationId, serial: device.serial })}
          />
        )}
        search={SEARCH}
        sectionOf={sectionOf}
        header={header}
        empty={loading ? <Loading /> : !error && listening}
        footer={integration && <Manage integration={integration} gaugeCount={linked.length} {...actions} />}
      />
      <KeySheet integrationId={integrationId} />
    </Screen>
  );
}

function Manage({ integration, gaugeCount, edit, replaceKey, remove }) {
  const navigation = useNavigation();
  const { confirm } = useDialog();
  const [editing, setEditing] = useState(false);
  const { id, name, protocol, role } = integration;

  async function deleteIt() {
    const fed =
      gaugeCount > 0
        ? ` ${plural(gaugeCount, 'gauge')} will get nothing until another integration hears their devices.`
        : '';
    const message = `Its key stops working, and uplinks that no gauge has taken are dropped. Readings stay.${fed}`;
    if (!(await confirm({ title: `Delete ${name}?`, message, confirmTitle: 'Delete', destructive: true }))) return;
    await remove(id);
    navigation.goBack();
  }

  return (
    <Card title={SENSOR_PROTOCOLS[protocol].name}>
      <ListItem icon="create-outline" title="Edit integration" chevron={false} onPress={() => setEditing(true)} />
      <ListItem
        icon="key-outline"
        title="Replace key"
        chevron={false}
        onPress={async () => (await confirm(REPLACE_KEY)) && replaceKey(id)}
      />
      {role === 'owner' && (
        <ListItem icon="trash-outline" title="Delete integration" tone="danger" chevron={false} onPress={deleteIt} />
      )}
      {editing && (
        <IntegrationSheet
          integration={integration}
          onSave={(fields) => edit(id, fields)}
          onClose={() => setEditing(false)}
        />
      )}
    </Card>
  );
}
