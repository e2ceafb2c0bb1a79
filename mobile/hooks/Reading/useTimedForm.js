import { toMs } from '../../../domain/time.js';
import { useClock } from '../Sync/useClock.js';

/** The stamp of when a form's figures were last typed. A draft of the first release has only the device's time. */
export const typedStampOf = ({ typedStamp, enteredAt }) =>
  typedStamp ?? (enteredAt ? { moment: { wall: enteredAt } } : undefined);

/** When a form's figures were read, in milliseconds. */
export function timeOfEntry(values, clock) {
  const typed = typedStampOf(values);
  return toMs(values.takenAt) ?? (typed ? clock.timeOf(typed) : clock.now());
}

/**
 * Dates a form by when one of its `figures`, which are field names, was last typed or read: a value typed yesterday and
 * saved today was read yesterday. Adds `timeOfEntry()`, in milliseconds, which a `takenAt` in the form overrides.
 */
export function useTimedForm(form, figures) {
  const clock = useClock();

  function set(patch) {
    if (!figures.some((name) => name in patch)) return form.set(patch);
    const isBlank = figures.every((name) => ({ ...form.values, ...patch })[name] === null);
    form.set({ ...patch, typedStamp: isBlank ? undefined : clock.stamp(), enteredAt: undefined });
  }

  const typed = typedStampOf(form.values);
  return {
    ...form,
    set,
    field: (name) => ({ ...form.field(name), onChange: (value) => set({ [name]: value }) }),
    timeOfEntry: () => timeOfEntry(form.values, clock),
    dateNow: () => form.set({ takenAt: null, typedStamp: typed && clock.stamp(), enteredAt: undefined }),
  };
}
