import { AlertMailNotice } from '../../components/Alerts/AlertMailNotice.js';
import { NotificationPermission } from '../../components/Alerts/NotificationPermission.js';
import { RuleCard } from '../../components/Alerts/RuleCard.js';
import { GaugeGate } from '../../components/Sync/Gates.js';
import { Button, EmptyState, Row, Screen, Text } from '../../components/ui/index.js';
import { useActor } from '../../hooks/Sharing/useActor.js';
import { useAudience, useRules } from '../../hooks/Alerts/useRules.js';
import { useUnits } from '../../hooks/Settings/useUnits.js';

export function ThresholdsScreen({ navigation, route }) {
  return (
    <GaugeGate gaugeId={route.params.gaugeId}>
      {(gauge) => <Thresholds gauge={gauge} navigation={navigation} />}
    </GaugeGate>
  );
}

function Thresholds({ gauge, navigation }) {
  const rules = useRules(gauge);
  const unit = useUnits().unit(gauge.unit);
  const audience = useAudience(gauge.siteId);
  const { mayManage } = useActor(gauge.siteId);
  const openForm = (params) => navigation.navigate('ThresholdForm', { gaugeId: gauge.id, ...params });
  const open = ({ entity, id, siteId }) =>
    entity === 'trigger' ? navigation.navigate('Triggers', { siteId }) : openForm({ thresholdId: id });
  return (
    <Screen footer={mayManage && <Button icon="add" title="Add threshold" onPress={() => openForm()} />}>
      <Text variant="caption">
        {mayManage ? gauge.label : `${gauge.label} · Only the owner or an engineer sets thresholds.`}
      </Text>
      <AlertMailNotice />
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
        <RuleCard
          key={rule.id}
          rule={rule}
          unit={unit}
          gauge={gauge}
          audience={audience}
          onPress={mayManage ? () => open(rule) : undefined}
        >
          {rule.entity === 'trigger' && (
            <Row label="Set for" value={rule.zoneId ? 'The whole zone' : 'The whole site'} />
          )}
        </RuleCard>
      ))}
    </Screen>
  );
}
