import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { MAX_SITES_PER_MOVE } from '../../../domain/schemas/organisations.js';
import { SwitchField } from '../../components/Form/index.js';
import { Button, Card, EmptyState, List, Screen, Text } from '../../components/ui/index.js';
import { useDialog, useToast } from '../../hooks/Modal/useFeedback.js';
import { useOrganisation } from '../../hooks/Organisation/useOrganisations.js';
import { useSites } from '../../hooks/Site/useSites.js';
import { SPACE } from '../../styles/theme.js';
import { plural } from '../../utils/format.js';

const SEARCH = { label: 'Search sites', textOf: (site) => `${site.name} ${site.address ?? ''}` };

export function MoveSitesScreen({ navigation, route }) {
  const { organisation, isAdmin, moveIn } = useOrganisation(route.params.organisationId);
  const { confirm } = useDialog();
  const toast = useToast();
  const [pickedIds, setPickedIds] = useState(new Set());
  const sites = useSites()
    .filter(({ mayOwn, organisationId }) => mayOwn && !organisationId)
    .map(({ id, name, address }) => ({ id, name, address, picked: pickedIds.has(id) }));
  const idsWhere = (test) => sites.filter(test).map(({ id }) => id);
  const picked = idsWhere((site) => site.picked);
  const allPicked = picked.length === sites.length;
  const name = organisation?.name ?? 'the organisation';
  const count = plural(picked.length, 'site');

  async function move() {
    const message = `All its staff get them, and its admins become their owners. ${
      isAdmin
        ? 'You can take a site out again.'
        : 'You stay on them as an engineer, and only an admin can take one out.'
    }`;
    if (!(await confirm({ title: `Move ${count} to ${name}?`, message, confirmTitle: 'Move' }))) return;
    for (let start = 0; start < picked.length; start += MAX_SITES_PER_MOVE) {
      await moveIn(picked.slice(start, start + MAX_SITES_PER_MOVE));
    }
    toast(`${count} moved`);
    navigation.popTo('Organisation', route.params);
  }

  const renderSite = (site) => (
    <Card style={styles.row}>
      <SwitchField
        label={site.name}
        hint={site.address}
        value={site.picked}
        onChange={(on) => setPickedIds(new Set(idsWhere((other) => (other.id === site.id ? on : other.picked))))}
      />
    </Card>
  );
  const header = sites.length > 0 && (
    <>
      <Text>
        Choose the sites that should belong to {name}. Their readings, links and invited people stay as they are.
      </Text>
      <Button
        variant="secondary"
        title={allPicked ? 'Choose none' : `Choose all ${sites.length}`}
        onPress={() => setPickedIds(new Set(idsWhere(() => !allPicked)))}
      />
    </>
  );
  const footer = sites.length > 0 && (
    <Button title={picked.length > 0 ? `Move ${count}` : 'Move'} disabled={picked.length === 0} onPress={move} />
  );
  const none = (
    <EmptyState
      icon="business-outline"
      title="You have no sites of your own"
      message={`When you make a new site, you can give it to ${name}.`}
    />
  );
  return (
    <Screen scroll={false} footer={footer}>
      <List items={sites} renderItem={renderSite} search={SEARCH} header={header} empty={none} />
    </Screen>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: SPACE.xs } });
