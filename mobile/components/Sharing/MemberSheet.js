import { OUTSIDER_ROLES } from '../../../domain/roles.js';
import { useDialog } from '../../hooks/Modal/useFeedback.js';
import { Sheet } from '../Modal/Sheet.js';
import { ListItem, Text } from '../ui/index.js';
import { RoleChoice } from './People.js';

/** What an owner can do about one member. */
export function MemberSheet({
  member: { userId, displayName, email, role, paused },
  team,
  mayInherit,
  onRemove,
  onClose,
}) {
  const { confirm } = useDialog();

  const doing = (action, question) => async () => {
    if (question && !(await confirm({ ...question, destructive: true }))) return;
    await action(userId);
    onClose();
  };
  const handOver = doing(team.handOver, {
    title: `Make ${displayName} the owner?`,
    message: 'They take over the gauges, people and links. You stay as a member, and only they can hand it back.',
    confirmTitle: 'Hand over',
  });
  const remove = doing(onRemove, {
    title: `Remove ${displayName}?`,
    message: 'They lose access and stop getting its alerts at once. Their readings stay on the site.',
    confirmTitle: 'Remove',
  });

  return (
    <Sheet title={displayName} onClose={onClose}>
      <Text variant="caption">{email}</Text>
      {paused ? (
        <ListItem icon="checkmark-circle-outline" title="Confirm their access" onPress={doing(team.confirm)} />
      ) : (
        <>
          <RoleChoice
            roles={OUTSIDER_ROLES}
            value={role}
            onChange={(next) => team.setRole(userId, next).then(onClose)}
          />
          {mayInherit && <ListItem icon="key-outline" title="Hand the site over" onPress={handOver} />}
        </>
      )}
      <ListItem icon="person-remove-outline" tone="danger" title="Remove from the site" onPress={remove} />
    </Sheet>
  );
}
