import { useState } from 'react';
import { GaugeGate, SiteGate } from '../../components/Sync/Gates.js';
import { ImportList } from '../../components/Import/ImportList.js';
import { ImportProgress } from '../../components/Import/ImportProgress.js';
import { ImportSteps } from '../../components/Import/ImportSteps.js';
import { PasteSheet } from '../../components/Import/PasteSheet.js';
import { Banner, Button, Card, Inline, Screen, Text } from '../../components/ui/index.js';
import { useImports } from '../../hooks/Import/useImports.js';
import { useDialog } from '../../hooks/Modal/useFeedback.js';
import { useOnline } from '../../hooks/Sync/useServer.js';
import { plural } from '../../utils/format.js';

export function ImportScreen({ navigation, route }) {
  const { gaugeId } = route.params;
  const leave = { title: 'See the gauge', onPress: () => navigation.popTo('Gauge', { gaugeId }) };
  return (
    <GaugeGate gaugeId={gaugeId}>
      {(gauge) => (
        <SiteGate siteId={gauge.siteId}>{(site) => <Import site={site} gauge={gauge} leave={leave} />}</SiteGate>
      )}
    </GaugeGate>
  );
}

export function SiteImportScreen({ navigation, route }) {
  const { siteId } = route.params;
  const leave = { title: 'See the site', onPress: () => navigation.popTo('Site', { siteId }) };
  return <SiteGate siteId={siteId}>{(site) => <Import site={site} leave={leave} />}</SiteGate>;
}

const outcomeTitle = ({ imported, corrected }) =>
  `Imported ${plural(imported, 'reading')}${corrected > 0 ? ` and ${plural(corrected, 'correction')}` : ''}`;

function Import({ site, gauge, leave }) {
  const importer = useImports(site, gauge?.id);
  const online = useOnline();
  const { notify } = useDialog();
  const [chosen, setChosen] = useState(null);
  const [pasting, setPasting] = useState(false);
  const [outcome, setOutcome] = useState(null);

  async function open(file) {
    if (!file) return;
    setOutcome(null);
    try {
      setChosen({ file, found: await importer.inspect(file) });
      setPasting(false);
    } catch (error) {
      notify({ title: `${file.name} could not be read`, message: error.message });
    }
  }

  function finish(result) {
    setChosen(null);
    setOutcome(result);
  }

  if (chosen) {
    return (
      <ImportSteps {...chosen} site={site} importer={importer} onCancel={() => setChosen(null)} onImported={finish} />
    );
  }

  const footer = (
    <>
      <ImportProgress sent={importer.sent} />
      <Inline gap="md">
        <Button grow variant="secondary" title="Paste cells" onPress={() => setPasting(true)} />
        <Button
          grow
          title="Choose a file"
          variant={outcome ? 'secondary' : 'primary'}
          onPress={async () => open(await importer.pickFile())}
        />
      </Inline>
      {outcome ? <Button {...leave} /> : null}
    </>
  );
  return (
    <Screen footer={footer}>
      <Text variant="heading">{gauge?.label ?? site.name}</Text>
      {outcome ? <Banner tone="success" title={outcomeTitle(outcome)} /> : null}
      {!online && (
        <Banner tone="warning" title="You are offline" message="Importing needs a connection to the server." />
      )}
      <Card title="Bring in earlier readings">
        <Text>
          Choose a csv file, an Excel workbook (.xlsx) or a logger’s text export, or paste cells from a spreadsheet.
          Gauges may be in columns, rows, blocks or sheets.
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
      {pasting && (
        <PasteSheet onRead={async (text) => open(await importer.fileOfCells(text))} onClose={() => setPasting(false)} />
      )}
    </Screen>
  );
}
