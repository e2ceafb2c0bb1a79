import { useNavigation } from '@react-navigation/native';
import { useCallback, useDeferredValue, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { levelRank } from '../../../domain/levels.js';
import { useGaugeTable } from '../../hooks/Desk/useGaugeTable.js';
import { SPACE } from '../../styles/theme.js';
import { SitePlans } from '../Plan/SitePlans.js';
import { NoGauges } from '../Site/NoGauges.js';
import { SiteActions } from '../Site/SiteActions.js';
import { Button, Card, Screen } from '../ui/index.js';
import { GaugePanel } from './GaugePanel.js';
import { GaugeTable } from './GaugeTable.js';

const worstOf = (gauges) => [...gauges].sort((a, b) => levelRank(a.level) - levelRank(b.level))[0];

/** A site in a wide window: its plan and gauges, or else the `cards` of another part, beside the chosen gauge. */
export function SiteDesk({ site, header, cards, withPlan, withTable }) {
  const navigation = useNavigation();
  const { gauges, hasStops } = useGaugeTable(site.id);
  // The worst at the time of opening, so that the chart does not change under the reader's eyes.
  const [chosenId, setChosenId] = useState(() => worstOf(gauges)?.id);
  const chosen = gauges.find(({ id, pointId }) => chosenId && [id, pointId].includes(chosenId)) ?? gauges[0];
  const choose = useCallback(({ id }) => setChosenId(id), []);
  const shownId = useDeferredValue(chosen?.id);

  return (
    <Screen scroll={false}>
      <View style={styles.panes}>
        {cards ? (
          <ScrollView style={styles.list} contentContainerStyle={styles.pane}>
            {header}
            {cards}
          </ScrollView>
        ) : (
          <View style={[styles.list, styles.pane]}>
            {header}
            {withPlan && (
              <Card style={styles.plan}>
                <SitePlans compact site={site} selectedId={chosen?.id} onSelect={choose} />
              </Card>
            )}
            {withTable && (
              <GaugeTable gauges={gauges} chosenId={chosen?.id} onChoose={choose} empty={<NoGauges site={site} />} />
            )}
            <SiteActions site={site}>
              {hasStops && (
                <Button
                  grow
                  variant="secondary"
                  title="Type up a sheet"
                  onPress={() => navigation.navigate('PaperSheet', { siteId: site.id })}
                />
              )}
            </SiteActions>
          </View>
        )}
        <ScrollView style={styles.detail} contentContainerStyle={[styles.pane, styles.besideList]}>
          {shownId && <GaugePanel key={shownId} gaugeId={shownId} />}
        </ScrollView>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  list: { width: '54%', flexGrow: 0 },
  detail: { flex: 1 },
  pane: { gap: SPACE.md, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
  besideList: { paddingLeft: 2 },
  plan: { flex: 1.1, padding: 0, overflow: 'hidden' },
});
