import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useActor } from '../../hooks/Sharing/useActor.js';
import { useDialog } from '../../hooks/Modal/useFeedback.js';
import { useTeam } from '../../hooks/Sharing/useTeam.js';
import { goHome } from '../../navigation/goHome.js';
import { formatDate } from '../../utils/format.js';
import { Banner, Button, Card, Chip, ListItem } from '../ui/index.js';
import { InviteSheet } from './InviteSheet.js';
import { MemberSheet } from './MemberSheet.js';

export function TeamCard({ site }) {
  const navigation = useNavigation();
  const { confirm } = useDialog();
  const { userId, mayOwn } = useActor(site.id);
  const team = useTeam(site);
  const [inviting, setInviting] = useState(false);
  const [openedId, setOpenedId] = useState(null);
  const opened = team.members.find(({ id }) => id === openedId);

  async function leave() {
    const message = 'It leaves this device, and you need a new invitation to come back. Your readings stay on it.';
    if (!(await confirm({ title: `Leave ${site.name}?`, message, confirmTitle: 'Leave', destructive: true }))) return;
    await team.remove(userId);
    goHome(navigation);
  }

  async function withdraw(invite) {
    const question = { title: 'Withdraw this invitation?', message: 'Its link stops working.', destructive: true };
    if (await confirm({ ...question, confirmTitle: 'Withdraw' })) await team.withdraw(invite);
  }

  return (
    <Card title="People">
      {mayOwn && team.members.some(({ paused }) => paused) && (
        <Banner
          tone="warning"
          message="The server was restored from a backup. Confirm those who should still be here."
        />
      )}
      {team.members.map((member) => (
        <ListItem
          key={member.id}
          icon="person-circle-outline"
          title={member.userId === userId ? `${member.displayName} (you)` : member.displayName}
          subtitle={member.email}
          right={
            member.paused ? (
              <Chip tone="warning" label="paused" />
            ) : (
              member.role === 'owner' && <Chip tone="accent" label="owner" />
            )
          }
          onPress={mayOwn && member.userId !== userId ? () => setOpenedId(member.id) : undefined}
        />
      ))}
      {team.invites.map((invite) => (
        <ListItem
          key={invite.id}
          icon="mail-outline"
          title={invite.email ?? 'Invitation link'}
          subtitle={`Invited, until ${formatDate(invite.expiresAt)}`}
          right={
            <Button
              variant="dangerText"
              title="Withdraw"
              label={`Withdraw the invitation ${invite.email ? `of ${invite.email}` : 'link'}`}
              onPress={() => withdraw(invite)}
            />
          }
        />
      ))}
      {mayOwn ? (
        <Button variant="secondary" icon="person-add-outline" title="Invite member" onPress={() => setInviting(true)} />
      ) : (
        <Button variant="dangerText" title="Leave this site" onPress={leave} />
      )}
      {inviting && <InviteSheet onInvite={team.invite} onClose={() => setInviting(false)} />}
      {opened && <MemberSheet member={opened} team={team} onClose={() => setOpenedId(null)} />}
    </Card>
  );
}
