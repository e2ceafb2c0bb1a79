import { SensorRow } from '../../components/Sensor/SensorRow.js';
import { ConnectionBanner } from '../../components/Sync/ConnectionBanner.js';
import { Card, EmptyState, List, ListItem, Screen } from '../../components/ui/index.js';
import { useNow } from '../../hooks/ui/useNow.js';
import { useDevices } from '../../hooks/Sensor/useSensors.js';
import { SENSOR_PROBLEMS } from '../../utils/sensorWording.js';

const SEARCH = {
  label: 'Search sensors',
  textOf: ({ sensor, channels, site, problems }) =>
    [
      sensor.serial,
      ...channels.map(({ gauge }) => gauge?.label),
      site.name,
      ...problems.map((name) => SENSOR_PROBLEMS[name].label),
    ].join(' '),
};

function byHealth({ problems: [worst] }) {
  if (worst === 'archived') return 'On archived gauges';
  return worst ? 'Needs attention' : 'Healthy';
}

export function SensorsScreen({ navigation }) {
  const now = useNow();
  const devices = useDevices(now);
  const integrations = (
    <Card>
      <ListItem
        icon="git-network-outline"
        title="LoRaWAN integrations"
        subtitle="Devices on ChirpStack or The Things Stack"
        onPress={() => navigation.navigate('Integrations')}
      />
    </Card>
  );
  return (
    <Screen scroll={false}>
      <List
        items={devices}
        renderItem={(item) => <SensorRow {...item} now={now} />}
        search={SEARCH}
        sectionOf={devices.some(({ problems }) => problems.length > 0) ? byHealth : undefined}
        header={
          <>
            <ConnectionBanner />
            {devices.length > 0 && integrations}
          </>
        }
        footer={devices.length === 0 && integrations}
        empty={
          <EmptyState
            icon="radio-outline"
            title="No sensors yet"
            message="Add a gauge of the kind Connected to a site, with its sensor's serial. Its measurements then arrive by themselves."
            action={{ title: 'Go to my sites', onPress: () => navigation.navigate('Sites') }}
          />
        }
      />
    </Screen>
  );
}
