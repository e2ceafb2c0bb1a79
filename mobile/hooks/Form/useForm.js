import isEqual from 'fast-deep-equal';
import { createContext, useEffect, useEffectEvent, useRef, useState } from 'react';
import { errorsOf } from '../../../domain/schemas/fieldError.js';
import { fieldErrors } from '../../../domain/schemas/fields.js';
import { withEdits } from '../../engine/drafts.js';

/** The form that a field stands in, if any. */
export const FormContext = createContext(null);

/** Turns a zod schema into a form's `check`. */
export const checkWith = (schema) => (values) => {
  const parsed = schema.safeParse(values);
  return parsed.success ? { fields: parsed.data } : { errors: fieldErrors(parsed.error) };
};

// A save to the phone is over sooner than this, and a spinner would only flicker and hold it up.
const SPINNER_DELAY = 200;

const NO_PROBLEM = { errors: {}, message: null };

/**
 * Holds a save back while a field is still getting its value, as when a photo is being prepared. The save then runs
 * from an effect, so that it sees the form with that value in it. If the value never comes, nothing is saved.
 */
function useSubmitWhenFilled(submitNow) {
  const tasks = useRef(new Set());
  const [filling, setFilling] = useState(false);
  const [held, setHeld] = useState(null);

  const release = useEffectEvent(() => submitNow(held.intent));
  useEffect(() => {
    if (held?.released) release();
  }, [held]);

  async function waitFor(task) {
    tasks.current.add(task);
    setFilling(true);
    try {
      return await task;
    } catch (error) {
      setHeld(null);
      throw error;
    } finally {
      tasks.current.delete(task);
      if (tasks.current.size === 0) {
        setFilling(false);
        setHeld((save) => (save && !save.released ? { ...save, released: true } : save));
      }
    }
  }

  const submit = async (intent) => (tasks.current.size > 0 ? setHeld({ intent, released: false }) : submitNow(intent));
  return { submit, waitFor, filling, holding: held?.released === false };
}

/**
 * A form holds only what the user has changed, over `initial`. So `initial` may change under it, as when a colleague's
 * edit or the weather arrives, and an edit sends no field that the user left alone.
 *
 * `check(values)` gives `{fields}` or `{errors}`, as the domain's checks do. `onSubmit(fields, {changes, intent})` may
 * reject with a `message` and `fields`. `store`, `{values, setValues}`, keeps the changes somewhere other than in memory.
 */
export function useForm({ initial, check = (fields) => ({ fields }), onSubmit, store }) {
  const [inMemory, setInMemory] = useState({});
  const [problem, setProblem] = useState(NO_PROBLEM);
  const [busy, setBusy] = useState(false);
  const submitting = useRef(false);

  const edits = store?.values ?? inMemory;
  const values = { ...initial, ...edits };
  const changes = Object.fromEntries(Object.entries(edits).filter(([name, value]) => !isEqual(value, initial[name])));

  function set(patch) {
    // A field that is changed back is no longer an edit, and follows `initial` again.
    const asEdit = ([name, value]) => [
      name,
      isEqual(value, initial[name]) || (value === '' && initial[name] === null) ? undefined : value,
    ];
    const edited = Object.fromEntries(Object.entries(patch).map(asEdit));
    if (store) store.setValues(edited, initial);
    else setInMemory((old) => withEdits(old, edited));
    setProblem((old) => {
      if (old === NO_PROBLEM) return old;
      const left = Object.entries(old.errors).filter(([name]) => !(name in patch));
      return left.length > 0 ? { ...old, errors: Object.fromEntries(left), focus: null } : NO_PROBLEM;
    });
  }

  function refuse(errors, message) {
    const first = Object.keys(values).find((name) => errors[name]);
    const summary = first ? 'Check the fields marked in red.' : String(message ?? Object.values(errors)[0]);
    setProblem({ errors, message: summary, focus: { name: first } });
  }

  async function submitNow(intent) {
    if (submitting.current) return;
    const { fields, errors } = check(values);
    if (errors) return refuse(errors);
    submitting.current = true;
    const slow = setTimeout(() => setBusy(true), SPINNER_DELAY);
    if (problem !== NO_PROBLEM) setProblem(NO_PROBLEM);
    try {
      await onSubmit(fields, { changes, intent });
    } catch (error) {
      refuse(errorsOf(error), error.message);
    } finally {
      clearTimeout(slow);
      submitting.current = false;
      setBusy(false);
    }
  }

  const { submit, waitFor, filling, holding } = useSubmitWhenFilled(submitNow);

  return {
    values,
    changes,
    dirty: Object.keys(changes).length > 0 || filling,
    busy: busy || holding,
    errors: problem.errors,
    message: problem.message,
    set,
    submit,
    /** Passes a promise through, and makes Save wait for it. */
    waitFor,
    isSubmitting: () => submitting.current,
    clearErrors: () => setProblem(NO_PROBLEM),
    reset() {
      setInMemory({});
      setProblem(NO_PROBLEM);
    },
    /** The props that bind a field to one value. */
    field: (name) => ({
      value: values[name],
      error: problem.errors[name],
      focusRequest: problem.focus?.name === name ? problem.focus : null,
      onChange: (value) => set({ [name]: value }),
    }),
  };
}
