import { checkFields } from '../../../domain/schemas/records.js';
import { FormScreen, TextField } from '../../components/Form/index.js';
import { BelongsToField } from '../../components/Organisation/BelongsToField.js';
import { PositionFields } from '../../components/Site/PositionFields.js';
import { SiteGate } from '../../components/Site/SiteGate.js';
import { ZonesCard } from '../../components/Site/ZonesCard.js';
import { Button, Card } from '../../components/ui/index.js';
import { useDraftForm } from '../../hooks/Form/useDraftForm.js';
import { useDialog } from '../../hooks/Modal/useFeedback.js';
import { useGauges } from '../../hooks/Gauge/useGauges.js';
import { useOrganisations } from '../../hooks/Organisation/useOrganisations.js';
import { useSave } from '../../hooks/Sync/useSave.js';
import { goHome } from '../../navigation/goHome.js';
import { plural } from '../../utils/format.js';
import { blankToNull, changedFields, startingValues } from '../../utils/records.js';

const BLANK = { name: '', address: null, lat: null, lng: null };

export function SiteFormScreen({ navigation, route }) {
  const siteId = route.params?.siteId;
  if (!siteId) return <SiteForm navigation={navigation} />;
  return <SiteGate siteId={siteId}>{(site) => <SiteForm site={site} navigation={navigation} />}</SiteGate>;
}

function SiteForm({ site, navigation }) {
  const { save } = useSave();
  const organisations = useOrganisations().open;
  const form = useDraftForm(`site:${site?.id ?? 'new'}`, {
    initial: site ? startingValues(BLANK, site) : { ...BLANK, organisationId: organisations[0]?.id },
    editing: Boolean(site),
    check: (values) => checkFields('site', { ...values, address: blankToNull(values.address) }, { current: site }),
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
      {site && <ZonesCard site={site} />}
      {site && <DeleteSite site={site} navigation={navigation} />}
    </FormScreen>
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
