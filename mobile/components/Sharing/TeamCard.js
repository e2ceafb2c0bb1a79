import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { OUTSIDER_ROLES } from '../../../domain/roles.js';
import { useDialog } from '../../hooks/Modal/useFeedback.js';
import { useActor } from '../../hooks/Sharing/useActor.js';
import { useKnownSecrets } from '../../hooks/Sharing/useKnownSecrets.js';
import { useTeam } from '../../hooks/Sharing/useTeam.js';
import { goHome } from '../../navigation/goHome.js';
import { Button, Card, Inline, Text } from '../ui/index.js';
import { KnownSecretsSheet } from './KnownSecretsSheet.js';
import { MemberSheet } from './MemberSheet.js';
import { Invitations, PausedBanner, PersonRow } from './People.js';

export function TeamCard({ site }) {
  const team = useTeam(site);
  const { userId } = useActor(site.id);
  return (
    <>
      {site.organisationId ? <SiteStaff site={site} team={team} userId={userId} /> : null}
      <InvitedPeople site={site} team={team} userId={userId} />
    </>
  );
}

/** The staff are the same on every site of an organisation, so they are folded away. */
function SiteStaff({ site: { name, organisationId, mayOwn }, team, userId }) {
  const navigation = useNavigation();
  const { confirm } = useDialog();
  const [unfolded, setUnfolded] = useState(false);
  const staff = team.members.filter((member) => member.staff);
  const action = staff.some((member) => member.userId === userId)
    ? { title: 'Open the staff list', onPress: () => navigation.navigate('Organisation', { organisationId }) }
    : { title: unfolded ? 'Hide the staff' : 'Show the staff', onPress: () => setUnfolded(!unfolded) };

  async function takeOut() {
    const message = 'It becomes your own site, and the rest of the staff lose access to it. Its record and links stay.';
    const question = { title: `Take ${name} out?`, message, confirmTitle: 'Take out', destructive: true };
    if (await confirm(question)) await team.takeOut();
  }

  return (
    <Card title={team.organisationName ?? 'Organisation'}>
      <Text tone="secondary">This site belongs to the organisation, and all its staff are on it.</Text>
      {unfolded && staff.map((member) => <PersonRow key={member.id} person={member} />)}
      <Inline gap="md">
        <Button grow variant="secondary" icon="people-outline" {...action} />
        {mayOwn && <Button grow variant="dangerText" title="Take the site out" onPress={takeOut} />}
      </Inline>
    </Card>
  );
}

function InvitedPeople({ site, team, userId }) {
  const navigation = useNavigation();
  const { confirm } = useDialog();
  const secrets = useKnownSecrets();
  const [openedId, setOpenedId] = useState(null);
  const people = team.members.filter(({ staff }) => !staff);
  const opened = people.find(({ id, role }) => id === openedId && role !== 'owner');
  if (!site.mayOwn && people.length === 0) return null;

  async function leave() {
    const message = 'It leaves this device, and you need a new invitation to come back. Your readings stay on it.';
    if (!(await confirm({ title: `Leave ${site.name}?`, message, confirmTitle: 'Leave', destructive: true }))) return;
    await team.remove(userId);
    goHome(navigation);
  }

  return (
    <Card title={site.organisationId ? 'People from outside' : 'People'}>
      {site.mayOwn && <PausedBanner people={people} />}
      {people.map((member) => (
        <PersonRow
          key={member.id}
          person={member}
          isMe={member.userId === userId}
          onPress={site.mayOwn && member.userId !== userId ? () => setOpenedId(member.id) : undefined}
        />
      ))}
      {site.mayOwn && (
        <Invitations
          invites={team.invites}
          title="Invite member"
          scope="They get this site only."
          roles={OUTSIDER_ROLES}
        />
      )}
      {!site.mayOwn && people.some((member) => member.userId === userId) && (
        <Button variant="dangerText" title="Leave this site" onPress={leave} />
      )}
      {opened && (
        <MemberSheet
          member={opened}
          team={team}
          mayInherit={!site.organisationId}
          onRemove={() => secrets.removing(opened, [site.id], () => team.remove(opened.userId))}
          onClose={() => setOpenedId(null)}
        />
      )}
      {secrets.known && <KnownSecretsSheet known={secrets.known} onClose={secrets.dismiss} />}
    </Card>
  );
}
