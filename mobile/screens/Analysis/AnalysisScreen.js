import { useMemo } from 'react';
import { hasVerdict } from '../../../domain/analysis/limits.js';
import { continuousValue } from '../../../domain/movement.js';
import { TemperaturePlot } from '../../components/Analysis/TemperaturePlot.js';
import { VerdictSummary } from '../../components/Analysis/VerdictSummary.js';
import { TimeChart } from '../../components/Chart/TimeChart.js';
import { GaugeGate } from '../../components/Gauge/GaugeGate.js';
import { Card, EmptyState, Screen, Text } from '../../components/ui/index.js';
import { useAnalysis } from '../../hooks/Analysis/useAnalysis.js';
import { useUnits } from '../../hooks/Settings/useUnits.js';
import { fittedLines, pointsOf } from '../../utils/analysisLines.js';

export function AnalysisScreen({ route }) {
  return <GaugeGate gaugeId={route.params.gaugeId}>{(gauge) => <Analysis gauge={gauge} />}</GaugeGate>;
}

function Analysis({ gauge }) {
  const { analysis, error } = useAnalysis(gauge);
  if (!hasVerdict(gauge)) return <EmptyState title="No verdict" message="A hygrometer does not measure movement." />;
  const zero = gauge.baseline ? continuousValue(gauge, gauge.baseline) : 0;
  return (
    <Screen wide readOnly>
      <Text variant="heading">{gauge.label}</Text>
      <VerdictSummary detailed gauge={gauge} analysis={analysis} error={error} />
      {analysis?.points.length > 0 && (
        <>
          <OverTime gauge={gauge} analysis={analysis} zero={zero} />
          <AgainstTemperature gauge={gauge} analysis={analysis} zero={zero} />
        </>
      )}
    </Screen>
  );
}

function OverTime({ gauge, analysis, zero }) {
  const { unit } = useUnits();
  const lines = useMemo(() => {
    const style = { unit: unit(gauge.unit), change: true };
    const shiftAt = () => zero;
    const measured = { key: 'value', label: 'Measured', color: 'rawSeries', dots: false, ...style };
    return [
      ...fittedLines(analysis, analysis.points, { shiftAt, ...style }),
      { ...measured, points: pointsOf(analysis.points, 'value', shiftAt) },
    ];
  }, [analysis, gauge.unit, unit, zero]);
  return (
    <Card title="Movement over time">
      <TimeChart label={`Movement of ${gauge.label}`} lines={lines} />
      <Text variant="caption">
        Daily means, from the baseline.
        {lines.length > 2 &&
          ' The fitted correction takes out what the seasons do to this gauge. What is left is drift.'}
      </Text>
    </Card>
  );
}

function AgainstTemperature({ gauge, analysis, zero }) {
  const { unit } = useUnits();
  const points = analysis.points
    .filter(({ tempC }) => tempC !== null)
    .map(({ tempC, value }) => ({ tempC, movement: value - zero }));
  return (
    <Card title="Movement against temperature">
      {points.length > 1 && (
        <TemperaturePlot
          label={`Movement of ${gauge.label} against temperature`}
          points={points}
          unit={unit(gauge.unit)}
          degrees={unit('C')}
        />
      )}
      <Text variant="caption">
        {points.length > 1
          ? 'Dots along one slope follow the temperature. Later dots that lie above or below the earlier ones are drift.'
          : 'Too few readings have a temperature. Note it with each reading to see how this gauge follows it.'}
      </Text>
    </Card>
  );
}
