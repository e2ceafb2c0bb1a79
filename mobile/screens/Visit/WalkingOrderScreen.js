import { View } from 'react-native';
import { inOrderRead } from '../../../domain/stops.js';
import { FormScreen } from '../../components/Form/index.js';
import { SiteGate } from '../../components/Sync/Gates.js';
import { Button, Card, Icon, Inline, Stack, Text } from '../../components/ui/index.js';
import { useVisits, useVisitStops } from '../../hooks/Visit/useVisits.js';
import { useWalkingOrder } from '../../hooks/Visit/useWalkingOrder.js';
import { SPACE, themed, TOUCH } from '../../styles/theme.js';

export function WalkingOrderScreen({ route }) {
  return <SiteGate siteId={route.params.siteId}>{(site) => <WalkingOrder siteId={site.id} />}</SiteGate>;
}

function WalkingOrder({ siteId }) {
  const styles = useStyles();
  const { form, stops, held, tap, arrange, byZone, zoneOf } = useWalkingOrder(siteId);
  const lastVisit = useVisits(siteId).find(({ parts }) => parts.some(({ endedAt }) => endedAt));
  const hint = (
    <Text variant="label" aria-live="polite">
      {held ? `Now tap the place where ${held.label} should go.` : 'Tap a gauge to move it.'}
    </Text>
  );
  return (
    <FormScreen form={form} footer={hint}>
      <Inline>
        {lastVisit && <AsOnVisit visit={lastVisit} onArrange={arrange} />}
        <Button grow variant="secondary" title="By zone" onPress={() => arrange(byZone)} />
        <Button grow variant="secondary" title="Reverse" onPress={() => arrange([...stops].reverse())} />
      </Inline>
      <Stack gap="sm">
        {stops.map((stop, index) => (
          <Card
            key={stop.id}
            label={[`${index + 1}. ${stop.label}`, zoneOf(stop)].filter(Boolean).join(', ')}
            onPress={() => tap(stop)}
            style={[styles.row, stop === held && styles.held]}
          >
            <Text variant="strong" tone="accent" style={styles.number}>
              {index + 1}
            </Text>
            <View style={styles.texts}>
              <Text variant="strong">{stop.label}</Text>
              {zoneOf(stop) ? <Text variant="caption">{zoneOf(stop)}</Text> : null}
            </View>
            <Icon name={held && stop !== held ? 'enter-outline' : 'swap-vertical'} tone="secondary" />
          </Card>
        ))}
      </Stack>
    </FormScreen>
  );
}

function AsOnVisit({ visit, onArrange }) {
  const { stops, loaded } = useVisitStops(visit);
  const arrange = () => onArrange(inOrderRead(stops));
  return <Button grow variant="secondary" title="As last visit" disabled={!loaded} onPress={arrange} />;
}

const useStyles = themed((colors) => ({
  row: { minHeight: TOUCH, flexDirection: 'row', alignItems: 'center', paddingVertical: SPACE.sm },
  held: { backgroundColor: colors.accentTint, boxShadow: `0 0 0 2px ${colors.accent}` },
  number: { minWidth: SPACE.xl },
  texts: { flex: 1 },
}));
