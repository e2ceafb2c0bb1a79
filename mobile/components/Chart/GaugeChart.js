import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useMemo, useState } from 'react';
import { useChartSettings } from '../../hooks/Chart/useChartSettings.js';
import { useFittedLines } from '../../hooks/Chart/useFittedLines.js';
import { useRecords } from '../../hooks/Sync/useRecords.js';
import { useSeries } from '../../hooks/Chart/useSeries.js';
import { useUnits } from '../../hooks/Settings/useUnits.js';
import { gaugeLines, limitLines } from '../../utils/chartLines.js';
import { periodOf, RANGES } from '../../utils/chartSettings.js';
import { ChoiceField } from '../Form/index.js';
import { Banner, Card, EmptyState, IconButton, Loading, Text } from '../ui/index.js';
import { TimeChart } from './TimeChart.js';

const NO_BUCKETS = [];

export function GaugeChart({ gauge }) {
  const navigation = useNavigation();
  const { unit } = useUnits();
  const [settings, setSettings] = useChartSettings(gauge.id);
  const [openedAt] = useState(Date.now);
  const series = useSeries(gauge.id, periodOf(settings, openedAt));
  // Until its readings are loaded a gauge has only its latest, which would flash as a chart of one dot.
  const buckets = useDeferredValue(series.loading ? NO_BUCKETS : series.buckets);
  const fitted = useFittedLines(gauge, buckets);
  const thresholds = useRecords('threshold', { gaugeId: gauge.id });

  const chart = useMemo(() => {
    const own = gaugeLines(gauge, buckets, settings, unit);
    const lines = [...own, ...fitted.filter(({ key }) => !settings.hiddenExtras.includes(key))];
    if (!settings.raw && !settings.compensated) return { lines };
    const yRange = settings.yAxis === 'fixed' ? [settings.min, settings.max] : undefined;
    return { lines, yRange, limits: limitLines(gauge, thresholds, unit(gauge.unit)) };
  }, [gauge, buckets, settings, unit, fitted, thresholds]);

  const openSettings = () => navigation.navigate('ChartSettings', { gaugeId: gauge.id });
  const chooseRange = (range) =>
    range === 'dates'
      ? navigation.navigate('ChartSettings', { gaugeId: gauge.id, range })
      : setSettings({ ...settings, range });
  return (
    <Card title="Trend" action={<IconButton icon="options-outline" label="Chart settings" onPress={openSettings} />}>
      {buckets.length > 0 ? (
        <TimeChart label={`Chart of ${gauge.label}`} {...chart} />
      ) : (
        <NoChart {...series} loading={series.loading || buckets !== series.buckets} />
      )}
      {buckets.length > 0 && series.error ? (
        <Text variant="caption">Showing what this device holds. {series.error.message}</Text>
      ) : null}
      <ChoiceField bare label="Date range" options={RANGES} value={settings.range} onChange={chooseRange} />
    </Card>
  );
}

function NoChart({ loading, error }) {
  if (error) return <Banner tone="warning" title="The chart could not be loaded" message={error.message} />;
  return loading ? <Loading /> : <EmptyState title="No readings in this period" message="Choose a longer one below." />;
}
