import { useState } from 'react';
import { SwitchField } from '../../components/Form/index.js';
import { Banner, Button, Card, ListItem, Row, Screen, Text } from '../../components/ui/index.js';
import { useAccount } from '../../hooks/Account/useAccount.js';
import { useDialog } from '../../hooks/Modal/useFeedback.js';
import { useSession } from '../../hooks/Account/useSession.js';
import { useOrganisations } from '../../hooks/Organisation/useOrganisations.js';
import { useSites } from '../../hooks/Site/useSites.js';
import { plural } from '../../utils/format.js';

export function DeleteAccountScreen({ navigation }) {
  const { user, unsentCount } = useSession();
  const { deleteAccount } = useAccount();
  const { confirm } = useDialog();
  const ownSites = useSites().filter(({ mayOwn, organisationId }) => mayOwn && !organisationId);
  const { organisations } = useOrganisations();
  const [withReadings, setWithReadings] = useState(false);

  async function askAndDelete() {
    const elsewhere = withReadings
      ? 'are deleted too, though not what others added to them'
      : 'stay there, with no author';
    const confirmed = await confirm({
      title: `Delete ${user.email}?`,
      message: `Your own sites go with it. Your readings on other people’s sites ${elsewhere}. This cannot be undone.`,
      confirmTitle: 'Delete for good',
      destructive: true,
    });
    if (!confirmed) return;
    await deleteAccount({ withReadings });
  }

  return (
    <Screen footer={<Button variant="danger" icon="trash-outline" title="Delete my account" onPress={askAndDelete} />}>
      {unsentCount > 0 && (
        <Banner tone="warning" message={`${plural(unsentCount, 'change')} on this device, not synced, will be lost.`} />
      )}
      <Card title="Your account">
        <Text>
          You are signed out everywhere and your links stop working, at once. Nothing that identifies you is kept, in
          the edit history either. Only a report that you issued on a site that stays keeps your name.
        </Text>
      </Card>
      {organisations.length > 0 && (
        <Card title="Your organisations">
          <Text>
            You leave them, and their sites stay. If you are the only admin of one, first make a colleague an admin, or
            close it.
          </Text>
          {organisations.map(({ id, name }) => (
            <ListItem
              key={id}
              icon="briefcase-outline"
              title={name}
              onPress={() => navigation.navigate('Organisation', { organisationId: id })}
            />
          ))}
        </Card>
      )}
      <Card title="Other people’s sites">
        <Text>
          Readings that you took on another owner’s or an organisation’s site are that site’s record. They stay, with no
          author.
        </Text>
        <SwitchField
          label="Delete those readings too"
          hint="With your own photos and replies. Other people’s stay, and the site’s activity says that readings were erased."
          value={withReadings}
          onChange={setWithReadings}
        />
      </Card>
      <Card title="Your own sites">
        <Text>
          Their members lose them at once, and they are erased with all their readings and photos within 30 days. To
          keep one, first export it or hand it over to a member.
        </Text>
        {ownSites.map((site) => (
          <Row key={site.id} label={site.name} value={plural(site.gaugeCount, 'gauge')} />
        ))}
      </Card>
    </Screen>
  );
}
