import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useMemo } from 'react';
import { gaugeChart } from '../../../domain/chart/charts.js';
import { useRules } from '../../hooks/Alerts/useRules.js';
import { useAnalysis } from '../../hooks/Analysis/useAnalysis.js';
import { useChartPeriod, useChartSettings } from '../../hooks/Chart/useChartSettings.js';
import { useSeries } from '../../hooks/Chart/useSeries.js';
import { useUnits } from '../../hooks/Settings/useUnits.js';
import { RANGES } from '../../utils/chartSettings.js';
import { ChoiceField } from '../Form/index.js';
import { Banner, Card, IconButton, Loading, Text } from '../ui/index.js';
import { Chart } from './Chart.js';

const NO_BUCKETS = [];

export function GaugeChart({ gauge }) {
  const navigation = useNavigation();
  const { unit } = useUnits();
  const [settings, setSettings] = useChartSettings(gauge.id);
  const { period, zoom, setZoom } = useChartPeriod(settings);
  const series = useSeries(gauge.id, period);
  // Until its readings are loaded a gauge has only its latest, which would flash as a chart of one dot.
  const buckets = useDeferredValue(series.loading ? NO_BUCKETS : series.buckets);
  const { analysis } = useAnalysis(gauge);
  const rules = useRules(gauge);

  const chart = useMemo(() => {
    const yRange = settings.yAxis === 'fixed' ? [settings.min, settings.max] : undefined;
    return gaugeChart(gauge, { buckets, unit, series: settings, analysis, rules, period, yRange });
  }, [gauge, buckets, settings, unit, analysis, rules, period]);

  const openSettings = (range) => navigation.navigate('ChartSettings', { gaugeId: gauge.id, range });
  function chooseRange(range) {
    setZoom(null);
    return range === 'dates' ? openSettings(range) : setSettings({ ...settings, range });
  }
  const isEmpty = buckets.length === 0;
  return (
    <Card
      title="Trend"
      action={<IconButton icon="options-outline" label="Chart settings" onPress={() => openSettings()} />}
    >
      {isEmpty && series.error ? (
        <Banner tone="warning" title="The chart could not be loaded" message={series.error.message} />
      ) : isEmpty && buckets !== series.buckets ? (
        <Loading />
      ) : (
        <Chart
          label={`Chart of ${gauge.label}`}
          heading={`${gauge.label}: ${chart.title.toLowerCase()}`}
          siteId={gauge.siteId}
          chart={chart}
          zoom={zoom}
          onZoom={setZoom}
        />
      )}
      {!isEmpty && series.error ? (
        <Text variant="caption">Showing what this device holds. {series.error.message}</Text>
      ) : null}
      <ChoiceField bare label="Date range" options={RANGES} value={settings.range} onChange={chooseRange} />
    </Card>
  );
}
