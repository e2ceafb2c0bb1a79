import { useMemo } from 'react';
import { ChoiceField } from '../../components/Form/index.js';
import { GaugeRow } from '../../components/Gauge/GaugeRow.js';
import { PointRow } from '../../components/Point/PointRow.js';
import { LinksCard } from '../../components/Sharing/LinksCard.js';
import { TeamCard } from '../../components/Sharing/TeamCard.js';
import { SiteGate } from '../../components/Site/SiteGate.js';
import { SiteTools } from '../../components/Site/SiteTools.js';
import { RefusalBanner } from '../../components/Sync/RefusalBanner.js';
import { Button, EmptyState, Inline, List, Screen, Text } from '../../components/ui/index.js';
import { useHeader } from '../../navigation/useHeader.js';
import { readingRoute, useRound } from '../../hooks/Reading/useRound.js';

const PARTS = [
  { value: 'gauges', label: 'Gauges' },
  { value: 'people', label: 'People and links' },
  { value: 'tools', label: 'Tools' },
];

export function SiteScreen({ navigation, route }) {
  const { siteId, part = 'gauges' } = route.params;
  return <SiteGate siteId={siteId}>{(site) => <Site site={site} part={part} navigation={navigation} />}</SiteGate>;
}

function Site({ site, part, navigation }) {
  const { mayManage } = site;
  const ids = useMemo(() => ({ siteId: site.id }), [site.id]);
  const { rows, stops, zoneOf } = useRound(site.id);
  useHeader(site.name, 'Edit site', mayManage && 'SiteForm', ids);

  const header = (
    <>
      <RefusalBanner record={site} />
      {site.address ? <Text variant="caption">{site.address}</Text> : null}
      <ChoiceField
        bare
        label="Show"
        options={PARTS}
        value={part}
        onChange={(next) => navigation.setParams({ part: next })}
      />
    </>
  );

  if (part === 'people') {
    return (
      <Screen>
        {header}
        <TeamCard site={site} />
        {site.mayOwn && <LinksCard site={site} />}
      </Screen>
    );
  }
  if (part === 'tools') {
    return (
      <Screen>
        {header}
        <SiteTools site={site} />
      </Screen>
    );
  }

  const actions = (mayManage || stops.length > 1) && (
    <Inline gap="md">
      {mayManage && (
        <Button
          grow
          icon="add"
          title="Add gauge"
          variant={stops.length > 1 ? 'secondary' : 'primary'}
          onPress={() => navigation.navigate('GaugeForm', ids)}
        />
      )}
      {stops.length > 1 && (
        <Button grow icon="walk" title="Start a round" onPress={() => navigation.navigate(...readingRoute(stops[0]))} />
      )}
    </Inline>
  );
  const noZone = rows.some(zoneOf) ? 'No zone' : null;
  return (
    <Screen scroll={false} footer={actions}>
      <List
        items={rows}
        renderItem={(row) => (row.entity === 'point' ? <PointRow point={row} /> : <GaugeRow gauge={row} />)}
        sectionOf={(gauge) => (gauge.status === 'archived' ? 'Archived' : (zoneOf(gauge) ?? noZone))}
        search={{ label: 'Search gauges', textOf: (gauge) => `${gauge.label} ${gauge.model} ${zoneOf(gauge) ?? ''}` }}
        header={header}
        empty={
          <EmptyState
            icon="speedometer-outline"
            title="No gauges yet"
            message={
              mayManage
                ? 'Add a gauge for each crack or point that you watch here.'
                : 'They appear here when the owner or an engineer adds them.'
            }
          />
        }
      />
    </Screen>
  );
}
