import { useState } from 'react';
import { AcknowledgeSheet } from '../../components/Alerts/AcknowledgeSheet.js';
import { AlertCard } from '../../components/Alerts/AlertCard.js';
import { NotificationPermission } from '../../components/Alerts/NotificationPermission.js';
import { Button, EmptyState, List, Screen } from '../../components/ui/index.js';
import { useAcknowledge, useInbox } from '../../hooks/Alerts/useAlerts.js';

const SEARCH = {
  label: 'Search alerts',
  textOf: ({ title, description, gaugeLabel, siteName, level, note }) =>
    [title, description, gaugeLabel, siteName, level, note].join(' '),
};
const sectionOf = ({ open }) => (open ? 'Open' : 'Earlier');

function AcknowledgeAll({ alerts, narrowed, onPress }) {
  const open = alerts.filter((alert) => alert.open);
  if (open.length < 2) return null;
  const title = narrowed ? `Acknowledge all ${open.length} found` : 'Acknowledge all';
  return <Button variant="secondary" icon="checkmark-done" title={title} onPress={() => onPress(open)} />;
}

export function AlertsScreen({ navigation }) {
  const alerts = useInbox();
  const acknowledge = useAcknowledge();
  const [noting, setNoting] = useState(null);

  return (
    <Screen scroll={false}>
      <List
        items={alerts}
        search={SEARCH}
        sectionOf={sectionOf}
        header={(found) => (
          <>
            <NotificationPermission />
            <AcknowledgeAll alerts={found} narrowed={found.length < alerts.length} onPress={setNoting} />
          </>
        )}
        renderItem={(alert) => (
          <AlertCard
            alert={alert}
            onOpen={() => navigation.navigate('Gauge', { gaugeId: alert.gaugeId })}
            onAcknowledge={() => acknowledge([alert])}
            onNote={() => setNoting([alert])}
          />
        )}
        empty={
          <EmptyState
            icon="notifications-outline"
            title="No alerts"
            message="Set trigger levels on a site, or a threshold on a gauge, to hear when a reading crosses them. Sensors also report here when their battery is low or they fall silent."
          />
        }
      />
      {noting && <AcknowledgeSheet alerts={noting} onClose={() => setNoting(null)} />}
    </Screen>
  );
}
