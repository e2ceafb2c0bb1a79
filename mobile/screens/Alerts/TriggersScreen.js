import { Fragment } from 'react';
import { groupBy, indexById } from '../../../domain/collections.js';
import { GAUGE_TYPES } from '../../../domain/gauges.js';
import { coversGauge } from '../../../domain/levels.js';
import { judgeLatest } from '../../../domain/thresholds.js';
import { AlertMailNotice } from '../../components/Alerts/AlertMailNotice.js';
import { RuleCard } from '../../components/Alerts/RuleCard.js';
import { SiteGate } from '../../components/Sync/Gates.js';
import { Button, EmptyState, Row, Screen, Text } from '../../components/ui/index.js';
import { useAudience, useTriggers } from '../../hooks/Alerts/useRules.js';
import { useGauges } from '../../hooks/Gauge/useGauges.js';
import { useUnits } from '../../hooks/Settings/useUnits.js';
import { useActor } from '../../hooks/Sharing/useActor.js';
import { useZones } from '../../hooks/Site/useSites.js';
import { plural } from '../../utils/format.js';

export function TriggersScreen({ navigation, route }) {
  return <SiteGate siteId={route.params.siteId}>{(site) => <Triggers site={site} navigation={navigation} />}</SiteGate>;
}

function coverageOf(trigger, gauges) {
  const covered = gauges.filter((gauge) => coversGauge(trigger, gauge));
  const past = covered.filter((gauge) => judgeLatest(trigger, gauge).state === 'outside');
  return plural(covered.length, 'gauge') + (past.length > 0 ? `, ${past.length} past it` : '');
}

function Triggers({ site, navigation }) {
  const [triggers, gauges, zones] = [useTriggers(site.id), useGauges(site.id), indexById(useZones(site.id))];
  const audience = useAudience(site.id);
  const { unit } = useUnits();
  const { mayManage } = useActor(site.id);
  const openForm = (params) => navigation.navigate('TriggerForm', { siteId: site.id, ...params });
  const sorted = triggers
    .filter(({ zoneId }) => !zoneId || zones.has(zoneId))
    .sort((a, b) => Boolean(a.zoneId) - Boolean(b.zoneId) || a.level.localeCompare(b.level));
  const scopeOf = ({ zoneId, type }) => `${zones.get(zoneId)?.name ?? 'Whole site'} · ${GAUGE_TYPES[type].name}s`;

  return (
    <Screen footer={mayManage && <Button icon="add" title="Add trigger level" onPress={() => openForm()} />}>
      <AlertMailNotice />
      {sorted.length === 0 ? (
        <EmptyState
          icon="flag-outline"
          title="No trigger levels"
          message="An engineer sets amber and red once, for the site or a zone. They cover every gauge of their type, and any added later."
        />
      ) : (
        <Text variant="caption">
          {site.name} · Every limit that covers a gauge counts, and the worst that it passes is its level.
        </Text>
      )}
      {[...groupBy(sorted, scopeOf)].map(([scope, group]) => (
        <Fragment key={scope}>
          <Text variant="label" tone="secondary" role="heading" aria-level={2}>
            {scope}
          </Text>
          {group.map((trigger) => (
            <RuleCard
              key={trigger.id}
              rule={trigger}
              unit={unit(GAUGE_TYPES[trigger.type].unit)}
              audience={audience}
              onPress={mayManage ? () => openForm({ triggerId: trigger.id }) : undefined}
            >
              <Row label="Covers" value={coverageOf(trigger, gauges)} />
            </RuleCard>
          ))}
        </Fragment>
      ))}
    </Screen>
  );
}
