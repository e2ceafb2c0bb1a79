import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { isDue, isReadByHand } from '../../../domain/stops.js';
import { ChoiceField } from '../../components/Form/index.js';
import { SitePlans } from '../../components/Plan/SitePlans.js';
import { Button, Card, Inline, List, Screen } from '../../components/ui/index.js';
import { STOP_MARKS, StopItem } from '../../components/Visit/StopItem.js';
import { usePlans } from '../../hooks/Plan/usePlans.js';
import { useSite } from '../../hooks/Site/useSites.js';
import { useOwnVisit, useVisitStops } from '../../hooks/Visit/useVisits.js';
import { useHeader } from '../../navigation/useHeader.js';
import { COLUMN, SPACE } from '../../styles/theme.js';
import { NoVisit } from './VisitScreen.js';

const VIEWS = [
  { value: 'list', label: 'List' },
  { value: 'plan', label: 'Plan' },
];

/** Every stop of the user's visit, as a list or on the plans, to jump to. */
export function VisitStopsScreen({ navigation, route }) {
  const { siteId } = route.params;
  const site = useSite(siteId);
  const { visit, part } = useOwnVisit(siteId);
  return part ? <Stops {...{ site, visit, part, navigation }} /> : <NoVisit siteId={siteId} />;
}

/** Gives a function that opens the gauge form. The visit then goes to the gauge that was added, if any was. */
function useAddGauge(navigation, siteId, stops) {
  const [known, setKnown] = useState(null);
  const addedId = known && stops.find(({ id }) => !known.has(id))?.id;
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused && addedId) navigation.popTo('Visit', { siteId, stopId: addedId });
  }, [navigation, siteId, isFocused, addedId]);
  return () => {
    setKnown(new Set(stops.map(({ id }) => id)));
    navigation.navigate('GaugeForm', { siteId, back: true });
  };
}

function Stops({ site, visit, part, navigation }) {
  const siteId = site.id;
  const { stops: all } = useVisitStops(visit);
  const stops = useMemo(() => all.filter(isReadByHand), [all]);
  const marks = useMemo(() => new Map(stops.map(({ id, state }) => [id, STOP_MARKS[state]])), [stops]);
  const hasPlans = usePlans(siteId).length > 0;
  const [view, setView] = useState('list');
  const addGauge = useAddGauge(navigation, siteId, stops);
  useHeader(`${stops.filter(isDue).length} of ${stops.length} to read`);

  // A plan also shows the gauges that report by themselves.
  const jumpTo = ({ id }) =>
    marks.has(id)
      ? navigation.popTo('Visit', { siteId, stopId: id })
      : navigation.navigate('Plans', { siteId, selectedId: id });
  const footer = (
    <Inline gap="md">
      {site.mayManage && <Button grow variant="secondary" icon="add" title="Add gauge" onPress={addGauge} />}
      <Button grow title="Review and finish" onPress={() => navigation.replace('VisitSummary', { visitId: part.id })} />
    </Inline>
  );
  const rearrange = site.mayManage && (
    <Button
      variant="text"
      icon="swap-vertical"
      title="Change the walking order"
      onPress={() => navigation.navigate('WalkingOrder', { siteId })}
    />
  );
  return (
    <Screen scroll={false} footer={footer}>
      {hasPlans && (
        <View style={styles.views}>
          <ChoiceField bare label="Show" options={VIEWS} value={view} onChange={setView} />
        </View>
      )}
      {hasPlans && view === 'plan' ? (
        <SitePlans readOnly site={site} marks={marks} onSelect={jumpTo} />
      ) : (
        <List
          items={stops}
          renderItem={(stop) => (
            <Card style={styles.row}>
              <StopItem stop={stop} onPress={() => jumpTo(stop)} />
            </Card>
          )}
          search={{ label: 'Search stops', textOf: ({ label, zone }) => `${label} ${zone ?? ''}` }}
          header={rearrange}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  views: { ...COLUMN, paddingHorizontal: SPACE.lg, paddingTop: SPACE.md, paddingBottom: SPACE.sm },
  row: { paddingVertical: SPACE.xs },
});
