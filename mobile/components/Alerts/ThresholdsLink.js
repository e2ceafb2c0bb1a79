import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { describeRule } from '../../../domain/thresholds.js';
import { useRules } from '../../hooks/Alerts/useRules.js';
import { useUnits } from '../../hooks/Settings/useUnits.js';
import { SPACE } from '../../styles/theme.js';
import { plural } from '../../utils/format.js';
import { Card, ListItem } from '../ui/index.js';
import { CurrentLevel } from './LevelChip.js';

function summaryOf(rules, unit) {
  const enabled = rules.filter((rule) => rule.enabled);
  if (enabled.length === 0) return rules.length === 0 ? 'None set' : 'All switched off';
  return enabled.length === 1 ? describeRule(enabled[0], unit) : plural(enabled.length, 'rule');
}

export function ThresholdsLink({ gauge }) {
  const navigation = useNavigation();
  const rules = useRules(gauge);
  const unit = useUnits().unit(gauge.unit);
  return (
    <Card style={styles.link}>
      <ListItem
        icon="notifications-outline"
        title="Thresholds"
        subtitle={summaryOf(rules, unit)}
        right={<CurrentLevel of={gauge} />}
        room={180}
        onPress={() => navigation.navigate('Thresholds', { gaugeId: gauge.id })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  link: { paddingVertical: SPACE.xs },
});
