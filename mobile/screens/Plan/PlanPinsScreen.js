import { SelectField } from '../../components/Form/index.js';
import { PlanBar } from '../../components/Plan/PlanBar.js';
import { PlanView } from '../../components/Plan/PlanView.js';
import { SitePlans } from '../../components/Plan/SitePlans.js';
import { SiteGate } from '../../components/Sync/Gates.js';
import { Button, Inline, Screen } from '../../components/ui/index.js';
import { useDialog } from '../../hooks/Modal/useFeedback.js';
import { NEW_GAUGE, usePinPlacing } from '../../hooks/Plan/usePinPlacing.js';
import { usePins, usePlans } from '../../hooks/Plan/usePlans.js';

export function PlanPinsScreen({ navigation, route }) {
  const { siteId, ...params } = route.params;
  return <SiteGate siteId={siteId}>{(site) => <PlanPins site={site} navigation={navigation} {...params} />}</SiteGate>;
}

function PlanPins({ site, planId, selectedId, navigation }) {
  const { notify } = useDialog();
  const [plans, pins] = [usePlans(site.id), usePins(site.id)];
  const { inHand, choose, put, undo } = usePinPlacing(pins, selectedId);
  const planWith = (wanted) => plans.find(({ id }) => id === wanted);
  const plan = planWith(planId) ?? plans[0];
  if (!plan || !site.mayManage) {
    return (
      <Screen scroll={false}>
        <SitePlans site={site} />
      </Screen>
    );
  }

  function touch(spot) {
    const pin = { planId: plan.id, ...spot };
    if (inHand) put(pin).catch(({ message }) => notify({ title: 'The pin was not saved', message }));
    else navigation.navigate('GaugeForm', { siteId: site.id, ...pin, back: true });
  }

  const options = [
    { value: NEW_GAUGE, label: 'A new gauge' },
    ...pins.map((pin) => ({ value: pin.id, label: pin.label, note: planWith(pin.planId)?.name ?? 'On no plan yet' })),
  ];
  const left = pins.filter((pin) => !pin.planId).length;
  const footer = (
    <>
      <SelectField
        label={`Touch the plan to ${inHand?.planId ? 'move' : 'place'}`}
        options={options}
        value={inHand?.id ?? NEW_GAUGE}
        onChange={choose}
        hint={left > 0 ? `${left} of ${pins.length} still to place.` : pins.length > 0 && 'Tap a pin to move it.'}
      />
      <Inline gap="md">
        {inHand?.planId && <Button grow variant="secondary" title="Remove pin" onPress={() => put(null)} />}
        <Button grow title="Done" onPress={() => navigation.goBack()} />
      </Inline>
    </>
  );
  return (
    <Screen scroll={false} footer={footer}>
      <PlanBar mayManage {...{ plans, plan, pins }} onChoose={(id) => navigation.setParams({ planId: id })}>
        {undo && <Button variant="text" icon="arrow-undo" title="Undo" onPress={undo} />}
      </PlanBar>
      <PlanView
        plan={plan}
        pins={pins.filter((pin) => pin.planId === plan.id)}
        selectedId={inHand?.id}
        onSelect={({ id }) => choose(id)}
        onTouch={touch}
      />
    </Screen>
  );
}
