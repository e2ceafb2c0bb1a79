import { useState } from 'react';
import { keepingChoices, replaceAt } from '../../utils/importForm.js';
import { useForm } from '../Form/useForm.js';

/** The form in which the mapping that was proposed for a file is changed, and then previewed. `importer` is `useImports`. */
export function useMapping(importer, file, firstFound) {
  const [found, setFound] = useState(firstFound);
  const [asked, setAsked] = useState({});
  const [preview, setPreview] = useState(null);

  async function check(mapping) {
    try {
      setPreview({ mapping, ...(await importer.preview(file, mapping)) });
    } catch (error) {
      const [name, message = error.message] = Object.entries(error.fields ?? {})[0] ?? [];
      if (error.choices) setAsked((old) => ({ ...old, [name]: { message, choices: error.choices } }));
      throw new Error(message, { cause: error });
    }
  }
  const form = useForm({ initial: found.proposal, onSubmit: check });
  const mapping = form.values;

  return {
    form,
    found,
    mapping,
    questions: { ...found.questions, ...asked },
    preview,
    closePreview: () => setPreview(null),

    /** Other header rows or roles give other series, so the file is looked at again. */
    async changeTable(index, patch) {
      const again = await importer.inspect(file, {
        ...mapping,
        tables: replaceAt(mapping.tables, index, patch),
        series: [],
      });
      setFound({ ...again, proposal: keepingChoices(again.proposal, mapping) });
      form.reset();
    },

    async applyOffset(gaugeId, offset) {
      const series = mapping.series.map((one) =>
        (one.gaugeId ?? one.newGauge?.id) === gaugeId ? { ...one, offset } : one,
      );
      await check({ ...mapping, series });
      form.set({ series });
    },
  };
}
