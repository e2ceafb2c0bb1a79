import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { NameSheet } from '../../components/Organisation/NameSheet.js';
import { StaffCard } from '../../components/Organisation/StaffCard.js';
import {
  Banner,
  Button,
  Card,
  EmptyState,
  Inline,
  ListItem,
  Loading,
  Screen,
  Text,
} from '../../components/ui/index.js';
import { useDialog } from '../../hooks/Modal/useFeedback.js';
import { useOrganisation } from '../../hooks/Organisation/useOrganisations.js';
import { goHome } from '../../navigation/goHome.js';
import { useHeader } from '../../navigation/useHeader.js';
import { plural } from '../../utils/format.js';

export function OrganisationScreen({ navigation, route }) {
  const practice = useOrganisation(route.params.organisationId);
  const { organisation, error, sites } = practice;
  useHeader(organisation?.name ?? 'Organisation');
  if (practice.loading) return <Loading message="Loading the organisation" />;
  if (!organisation) {
    const action =
      error?.status === 404
        ? { title: 'Go to my sites', onPress: () => goHome(navigation) }
        : { title: 'Try again', onPress: practice.refresh };
    return (
      <Screen>
        <EmptyState
          icon="briefcase-outline"
          title="This organisation cannot be shown"
          message={error?.message}
          action={action}
        />
      </Screen>
    );
  }

  return (
    <Screen>
      {error && <Banner tone="warning" message="Shown as last seen. Changes need a connection." />}
      <StaffCard practice={practice} />
      <Card title="Sites">
        <Text>
          {sites.length > 0
            ? `It has ${plural(sites.length, 'site')}. They stay with it whoever leaves.`
            : 'It has no sites yet. All its staff will be on every site that it gets.'}
        </Text>
        {practice.mayAddSites && (
          <Button
            variant="secondary"
            icon="enter-outline"
            title="Move my sites in"
            onPress={() => navigation.navigate('MoveSites', route.params)}
          />
        )}
      </Card>
      {practice.isAdmin && <LetterheadCard practice={practice} />}
      <LeavingCard practice={practice} onGone={() => goHome(navigation)} />
    </Screen>
  );
}

function LetterheadCard({ practice }) {
  const { name, logo } = practice.organisation;
  const [renaming, setRenaming] = useState(false);
  return (
    <Card title="On links and reports">
      {logo ? (
        <Image
          source={{ uri: logo }}
          accessibilityLabel={`Logo of ${name}`}
          contentFit="contain"
          contentPosition="left"
          style={styles.logo}
        />
      ) : null}
      <Text variant="strong">{name}</Text>
      <Inline gap="md">
        <Button grow variant="secondary" title="Rename" onPress={() => setRenaming(true)} />
        <Button grow variant="secondary" title={logo ? 'Change logo' : 'Add a logo'} onPress={practice.chooseLogo} />
      </Inline>
      {logo ? <Button variant="dangerText" title="Remove logo" onPress={practice.removeLogo} /> : null}
      {renaming && <NameSheet title="Rename" name={name} onSave={practice.rename} onClose={() => setRenaming(false)} />}
    </Card>
  );
}

function LeavingCard({ practice, onGone }) {
  const { organisation, isAdmin, sites } = practice;
  const { confirm } = useDialog();
  const isLastAdmin = isAdmin && organisation.members.filter(({ role }) => role === 'admin').length === 1;

  const asking = (verb, message, action) => async () => {
    if (
      !(await confirm({
        title: `${verb} ${organisation.name}?`,
        message,
        confirmTitle: `${verb} it`,
        destructive: true,
      }))
    )
      return;
    await action();
    onGone();
  };
  const leave = asking(
    'Leave',
    'Its sites leave this device, and you need a new invitation to come back. Your readings stay on them.',
    () => practice.remove(practice.userId),
  );
  const close = asking(
    'Close',
    `You become the only owner of ${plural(sites.length, 'site')}, with all readings and links. The rest of the staff lose access. This cannot be undone.`,
    practice.close,
  );

  return (
    <Card>
      {isLastAdmin ? (
        <Text variant="caption">You are the only admin. To leave, first make a colleague an admin.</Text>
      ) : (
        <ListItem icon="exit-outline" tone="danger" title="Leave the organisation" chevron={false} onPress={leave} />
      )}
      {isAdmin && (
        <ListItem
          icon="close-circle-outline"
          tone="danger"
          title="Close the organisation"
          chevron={false}
          onPress={close}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ logo: { height: 64 } });
