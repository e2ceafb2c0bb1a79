import { CommonActions, useNavigation } from '@react-navigation/native';
import { mayDelete } from '../../../domain/permissions.js';
import { checkFields } from '../../../domain/schemas/records.js';
import { buzzSaved } from '../../utils/haptics.js';
import { blankToNull } from '../../utils/records.js';
import { useDraftForm } from '../Form/useDraftForm.js';
import { useDialog, useToast } from '../Modal/useFeedback.js';
import { useActor } from '../Sharing/useActor.js';
import { useSave } from '../Sync/useSave.js';
import { useVisitActions } from './useVisitActions.js';
import { useOwnVisit, useVisits } from './useVisits.js';

const DELETE = {
  title: 'Delete this visit?',
  message: 'Its readings stay. Its notes, and its record of what was skipped, cannot be restored.',
  confirmTitle: 'Delete',
  destructive: true,
};

const withoutScreens = (names) => (state) => {
  const routes = state.routes.filter(({ name }) => !names.includes(name));
  return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
};

/**
 * What the user can do with a visit from its summary. `form` holds the note of their own `part`, and submitting it
 * finishes that part if it `isOpen`. `carryOn` and `deleteVisit` are false where they do not apply.
 */
export function useVisitSummary(visit) {
  const { siteId, parts } = visit;
  const navigation = useNavigation();
  const toast = useToast();
  const { confirm } = useDialog();
  const actor = useActor(siteId);
  const { save, remove } = useSave();
  const { finish, join } = useVisitActions(siteId);
  const [latest] = useVisits(siteId);
  const { part: unfinished } = useOwnVisit(siteId);
  const isOpen = parts.includes(unfinished);
  const own = parts.filter(({ authorId }) => authorId === actor.userId);
  const part = isOpen ? unfinished : own[0];

  async function finishOwn(note) {
    // The same account may have started the visit on two phones.
    for (const other of own.filter((one) => one !== part && !one.endedAt)) await finish(other);
    const isKept = await finish(part, note);
    navigation.dispatch(withoutScreens(isKept ? ['Visit'] : ['Visit', 'VisitSummary']));
    return isKept ? 'Visit finished' : 'Nothing was read, so no visit is listed';
  }

  const form = useDraftForm(`visit:${(part ?? visit).id}:note`, {
    editing: true,
    initial: { note: part?.note ?? null },
    check: ({ note }) => checkFields('visit', { note: blankToNull(note) }, { current: part }),
    async onSubmit({ note }, { draft }) {
      if (!isOpen) await save('visit', { note }, part.id);
      toast(isOpen ? await finishOwn(note) : 'Note saved');
      buzzSaved();
      await draft.clear();
    },
  });

  async function carryOn() {
    await join(visit);
    navigation.replace('Visit', { siteId });
  }

  async function deleteVisit() {
    if (!(await confirm(DELETE))) return;
    for (const one of parts) await remove('visit', one);
    navigation.goBack();
  }

  return {
    form,
    part,
    isOpen,
    carryOn: !unfinished && visit === latest && carryOn,
    deleteVisit: !isOpen && parts.every((one) => mayDelete(actor, 'visit', one)) && deleteVisit,
  };
}
