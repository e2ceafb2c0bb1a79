import { useState } from 'react';
import { SENSOR_PROTOCOLS } from '../../../domain/sensors.js';
import { IntegrationSheet } from '../../components/Sensor/IntegrationSheet.js';
import { Banner, Button, Card, EmptyState, ListItem, Loading, Screen } from '../../components/ui/index.js';
import { useIntegrations } from '../../hooks/Sensor/useIntegrations.js';
import { plural } from '../../utils/format.js';

export function IntegrationsScreen({ navigation }) {
  const { integrations, loading, error, refresh, create } = useIntegrations();
  const [adding, setAdding] = useState(false);
  const open = (integrationId) => navigation.navigate('Integration', { integrationId });
  if (loading) return <Loading />;
  return (
    <Screen footer={<Button icon="add" title="Add an integration" onPress={() => setAdding(true)} />}>
      {error && <Banner tone="warning" message={error.message} action={{ title: 'Try again', onPress: refresh }} />}
      {integrations.length === 0 && !error && (
        <EmptyState
          icon="git-network-outline"
          title="Connect your LoRaWAN network"
          message="One key brings in all the devices of a ChirpStack or Things Stack application. They appear here as they are heard, ready to link to gauges."
        />
      )}
      {integrations.map(({ id, name, protocol, deviceCount }) => (
        <Card key={id}>
          <ListItem
            icon="git-network-outline"
            title={name}
            subtitle={`${SENSOR_PROTOCOLS[protocol].name} · ${plural(deviceCount, 'device')} heard`}
            onPress={() => open(id)}
          />
        </Card>
      ))}
      {adding && (
        <IntegrationSheet
          onSave={(fields) => create(fields).then(() => open(fields.id))}
          onClose={() => setAdding(false)}
        />
      )}
    </Screen>
  );
}
