import { useState } from 'react';
import { MOST_COMPARED } from '../../../domain/chart/charts.js';
import { Chart } from '../../components/Chart/Chart.js';
import { GaugePicker } from '../../components/Chart/GaugePicker.js';
import { ChoiceField, SelectField, SwitchField } from '../../components/Form/index.js';
import { SiteGate } from '../../components/Sync/Gates.js';
import { Banner, Button, Card, EmptyState, Loading, Screen, Text } from '../../components/ui/index.js';
import { ALL, CHOSEN, useComparedGauges, useComparisonChart } from '../../hooks/Chart/useComparison.js';
import { RANGES } from '../../utils/chartSettings.js';
import { plural } from '../../utils/format.js';

// A drag across the chart picks any other dates.
const FIXED_RANGES = RANGES.filter(({ value }) => value !== 'dates');

export function CompareScreen({ route }) {
  const { siteId, zoneId } = route.params;
  return <SiteGate siteId={siteId}>{(site) => <Compare key={zoneId} site={site} zoneId={zoneId} />}</SiteGate>;
}

function Compare({ site, zoneId }) {
  const { choice, choose, candidates, zones, gaugeIds, leftOut } = useComparedGauges(site.id, zoneId);
  const { chart, loading, error, zoom, setZoom } = useComparisonChart(gaugeIds, choice);
  const [picking, setPicking] = useState(false);
  if (candidates.length === 0) {
    return (
      <Screen>
        <EmptyState
          icon="git-compare-outline"
          title="Nothing to compare yet"
          message="Once the site’s gauges have been read, their movement shows here on one chart."
        />
      </Screen>
    );
  }
  const groups = [
    { value: ALL, label: 'Whole site' },
    ...zones.map(({ id, name }) => ({ value: id, label: name })),
    ...(choice.group === CHOSEN ? [{ value: CHOSEN, label: plural(gaugeIds.length, 'chosen gauge') }] : []),
  ];
  const { label } = groups.find(({ value }) => value === choice.group);
  const hasTemperature = chart.lines.some(({ key }) => key === 'tempC');
  function chooseRange(range) {
    setZoom(null);
    choose({ range });
  }
  function pick(picked) {
    setPicking(false);
    choose({ group: CHOSEN, gaugeIds: picked });
  }
  return (
    <Screen wide>
      {groups.length > 1 && (
        <SelectField label="Show" options={groups} value={choice.group} onChange={(group) => choose({ group })} />
      )}
      <Card title="Movement" action={<Button variant="text" title="Choose gauges" onPress={() => setPicking(true)} />}>
        {error && <Banner tone="warning" title="Showing what this device holds" message={error.message} />}
        {loading && !zoom ? (
          <Loading />
        ) : (
          <Chart
            siteId={site.id}
            label={`Comparison of ${site.name}`}
            heading={`${label}: movement from the baseline`}
            chart={chart}
            zoom={zoom}
            onZoom={setZoom}
          />
        )}
        {leftOut > 0 && (
          <Text variant="caption">
            A chart holds {MOST_COMPARED} gauges, which leaves out the {leftOut} that moved least. Choose a zone or some
            gauges.
          </Text>
        )}
        <ChoiceField bare label="Date range" options={FIXED_RANGES} value={choice.range} onChange={chooseRange} />
        <SwitchField
          label="Temperature"
          hint={choice.withTemperature && !hasTemperature && !loading ? 'None of these readings has one.' : undefined}
          value={choice.withTemperature}
          onChange={(withTemperature) => choose({ withTemperature })}
        />
      </Card>
      {picking && (
        <GaugePicker
          gauges={candidates}
          zones={zones}
          chosen={gaugeIds}
          onPick={pick}
          onClose={() => setPicking(false)}
        />
      )}
    </Screen>
  );
}
