import { useNavigation } from '@react-navigation/native';
import { describeRule, whyUnjudged } from '../../../domain/thresholds.js';
import { useAcknowledge, useOpenAlerts } from '../../hooks/Alerts/useAlerts.js';
import { useThresholds } from '../../hooks/Alerts/useThresholds.js';
import { useUnits } from '../../hooks/Settings/useUnits.js';
import { formatDateTime, plural } from '../../utils/format.js';
import { Banner, Button, Text } from '../ui/index.js';

/** The rest are in the inbox, so that they do not push the gauge's value off the screen. */
const MOST_SHOWN = 2;

/** A gauge's open alerts, and the rules that cannot judge its latest reading. */
export function GaugeAlerts({ gauge }) {
  const navigation = useNavigation();
  const alerts = useOpenAlerts(gauge);
  const rules = useThresholds(gauge.id);
  const acknowledge = useAcknowledge();
  const unit = useUnits().unit(gauge.unit);
  const blind = rules.filter(({ enabled, series }) => enabled && gauge.latest && whyUnjudged(series, gauge));
  return (
    <>
      {alerts.slice(0, MOST_SHOWN).map((alert) => (
        <Banner
          key={alert.id}
          tone="danger"
          title={alert.title}
          message={alert.description}
          action={{ title: 'Acknowledge', onPress: () => acknowledge([alert]) }}
        >
          <Text variant="caption">{formatDateTime(alert.at)}</Text>
        </Banner>
      ))}
      {alerts.length > MOST_SHOWN && (
        <Button
          variant="dangerText"
          title={plural(alerts.length - MOST_SHOWN, 'more open alert')}
          onPress={() => navigation.popTo('Tabs', { screen: 'Alerts' })}
        />
      )}
      {blind.map((rule) => (
        <Banner
          key={rule.id}
          tone="warning"
          title="A threshold cannot be checked"
          message={`${describeRule(rule, unit)}: ${whyUnjudged(rule.series, gauge)}.`}
        />
      ))}
    </>
  );
}
