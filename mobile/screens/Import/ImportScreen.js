import { useState } from 'react';
import { GaugeGate } from '../../components/Gauge/GaugeGate.js';
import { ImportList } from '../../components/Import/ImportList.js';
import { ImportProgress } from '../../components/Import/ImportProgress.js';
import { ImportSteps } from '../../components/Import/ImportSteps.js';
import { Banner, Button, Card, Screen, Text } from '../../components/ui/index.js';
import { useDialog } from '../../hooks/Modal/useFeedback.js';
import { useImports } from '../../hooks/Import/useImports.js';
import { useOnline } from '../../hooks/Sync/useOnline.js';
import { plural } from '../../utils/format.js';

export function ImportScreen({ navigation, route }) {
  return (
    <GaugeGate gaugeId={route.params.gaugeId}>{(gauge) => <Import gauge={gauge} navigation={navigation} />}</GaugeGate>
  );
}

function Import({ gauge, navigation }) {
  const importer = useImports(gauge.id);
  const online = useOnline();
  const { notify } = useDialog();
  const [chosen, setChosen] = useState(null);
  const [outcome, setOutcome] = useState(null);

  async function open(file, sheet) {
    setOutcome(null);
    try {
      setChosen({ file, found: await importer.inspect(file, sheet) });
    } catch (error) {
      notify({ title: `${file.name} could not be read`, message: error.message });
    }
  }

  async function chooseFile() {
    const file = await importer.pickFile();
    if (file) await open(file);
  }

  function finish(result) {
    setChosen(null);
    setOutcome(result);
  }

  if (chosen) {
    return (
      <ImportSteps
        key={chosen.found.proposal.sheet}
        {...chosen}
        gauge={gauge}
        importer={importer}
        onSheet={(sheet) => open(chosen.file, sheet)}
        onCancel={() => setChosen(null)}
        onImported={finish}
      />
    );
  }

  const footer = (
    <>
      <ImportProgress sent={importer.sent} />
      <Button
        icon="document-outline"
        title="Choose a file"
        variant={outcome ? 'secondary' : 'primary'}
        onPress={chooseFile}
      />
      {outcome ? (
        <Button title="See the gauge" onPress={() => navigation.popTo('Gauge', { gaugeId: gauge.id })} />
      ) : null}
    </>
  );
  return (
    <Screen footer={footer}>
      <Text variant="heading">{gauge.label}</Text>
      {outcome ? <Banner tone="success" title={`Imported ${plural(outcome.imported, 'reading')}`} /> : null}
      {!online && (
        <Banner tone="warning" title="You are offline" message="Importing needs a connection to the server." />
      )}
      <Card title="Bring in earlier readings">
        <Text>
          Choose a csv file, an Excel workbook (.xlsx) or a logger’s text export, with a date and a value on each row.
        </Text>
        <Text variant="caption">
          You see a preview before anything is saved. Readings that are already here are not added twice, and an import
          can be undone.
        </Text>
      </Card>
      {online && importer.error ? (
        <Banner tone="warning" title="Earlier imports could not be listed" message={importer.error.message} />
      ) : null}
      <ImportList imports={importer.imports} undo={(id) => importer.undo(id).then(() => setOutcome(null))} />
    </Screen>
  );
}
