import { useMemo } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { SiteDesk } from '../../components/Desk/SiteDesk.js';
import { ChoiceField } from '../../components/Form/index.js';
import { GaugeRow } from '../../components/Gauge/GaugeRow.js';
import { SitePlans } from '../../components/Plan/SitePlans.js';
import { PointRow } from '../../components/Point/PointRow.js';
import { LinksCard } from '../../components/Sharing/LinksCard.js';
import { TeamCard } from '../../components/Sharing/TeamCard.js';
import { NoGauges } from '../../components/Site/NoGauges.js';
import { SiteActions } from '../../components/Site/SiteActions.js';
import { ClosedBanner, CloseSiteCard } from '../../components/Site/SiteClosing.js';
import { SiteFacts } from '../../components/Site/SiteFacts.js';
import { SiteGate } from '../../components/Sync/Gates.js';
import { SiteTools } from '../../components/Site/SiteTools.js';
import { RefusalBanner } from '../../components/Sync/RefusalBanner.js';
import { List, Screen, Stack } from '../../components/ui/index.js';
import { useIsDesk } from '../../hooks/Desk/useIsDesk.js';
import { usePlans } from '../../hooks/Plan/usePlans.js';
import { useRound } from '../../hooks/Reading/useRound.js';
import { useHeader } from '../../navigation/useHeader.js';
import { COLUMN, SPACE } from '../../styles/theme.js';

const PARTS = [
  { value: 'gauges', label: 'Gauges' },
  { value: 'plan', label: 'Plan' },
  { value: 'people', label: 'People and links' },
  { value: 'tools', label: 'Tools' },
];

/** In a lower window the plan is a part of its own, as on a phone. */
const PLAN_OVER_TABLE_FROM = 780;

export function SiteScreen({ navigation, route: { params } }) {
  return <SiteGate siteId={params.siteId}>{(site) => <Site {...{ site, params, navigation }} />}</SiteGate>;
}

function Site({ site, params, navigation }) {
  const isDesk = useIsDesk();
  const isTall = useWindowDimensions().height >= PLAN_OVER_TABLE_FROM;
  const hasPlan = usePlans(site.id).length > 0;
  const ids = useMemo(() => ({ siteId: site.id }), [site.id]);
  useHeader(site.name, 'Edit site', site.mayManage && !site.closed && 'SiteForm', ids);

  const isOffered = { gauges: !site.closed, plan: !site.closed && hasPlan && !(isDesk && isTall) };
  const parts = PARTS.filter(({ value }) => isOffered[value] ?? true);
  const part = parts.some(({ value }) => value === params.part) ? params.part : site.closed ? 'tools' : 'gauges';
  const header = (
    <>
      <RefusalBanner record={site} />
      {site.closed && <ClosedBanner site={site} />}
      <SiteFacts site={site} />
      <ChoiceField
        bare
        label="Show"
        options={parts}
        value={part}
        onChange={(next) => navigation.setParams({ part: next })}
      />
    </>
  );
  const cards = { people: <People site={site} />, tools: <Tools site={site} /> }[part];

  if (isDesk && !site.closed && (site.gaugeCount > 0 || hasPlan)) {
    const withPlan = part === 'plan' || (hasPlan && isTall);
    return <SiteDesk {...{ site, header, cards, withPlan }} withTable={part === 'gauges'} />;
  }
  if (part === 'gauges') return <GaugeList site={site} header={header} />;
  if (part === 'plan') {
    return (
      <Screen scroll={false}>
        <Stack style={styles.overPlan}>{header}</Stack>
        <SitePlans site={site} />
      </Screen>
    );
  }
  return (
    <Screen>
      {header}
      {cards}
    </Screen>
  );
}

function People({ site }) {
  return (
    <>
      <TeamCard site={site} />
      {site.mayOwn && <LinksCard site={site} />}
    </>
  );
}

function Tools({ site }) {
  return (
    <>
      <SiteTools site={site} />
      {site.mayManage && !site.closed && <CloseSiteCard site={site} />}
    </>
  );
}

function GaugeList({ site, header }) {
  const { rows, stops, zoneOf } = useRound(site.id);
  const noZone = rows.some(zoneOf) ? 'No zone' : null;
  return (
    <Screen scroll={false} footer={(site.mayManage || stops.length > 1) && <SiteActions site={site} />}>
      <List
        items={rows}
        renderItem={(row) => (row.entity === 'point' ? <PointRow point={row} /> : <GaugeRow gauge={row} />)}
        sectionOf={(gauge) => (gauge.status === 'archived' ? 'Archived' : (zoneOf(gauge) ?? noZone))}
        search={{ label: 'Search gauges', textOf: (gauge) => `${gauge.label} ${gauge.model} ${zoneOf(gauge) ?? ''}` }}
        header={header}
        empty={<NoGauges site={site} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ overPlan: { ...COLUMN, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md } });
