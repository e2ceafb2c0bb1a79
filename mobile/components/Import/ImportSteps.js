import { useState } from 'react';
import { useForm } from '../../hooks/Form/useForm.js';
import { checkImport, proposedValues } from '../../utils/importForm.js';
import { FormFooter } from '../Form/index.js';
import { Button, Inline, Screen, Stack, Text } from '../ui/index.js';
import { ColumnFields } from './ColumnFields.js';
import { ImportPreview } from './ImportPreview.js';
import { ImportProgress } from './ImportProgress.js';

/** Takes a file whose columns were `found` through its options and its preview. `importer` is `useImports`. */
export function ImportSteps({ gauge, file, found, importer, onSheet, onCancel, onImported }) {
  const { imports, sent, preview, run } = importer;
  const [initial] = useState(() => proposedValues(gauge, found, imports));
  const [questions, setQuestions] = useState({});
  const [checked, setChecked] = useState(null);

  async function check(options) {
    try {
      const result = await preview(file, options);
      const { fileGauge, fileGauges } = result.readAs;
      if (fileGauge) setQuestions((old) => ({ ...old, fileGauge: fileGauges }));
      setChecked({ options, preview: result });
    } catch (error) {
      if (error.choices) setQuestions((old) => ({ ...old, [Object.keys(error.fields)[0]]: error.choices }));
      throw error;
    }
  }
  const form = useForm({ initial, check: (values) => checkImport(gauge, values), onSubmit: check });

  const progress = <ImportProgress sent={sent} running={imports.find(({ status }) => status === 'running')} />;
  const heading = (step) => (
    <Stack gap={null}>
      <Text variant="heading">{step}</Text>
      <Text variant="caption">{`${file.name} → ${gauge.label}`}</Text>
    </Stack>
  );

  if (!checked) {
    const footer = (
      <FormFooter form={form} saveTitle="Preview" onCancel={onCancel}>
        {progress}
      </FormFooter>
    );
    // A new question is at the top, where a new key puts the scroll too.
    return (
      <Screen key={Object.keys(questions).join()} footer={footer}>
        {heading('Check the columns')}
        <ColumnFields {...{ gauge, form, found, imports, questions, onSheet }} />
      </Screen>
    );
  }

  async function applyOffset(offset) {
    await check({ ...checked.options, offset });
    form.set({ offset });
  }
  const footer = (
    <>
      {progress}
      <Inline gap="md">
        <Button grow variant="neutral" title="Change" disabled={sent !== null} onPress={() => setChecked(null)} />
        <Button
          grow
          title="Import"
          disabled={checked.preview.imported === 0}
          onPress={async () => onImported(await run(file, checked.options))}
        />
      </Inline>
    </>
  );
  return (
    <Screen key="preview" footer={footer}>
      {heading('Preview')}
      <ImportPreview gauge={gauge} preview={checked.preview} offset={checked.options.offset} onOffset={applyOffset} />
    </Screen>
  );
}
