import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePins, usePlans } from '../../hooks/Plan/usePlans.js';
import { Button, EmptyState, IconButton } from '../ui/index.js';
import { PinList } from './PinList.js';
import { PlanBar } from './PlanBar.js';
import { PlanView } from './PlanView.js';

const routeOf = ({ entity, id }) => (entity === 'point' ? ['Point', { pointId: id }] : ['Gauge', { gaugeId: id }]);

/**
 * A site's plans with their pins, filling the parent. It turns to the plan of the gauge or point `selectedId`. A pin
 * opens its screen, unless there is an `onSelect(pin)`. `marks` maps a pin's id to a badge, `{icon, name}`.
 */
export function SitePlans({ site, selectedId, onSelect, marks, readOnly, compact }) {
  const navigation = useNavigation();
  const [plans, pins] = [usePlans(site.id), usePins(site.id)];
  const selected = pins.find((pin) => [pin, ...pin.gauges].some(({ id }) => id === selectedId));
  const [listed, setListed] = useState(false);
  const [chosen, setChosen] = useState({ selectedId, planId: selected?.planId });
  if (chosen.selectedId !== selectedId) setChosen({ selectedId, planId: selected?.planId ?? chosen.planId });

  const mayManage = site.mayManage && !readOnly;
  const plan = plans.find(({ id }) => id === chosen.planId) ?? plans[0];
  const open = (screen, params) => () => navigation.navigate(screen, { siteId: site.id, ...params });
  if (!plan) {
    return (
      <EmptyState
        icon={!compact && 'map-outline'}
        title="No plans yet"
        message={
          mayManage
            ? 'Pin the gauges on a photo of a façade, a drawing or a page of a PDF, so that anyone can find them.'
            : 'They appear here when the owner or an engineer adds them.'
        }
        action={mayManage && { icon: 'add', title: 'Add a plan', onPress: open('PlanForm') }}
      />
    );
  }

  const shown = {
    pins: pins.filter(({ planId }) => planId === plan.id),
    marks,
    onSelect: onSelect ?? ((pin) => navigation.navigate(...routeOf(pin))),
  };
  return (
    <View style={styles.fill}>
      <PlanBar {...{ plans, plan, pins, mayManage }} onChoose={(planId) => setChosen({ selectedId, planId })}>
        {mayManage && (
          <Button
            variant="text"
            icon="location-outline"
            title="Place pins"
            onPress={open('PlanPins', { planId: plan.id })}
          />
        )}
        <IconButton
          icon={listed ? 'map-outline' : 'list'}
          label={listed ? 'Show the plan' : 'List the pins'}
          onPress={() => setListed(!listed)}
        />
        {compact && (
          <IconButton icon="expand-outline" label="Open the plan in full" onPress={open('Plans', { selectedId })} />
        )}
      </PlanBar>
      {listed ? <PinList {...shown} /> : <PlanView plan={plan} selectedId={selected?.id} {...shown} />}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
