import { useRef, useState } from 'react';
import { fieldErrors } from '../../../domain/schemas/fields.js';

/** Turns a zod schema into a form's `check`. */
export const checkWith = (schema) => (values) => {
  const parsed = schema.safeParse(values);
  return parsed.success ? { fields: parsed.data } : { errors: fieldErrors(parsed.error) };
};

// A save to the phone is over sooner than this, and a spinner would only flicker and hold it up.
const SPINNER_DELAY = 200;

const NO_PROBLEM = { errors: {}, message: null };

/**
 * A form holds only what the user has changed, over `initial`. So `initial` may change under it, as when a colleague's
 * edit or the weather arrives, and an edit sends no field that the user left alone.
 *
 * `check(values)` gives `{fields}` or `{errors}`, as the domain's checks do. `onSubmit(fields, {changes, intent})` may
 * reject with a `message` and `fields`. `store` keeps the changes somewhere other than in memory.
 */
export function useForm({ initial, check = (fields) => ({ fields }), onSubmit, store }) {
  const [inMemory, setInMemory] = useState({});
  const [problem, setProblem] = useState(NO_PROBLEM);
  const [busy, setBusy] = useState(false);
  const submitting = useRef(false);

  const edits = store?.values ?? inMemory;
  const values = { ...initial, ...edits };
  const changes = Object.fromEntries(Object.entries(edits).filter(([name, value]) => value !== initial[name]));

  function set(patch) {
    (store?.setValues ?? setInMemory)((old) => ({ ...old, ...patch }));
    setProblem((old) => {
      if (old === NO_PROBLEM) return old;
      const left = Object.entries(old.errors).filter(([name]) => !(name in patch));
      return left.length > 0 ? { ...old, errors: Object.fromEntries(left), focus: null } : NO_PROBLEM;
    });
  }

  function refuse(errors, message) {
    const first = Object.keys(values).find((name) => errors[name]);
    const summary = first ? 'Check the fields marked in red.' : (message ?? Object.values(errors)[0]);
    setProblem({ errors, message: summary, focus: { name: first } });
  }

  async function submit(intent) {
    if (submitting.current) return;
    const { fields, errors } = check(values);
    if (errors) return refuse(errors);
    submitting.current = true;
    const slow = setTimeout(() => setBusy(true), SPINNER_DELAY);
    if (problem !== NO_PROBLEM) setProblem(NO_PROBLEM);
    try {
      await onSubmit(fields, { changes, intent });
    } catch (error) {
      refuse(error.fields ?? {}, error.message);
    } finally {
      clearTimeout(slow);
      submitting.current = false;
      setBusy(false);
    }
  }

  return {
    values,
    changes,
    dirty: Object.keys(changes).length > 0,
    busy,
    errors: problem.errors,
    message: problem.message,
    set,
    submit,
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
