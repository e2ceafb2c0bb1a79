import { useMemo } from 'react';
import { hasVerdict } from '../../../domain/analysis/limits.js';
import { gaugeChart, temperatureChart } from '../../../domain/chart/charts.js';
import { VerdictSummary } from '../../components/Analysis/VerdictSummary.js';
import { Chart } from '../../components/Chart/Chart.js';
import { GaugeGate } from '../../components/Sync/Gates.js';
import { Card, EmptyState, Screen, Text } from '../../components/ui/index.js';
import { useAnalysis } from '../../hooks/Analysis/useAnalysis.js';
import { useSeries } from '../../hooks/Chart/useSeries.js';
import { useUnits } from '../../hooks/Settings/useUnits.js';

const EXPLANATIONS = {
  corrected: 'With the seasons taken out, what is left is lasting movement, or a year unlike the others.',
  expected: 'The band is where the next readings should fall if nothing changes.',
};

export function AnalysisScreen({ route }) {
  return <GaugeGate gaugeId={route.params.gaugeId}>{(gauge) => <Analysis gauge={gauge} />}</GaugeGate>;
}

function Analysis({ gauge }) {
  const { analysis, error } = useAnalysis(gauge);
  if (!hasVerdict(gauge)) return <EmptyState title="No verdict" message="A hygrometer does not measure movement." />;
  return (
    <Screen wide readOnly>
      <Text variant="heading">{gauge.label}</Text>
      <VerdictSummary detailed gauge={gauge} analysis={analysis} error={error} />
      {analysis?.points.length > 0 && (
        <>
          <OverTime gauge={gauge} analysis={analysis} />
          <AgainstTemperature gauge={gauge} analysis={analysis} />
        </>
      )}
    </Screen>
  );
}

function OverTime({ gauge, analysis }) {
  const { unit } = useUnits();
  const { buckets, loading } = useSeries(gauge.id);
  const chart = useMemo(() => gaugeChart(gauge, { buckets, unit, analysis }), [gauge, buckets, unit, analysis]);
  if (loading || buckets.length === 0) return null;
  const explanations = chart.lines.map(({ key }) => EXPLANATIONS[key]).filter(Boolean);
  return (
    <Card title="Movement over time">
      <Chart siteId={gauge.siteId} label={`Movement of ${gauge.label}`} chart={chart} />
      {explanations.length > 0 && <Text variant="caption">{explanations.join(' ')}</Text>}
    </Card>
  );
}

function AgainstTemperature({ gauge, analysis }) {
  const { unit } = useUnits();
  const chart = useMemo(() => temperatureChart(gauge, { analysis, unit }), [gauge, analysis, unit]);
  return (
    <Card title="Movement against temperature">
      {chart && <Chart siteId={gauge.siteId} label={`Movement of ${gauge.label} against temperature`} chart={chart} />}
      <Text variant="caption">
        {chart
          ? 'Dots along one slope follow the temperature, and a loop lags it. Later dots above or below the earlier ones are drift.'
          : 'Too few readings have a temperature. Note it with each reading to see how this gauge follows it.'}
      </Text>
    </Card>
  );
}
