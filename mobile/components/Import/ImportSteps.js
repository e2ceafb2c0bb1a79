import { useState } from 'react';
import { useGauges } from '../../hooks/Gauge/useGauges.js';
import { useMapping } from '../../hooks/Import/useMapping.js';
import { FormFooter } from '../Form/index.js';
import { Button, Inline, Screen, Stack, Text } from '../ui/index.js';
import { ImportPreview } from './ImportPreview.js';
import { ImportProgress } from './ImportProgress.js';
import { MappingFields } from './MappingFields.js';

/** Takes a file through the mapping that was `found` for it, and its preview. `importer` is `useImports`. */
export function ImportSteps({ site, file, found, importer, onCancel, onImported }) {
  const { imports, sent, run } = importer;
  const gauges = useGauges(site.id);
  const editor = useMapping(importer, file, found);
  const [correct, setCorrect] = useState(false);
  const { preview } = editor;

  const progress = <ImportProgress sent={sent} running={imports.find(({ status }) => status === 'running')} />;
  const heading = (step) => (
    <Stack gap={null}>
      <Text variant="heading">{step}</Text>
      <Text variant="caption">{`${file.name} → ${site.name}`}</Text>
    </Stack>
  );

  if (!preview) {
    const footer = (
      <FormFooter form={editor.form} saveTitle="Preview" onCancel={onCancel}>
        {progress}
      </FormFooter>
    );
    // A new question is at the top, where a new key puts the scroll too.
    return (
      <Screen wide key={Object.keys(editor.questions).join()} footer={footer}>
        {heading('Check the columns')}
        <MappingFields site={site} gauges={gauges} editor={editor} />
      </Screen>
    );
  }

  const footer = (
    <>
      {progress}
      <Inline gap="md">
        <Button grow variant="neutral" title="Change" disabled={sent !== null} onPress={editor.closePreview} />
        <Button
          grow
          title="Import"
          disabled={preview.imported + (correct ? preview.changed : 0) === 0}
          onPress={async () => onImported(await run(file, preview.mapping, correct))}
        />
      </Inline>
    </>
  );
  return (
    <Screen key="preview" footer={footer}>
      {heading('Preview')}
      <ImportPreview
        site={site}
        gauges={gauges}
        preview={preview}
        correct={correct}
        onCorrect={setCorrect}
        onOffset={editor.applyOffset}
      />
    </Screen>
  );
}
