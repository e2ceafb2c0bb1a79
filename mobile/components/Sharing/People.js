import { useState } from 'react';
import { useDialog } from '../../hooks/Modal/useFeedback.js';
import { formatDate } from '../../utils/format.js';
import { roleOptions, whatRoleGrants } from '../../utils/roleWords.js';
import { ChoiceField } from '../Form/index.js';
import { Banner, Button, Chip, ListItem } from '../ui/index.js';
import { InviteSheet } from './InviteSheet.js';

// The parts that a site's people and an organisation's staff have in common.

export function PersonRow({ person: { displayName, email, role, paused, undeliverable }, isMe, onPress }) {
  return (
    <ListItem
      icon="person-circle-outline"
      title={isMe ? `${displayName} (you)` : displayName}
      subtitle={undeliverable ? `${email} (undeliverable)` : email}
      right={paused ? <Chip tone="warning" label="paused" /> : role !== 'member' && <Chip tone="accent" label={role} />}
      onPress={onPress}
    />
  );
}

export function PausedBanner({ people }) {
  if (!people.some(({ paused }) => paused)) return null;
  return (
    <Banner tone="warning" message="The server was restored from a backup. Confirm those who should still be here." />
  );
}

/** A role is changed by a button of its own, so that a stray tap makes nobody an admin. */
export function RoleChoice({ roles, value, onChange }) {
  const [chosen, setChosen] = useState(value);
  return (
    <>
      <ChoiceField
        label="Role"
        options={roleOptions(roles)}
        hint={whatRoleGrants(chosen)}
        value={chosen}
        onChange={setChosen}
      />
      {chosen !== value && <Button title="Change role" onPress={() => onChange(chosen)} />}
    </>
  );
}

/** The open invitations of `useInvites`, and the button that makes one. Other props go to `InviteSheet`. */
export function Invitations({ invites, ...sheet }) {
  const { confirm } = useDialog();
  const [inviting, setInviting] = useState(false);

  async function withdraw(invite) {
    const question = { title: 'Withdraw this invitation?', message: 'Its link stops working.', destructive: true };
    if (await confirm({ ...question, confirmTitle: 'Withdraw' })) await invites.withdraw(invite);
  }

  return (
    <>
      {invites.open.map((invite) => (
        <ListItem
          key={invite.id}
          icon="mail-outline"
          title={invite.email ?? 'Invitation link'}
          subtitle={
            invite.undeliverable
              ? 'Undeliverable: check the address'
              : `Invited as ${invite.role ?? 'member'}, until ${formatDate(invite.expiresAt)}`
          }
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
      <Button variant="secondary" icon="person-add-outline" title={sheet.title} onPress={() => setInviting(true)} />
      {inviting && <InviteSheet {...sheet} onInvite={invites.invite} onClose={() => setInviting(false)} />}
    </>
  );
}
