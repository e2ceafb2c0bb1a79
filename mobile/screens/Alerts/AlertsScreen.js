import { AlertCard } from '../../components/Alerts/AlertCard.js';
import { NotificationPermission } from '../../components/Alerts/NotificationPermission.js';
import { Button, EmptyState, List, Screen } from '../../components/ui/index.js';
import { useAcknowledge, useInbox } from '../../hooks/Alerts/useAlerts.js';
import { useDialog } from '../../hooks/Modal/useFeedback.js';
import { plural } from '../../utils/format.js';

const SEARCH = {
  label: 'Search alerts',
  textOf: ({ title, description, gaugeLabel, siteName }) => [title, description, gaugeLabel, siteName].join(' '),
};
const sectionOf = ({ open }) => (open ? 'Open' : 'Earlier');

export function AlertsScreen({ navigation }) {
  const alerts = useInbox();
  const acknowledge = useAcknowledge();
  const { confirm } = useDialog();
  const open = alerts.filter((alert) => alert.open);

  async function acknowledgeAll() {
    const title = `Acknowledge ${plural(open.length, 'alert')}?`;
    const message = 'They close for everyone on their sites.';
    if (await confirm({ title, message, confirmTitle: 'Acknowledge' })) await acknowledge(open);
  }

  return (
    <Screen scroll={false}>
      <List
        items={alerts}
        search={SEARCH}
        sectionOf={sectionOf}
        header={
          <>
            <NotificationPermission />
            {open.length > 1 && (
              <Button variant="secondary" icon="checkmark-done" title="Acknowledge all" onPress={acknowledgeAll} />
            )}
          </>
        }
        renderItem={(alert) => (
          <AlertCard
            alert={alert}
            onOpen={() => navigation.navigate('Gauge', { gaugeId: alert.gaugeId })}
            onAcknowledge={() => acknowledge([alert])}
          />
        )}
        empty={
          <EmptyState
            icon="notifications-outline"
            title="No alerts"
            message="Set a threshold on a gauge to hear when a reading crosses it. Sensors also report here when their battery is low or they fall silent."
          />
        }
      />
    </Screen>
  );
}
