import { checkFields } from '../../../domain/schemas/records.js';
import { ChoiceField, FormScreen, SelectField, TextField } from '../../components/Form/index.js';
import { Fold } from '../../components/Gauge/Fold.js';
import { BelongsToField } from '../../components/Organisation/BelongsToField.js';
import { PositionFields } from '../../components/Site/PositionFields.js';
import { ScheduleFields } from '../../components/Site/ScheduleFields.js';
import { SiteGate } from '../../components/Sync/Gates.js';
import { ZonesCard } from '../../components/Site/ZonesCard.js';
import { Button, Card } from '../../components/ui/index.js';
import { useDraftForm } from '../../hooks/Form/useDraftForm.js';
import { useDialog } from '../../hooks/Modal/useFeedback.js';
import { useGauges } from '../../hooks/Gauge/useGauges.js';
import { useOrganisations } from '../../hooks/Organisation/useOrganisations.js';
import { useUnits } from '../../hooks/Settings/useUnits.js';
import { useSave } from '../../hooks/Sync/useSave.js';
import { goHome } from '../../navigation/goHome.js';
import { plural } from '../../utils/format.js';
import { blankToNull, changedFields, startingValues } from '../../utils/records.js';
import { zoneOptions, zonesAround } from '../../utils/zones.js';

const TEXTS = ['address', 'reference', 'client', 'accessNotes'];
const JOB_FIELDS = ['reference', 'client', 'accessNotes', 'timeZone', 'units', 'visitEveryDays', 'assigneeId'];
const BLANK = {
  name: '',
  address: null,
  lat: null,
  lng: null,
  ...Object.fromEntries(JOB_FIELDS.map((name) => [name, null])),
};

const UNITS = [
  { value: 'metric', label: 'mm and °C' },
  { value: 'imperial', label: 'Inches and °F' },
];

const withoutBlanks = (values) => ({
  ...values,
  ...Object.fromEntries(TEXTS.map((name) => [name, blankToNull(values[name])])),
});

export function SiteFormScreen({ navigation, route }) {
  const siteId = route.params?.siteId;
  if (!siteId) return <SiteForm navigation={navigation} />;
  return <SiteGate siteId={siteId}>{(site) => <SiteForm site={site} navigation={navigation} />}</SiteGate>;
}

function SiteForm({ site, navigation }) {
  const { save } = useSave();
  const organisations = useOrganisations().open;
  const units = useUnits().choices.mm === 'in' ? 'imperial' : null;
  const form = useDraftForm(`site:${site?.id ?? 'new'}`, {
    initial: site ? startingValues(BLANK, site) : { ...BLANK, units, organisationId: organisations[0]?.id },
    editing: Boolean(site),
    check: (values) => checkFields('site', withoutBlanks(values), { current: site }),
    async onSubmit(fields, { changes, draft }) {
      const siteId = await save('site', site ? changedFields(fields, changes) : fields, site?.id ?? draft.id);
      await draft.clear();
      navigation.popTo('Site', { siteId });
    },
  });
  return (
    <FormScreen form={form}>
      <TextField label="Name" placeholder="e.g. St Mary’s church" autoFocus={!site} {...form.field('name')} />
      <TextField
        label="Address"
        placeholder="Optional"
        autoComplete="street-address"
        hint="The name and address are shown on share links and in reports."
        {...form.field('address')}
      />
      {!site && <BelongsToField organisations={organisations} {...form.field('organisationId')} />}
      <Card title="Location">
        <PositionFields form={form} />
      </Card>
      {site ? (
        <JobFields form={form} site={site} />
      ) : (
        <Fold
          title="More settings"
          summary="Reference, client, access notes, time zone and units"
          needed={JOB_FIELDS.some((name) => form.errors[name])}
        >
          <JobFields form={form} />
        </Fold>
      )}
      {site && <ZonesCard site={site} />}
      {site && <DeleteSite site={site} navigation={navigation} />}
    </FormScreen>
  );
}

function JobFields({ form, site }) {
  const nearby = zonesAround(form.values);
  const proposed = { value: null, label: nearby[0] ? `${nearby[0]} (by its position)` : 'By its position' };
  return (
    <>
      <Card title="The job">
        <TextField label="Job reference" placeholder="Optional" {...form.field('reference')} />
        <TextField
          label="Client"
          placeholder="Optional"
          hint="The reference and client are shown on share links and in reports."
          {...form.field('client')}
        />
        <TextField
          multiline
          label="Access notes"
          placeholder="e.g. Key safe by the side gate"
          hint="Only the team sees these. No link, export or report carries them."
          {...form.field('accessNotes')}
        />
        <ScheduleFields form={form} site={site} />
      </Card>
      <Card title="In mail, links, exports and reports">
        <SelectField
          label="Time zone"
          options={[proposed, ...zoneOptions([form.values.timeZone, ...nearby])]}
          {...form.field('timeZone')}
        />
        <ChoiceField label="Units" options={UNITS} {...form.field('units')} value={form.values.units ?? 'metric'} />
      </Card>
    </>
  );
}

function DeleteSite({ site, navigation }) {
  const { remove } = useSave();
  const { confirm, notify } = useDialog();
  const gauges = useGauges(site.id);

  async function deleteSite() {
    if (gauges.length > 0) {
      const message = `It still has ${plural(gauges.length, 'gauge')}, counting archived ones. Delete them first.`;
      return notify({ title: 'This site cannot be deleted', message });
    }
    const message = 'Its members lose access, and its links stop working.';
    if (!(await confirm({ title: `Delete ${site.name}?`, message, confirmTitle: 'Delete', destructive: true }))) return;
    await remove('site', site);
    goHome(navigation);
  }

  return <Button variant="dangerText" icon="trash-outline" title="Delete site" onPress={deleteSite} />;
}
