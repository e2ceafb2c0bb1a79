import { LABEL_SHEETS } from '../../../domain/labels.js';
import { ChoiceField, FormScreen } from '../../components/Form/index.js';
import { SiteGate } from '../../components/Sync/Gates.js';
import { Banner, Card, Text } from '../../components/ui/index.js';
import { useRound } from '../../hooks/Reading/useRound.js';
import { useLabelSheet } from '../../hooks/Visit/useLabelSheet.js';
import { plural } from '../../utils/format.js';

const PAPERS = Object.entries(LABEL_SHEETS).map(([value, { name }]) => ({ value, label: name }));

export function LabelsScreen({ route }) {
  return <SiteGate siteId={route.params.siteId}>{(site) => <Labels site={site} />}</SiteGate>;
}

function Labels({ site }) {
  const { form, paper, setPaper } = useLabelSheet(site);
  const { stops } = useRound(site.id);
  const unsent = stops.filter(({ isNew }) => isNew).length;
  return (
    <FormScreen form={form} saveTitle="Get the PDF">
      <Card title={plural(stops.length, 'label')}>
        <Text>One for each gauge or point that is read by hand, in walking order. Stick each beside its gauge.</Text>
        <Text>
          Scanning one opens Add reading, with or without a signal. It shows nothing to anyone outside the team.
        </Text>
      </Card>
      {unsent > 0 && <Banner tone="warning" message={`${plural(unsent, 'gauge')} will be left out until synced.`} />}
      <ChoiceField
        label="Paper"
        options={PAPERS}
        value={paper}
        onChange={setPaper}
        hint={`${LABEL_SHEETS[paper].description}. Print at 100%, not “fit to page”.`}
      />
    </FormScreen>
  );
}
