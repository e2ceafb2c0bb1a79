import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { isDerived, isStud } from '../../../domain/points.js';
import { useSite } from '../../hooks/Site/useSites.js';
import { ThresholdsLink } from '../Alerts/ThresholdsLink.js';
import { HistoryActions } from '../Analysis/HistoryActions.js';
import { VerdictCard } from '../Analysis/VerdictCard.js';
import { GaugeChart } from '../Chart/GaugeChart.js';
import { PhotoTimelineLink } from '../Photo/PhotoTimelineLink.js';
import { WhereaboutsCard } from '../Plan/WhereaboutsCard.js';
import { SensorCard } from '../Sensor/SensorCard.js';
import { Card, ListItem } from '../ui/index.js';
import { RecentReadings } from './RecentReadings.js';

/** Everything on a gauge's screen below its latest value. */
export const GaugeDetails = memo(function GaugeDetails({ gauge }) {
  const navigation = useNavigation();
  const site = useSite(gauge.siteId);
  return (
    <>
      {gauge.latest && <GaugeChart gauge={gauge} />}
      <ThresholdsLink gauge={gauge} />
      {!isStud(gauge) && <VerdictCard gauge={gauge} />}
      {!isDerived(gauge) && <SensorCard gauge={gauge} />}
      <PhotoTimelineLink gauge={gauge} />
      <RecentReadings gauge={gauge} />
      {!gauge.pointId && <WhereaboutsCard of={gauge} />}
      {site && (
        <Card title="Tools">
          <ExportAction site={site} gauge={gauge} />
          {!isDerived(gauge) && <HistoryActions gauge={gauge} />}
          {site.mayManage && !gauge.pointId && (
            <ListItem
              icon="copy-outline"
              title="Add more gauges like this"
              subtitle="With its settings and thresholds"
              onPress={() => navigation.navigate('GaugeCopies', { gaugeId: gauge.id })}
            />
          )}
        </Card>
      )}
    </>
  );
});

export function ExportAction({ site, gauge }) {
  const navigation = useNavigation();
  return (
    <ListItem
      icon="share-outline"
      title="Export"
      subtitle="Excel, CSV, or ZIP with photos"
      onPress={() => navigation.navigate('Export', { siteId: site.id, ...(gauge && { gaugeId: gauge.id }) })}
    />
  );
}
