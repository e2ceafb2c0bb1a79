import { MailNotice } from '../../components/Account/MailNotice.js';
import { NotificationPermission } from '../../components/Alerts/NotificationPermission.js';
import { ThresholdCard } from '../../components/Alerts/ThresholdCard.js';
import { GaugeGate } from '../../components/Gauge/GaugeGate.js';
import { Button, EmptyState, Screen, Text } from '../../components/ui/index.js';
import { useActor } from '../../hooks/Sharing/useActor.js';
import { useAudience, useThresholds } from '../../hooks/Alerts/useThresholds.js';

export function ThresholdsScreen({ navigation, route }) {
  return (
    <GaugeGate gaugeId={route.params.gaugeId}>
      {(gauge) => <Thresholds gauge={gauge} navigation={navigation} />}
    </GaugeGate>
  );
}

function Thresholds({ gauge, navigation }) {
  const rules = useThresholds(gauge.id);
  const audience = useAudience(gauge.siteId);
  const { mayManage } = useActor(gauge.siteId);
  const openForm = (params) => navigation.navigate('ThresholdForm', { gaugeId: gauge.id, ...params });
  return (
    <Screen footer={mayManage && <Button icon="add" title="Add threshold" onPress={() => openForm()} />}>
      <Text variant="caption">
        {mayManage ? gauge.label : `${gauge.label} · Only the site’s owner sets thresholds.`}
      </Text>
      <MailNotice so="Alerts show only in the app." />
      {rules.length === 0 ? (
        <EmptyState
          icon="notifications-outline"
          title="No thresholds"
          message="A threshold raises one alert when a reading crosses its limit, and no other until a reading is back inside."
        />
      ) : (
        <NotificationPermission />
      )}
      {rules.map((rule) => (
        <ThresholdCard
          key={rule.id}
          rule={rule}
          gauge={gauge}
          audience={audience}
          onPress={mayManage ? () => openForm({ thresholdId: rule.id }) : undefined}
        />
      ))}
    </Screen>
  );
}
