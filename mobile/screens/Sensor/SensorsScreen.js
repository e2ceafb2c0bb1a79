import { SensorRow } from '../../components/Sensor/SensorRow.js';
import { ConnectionBanner } from '../../components/Sync/ConnectionBanner.js';
import { EmptyState, List, Screen } from '../../components/ui/index.js';
import { useNow } from '../../hooks/ui/useNow.js';
import { useSensors } from '../../hooks/Sensor/useSensors.js';
import { SENSOR_PROBLEMS } from '../../utils/sensorWording.js';

const SEARCH = {
  label: 'Search sensors',
  textOf: ({ sensor, gauge, site, problems }) =>
    [sensor.serial, gauge?.label, site.name, ...problems.map((name) => SENSOR_PROBLEMS[name].label)].join(' '),
};

const byHealth = ({ problems }) => (problems.length > 0 ? 'Needs attention' : 'Healthy');

export function SensorsScreen({ navigation }) {
  const now = useNow();
  const sensors = useSensors(now);
  return (
    <Screen scroll={false}>
      <List
        items={sensors}
        renderItem={(item) => <SensorRow {...item} now={now} />}
        search={SEARCH}
        sectionOf={sensors[0]?.problems.length > 0 ? byHealth : undefined}
        header={<ConnectionBanner />}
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
