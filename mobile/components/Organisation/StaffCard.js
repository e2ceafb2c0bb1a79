import { useState } from 'react';
import { distinct } from '../../../domain/collections.js';
import { STAFF_ROLES } from '../../../domain/roles.js';
import { useDialog, useToast } from '../../hooks/Modal/useFeedback.js';
import { useKnownSecrets } from '../../hooks/Sharing/useKnownSecrets.js';
import { plural } from '../../utils/format.js';
import { matcher } from '../../utils/search.js';
import { SelectField } from '../Form/index.js';
import { Sheet } from '../Modal/Sheet.js';
import { KnownSecretsSheet } from '../Sharing/KnownSecretsSheet.js';
import { Invitations, PausedBanner, PersonRow, RoleChoice } from '../Sharing/People.js';
import { Card, ListItem, SearchBox, Text } from '../ui/index.js';

const SEARCH_FROM = 12;

/** `practice` is that of `useOrganisation`. */
export function StaffCard({ practice }) {
  const { organisation, isAdmin, userId } = practice;
  const secrets = useKnownSecrets();
  const [typed, setTyped] = useState('');
  const [openedId, setOpenedId] = useState(null);
  const opened = isAdmin && organisation.members.find((person) => person.userId === openedId);
  const matches = matcher(typed.trim());
  const shown = organisation.members
    .filter(({ displayName, email }) => matches(`${displayName} ${email}`))
    .sort((a, b) => a.displayName.localeCompare(b.displayName));

  return (
    <Card title="Staff">
      {isAdmin && <PausedBanner people={organisation.members} />}
      {(organisation.members.length >= SEARCH_FROM || typed !== '') && (
        <SearchBox label="Search staff" value={typed} onChange={setTyped} />
      )}
      {shown.map((person) => (
        <PersonRow
          key={person.userId}
          person={person}
          isMe={person.userId === userId}
          onPress={isAdmin ? () => setOpenedId(person.userId) : undefined}
        />
      ))}
      {isAdmin && (
        <Invitations
          invites={practice.invites}
          title="Invite colleague"
          scope={`They get every site of ${organisation.name}, future ones too.`}
          roles={STAFF_ROLES}
          usualRole="engineer"
        />
      )}
      {opened ? (
        <ColleagueSheet person={opened} practice={practice} secrets={secrets} onClose={() => setOpenedId(null)} />
      ) : null}
      {secrets.known && <KnownSecretsSheet known={secrets.known} onClose={secrets.dismiss} />}
    </Card>
  );
}

function ColleagueSheet({ person, practice, secrets, onClose }) {
  const { organisation, sites } = practice;
  const { userId, displayName } = person;
  const { confirm } = useDialog();
  const toast = useToast();
  const [successorId, setSuccessorId] = useState(practice.userId);
  const staying = organisation.members.filter((other) => other.userId !== userId && !other.paused);
  const successor = staying.find((other) => other.userId === successorId);
  const assigned = sites.filter(({ assigneeId }) => assigneeId === userId).length;

  async function remove() {
    const message = [
      `They lose ${plural(sites.length, 'site')} and all alert mail at once.`,
      'Their readings stay, and work that they have not sent stays on their device.',
      assigned > 0 && successor && `${successor.displayName} takes over ${plural(assigned, 'assigned site')}.`,
    ];
    const question = { title: `Remove ${displayName}?`, message: message.filter(Boolean).join(' ') };
    if (!(await confirm({ ...question, confirmTitle: 'Remove', destructive: true }))) return;
    await secrets.removing(person, distinct(sites, 'id'), () => practice.remove(userId, successor?.userId));
    toast(`${displayName} was removed`);
    onClose();
  }

  return (
    <Sheet title={displayName} onClose={onClose}>
      <Text variant="caption">{person.email}</Text>
      {person.paused ? (
        <ListItem
          icon="checkmark-circle-outline"
          title="Confirm their access"
          onPress={() => practice.confirm(userId).then(onClose)}
        />
      ) : (
        <RoleChoice
          roles={STAFF_ROLES}
          value={person.role}
          onChange={(role) => practice.setRole(userId, role).then(onClose)}
        />
      )}
      {userId !== practice.userId && (
        <>
          {assigned > 0 && (
            <SelectField
              label={`If they leave, assign ${plural(assigned, 'site')} to`}
              options={staying.map((other) => ({ value: other.userId, label: other.displayName }))}
              value={successorId}
              onChange={setSuccessorId}
            />
          )}
          <ListItem icon="person-remove-outline" tone="danger" title="Remove from the organisation" onPress={remove} />
        </>
      )}
    </Sheet>
  );
}
