import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { latestLevel, LEVELS } from '../../../domain/levels.js';
import { describeCrossing, describeRule, judgeLatest, whyUnjudged } from '../../../domain/thresholds.js';
import { useOpenAlerts } from '../../hooks/Alerts/useAlerts.js';
import { useRules } from '../../hooks/Alerts/useRules.js';
import { useUnits } from '../../hooks/Settings/useUnits.js';
import { formatDateTime, plural } from '../../utils/format.js';
import { Banner, Button, Text } from '../ui/index.js';
import { AcknowledgeSheet } from './AcknowledgeSheet.js';

/** The rest are in the inbox, so that they do not push the gauge's value off the screen. */
const MOST_SHOWN = 2;

const Action = ({ of: { action } }) => (action ? <Text>Action agreed: {action}</Text> : null);

/** A gauge's open alerts, the worst limit that it is past if none of them says so, and the rules that cannot judge it. */
export function GaugeAlerts({ gauge }) {
  const navigation = useNavigation();
  const [acknowledging, setAcknowledging] = useState(null);
  const alerts = useOpenAlerts(gauge);
  const shown = alerts.slice(0, MOST_SHOWN);
  const unit = useUnits().unit(gauge.unit);
  const { level, passed, unjudged } = latestLevel(gauge, useRules(gauge));
  const [worst] = passed;
  return (
    <>
      {worst && !shown.some(({ thresholdId }) => thresholdId === worst.id) && (
        <Banner
          tone={LEVELS[level].tone}
          icon={LEVELS[level].icon}
          title={`${LEVELS[level].name} level`}
          message={describeCrossing(worst, judgeLatest(worst, gauge).value, unit)}
        >
          <Action of={worst} />
        </Banner>
      )}
      {shown.map((alert) => (
        <Banner
          key={alert.id}
          tone={alert.tone}
          title={alert.level ? `${alert.title}: ${alert.level}` : alert.title}
          message={alert.description}
          action={{ title: 'Acknowledge', onPress: () => setAcknowledging(alert) }}
        >
          <Action of={alert} />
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
      {(gauge.latest ? unjudged : []).map((rule) => (
        <Banner
          key={rule.id}
          tone="neutral"
          icon={LEVELS.unjudged.icon}
          title="A threshold cannot be checked"
          message={`${describeRule(rule, unit)}: ${whyUnjudged(rule.series, gauge)}.`}
        />
      ))}
      {acknowledging && <AcknowledgeSheet alerts={[acknowledging]} onClose={() => setAcknowledging(null)} />}
    </>
  );
}
