import { hasVerdict } from '../../../domain/analysis/limits.js';
import { PAPERS } from '../../../domain/schemas/reports.js';
import { ChoiceField, FormScreen, SwitchField, TextField } from '../../components/Form/index.js';
import { PeriodFields } from '../../components/Report/PeriodFields.js';
import { ReportPreview } from '../../components/Report/ReportPreview.js';
import { SiteGate } from '../../components/Sync/Gates.js';
import { Banner, Button, Card, ListItem } from '../../components/ui/index.js';
import { useGauges } from '../../hooks/Gauge/useGauges.js';
import { useReportForm } from '../../hooks/Report/useReportForm.js';
import { useOnline } from '../../hooks/Sync/useServer.js';

const PAPER_OPTIONS = Object.entries(PAPERS).map(([value, label]) => ({ value, label }));

export function ReportFormScreen({ navigation, route }) {
  const { siteId, visitId } = route.params;
  return (
    <SiteGate siteId={siteId}>
      {(site) => <ReportForm site={site} visitId={visitId} navigation={navigation} />}
    </SiteGate>
  );
}

function describeChoices(gauges) {
  const [own, leftOut] = ['words', 'leftOut'].map(
    (kind) => gauges.filter((gauge) => gauge.verdictChoice?.[kind]).length,
  );
  const changed = [own > 0 && `${own} in your own words`, leftOut > 0 && `${leftOut} left out`].filter(Boolean);
  return changed.join(', ') || 'Leave one out, or use your own words';
}

function ReportForm({ site, visitId, navigation }) {
  const online = useOnline();
  const judged = useGauges(site.id).filter(hasVerdict);
  const showIssued = ({ id }) => navigation.popTo('Reports', { siteId: site.id, reportId: id });
  const { form, number, last, visits, dates, preview, showMorePages, closePreview } = useReportForm(
    site,
    visitId,
    showIssued,
  );
  if (preview) return <ReportPreview form={form} preview={preview} onMore={showMorePages} onClose={closePreview} />;

  return (
    <FormScreen
      form={form}
      saveTitle="Issue report"
      footer={
        <Button
          variant="secondary"
          icon="eye-outline"
          title="Preview"
          disabled={!online}
          onPress={() => form.submit('preview')}
        />
      }
    >
      {!online && (
        <Banner
          tone="warning"
          icon="cloud-offline"
          title="Offline"
          message="What you write is kept on this device. Previewing and issuing need a connection."
        />
      )}
      <Card title={`${site.name}, report no. ${number}`}>
        <PeriodFields form={form} last={last} visits={visits} dates={dates} />
        <TextField
          label="Commentary"
          multiline
          rows={6}
          placeholder="Optional"
          hint="The client reads it, after the table of gauges."
          {...form.field('commentary')}
        />
        {Boolean(last?.commentary) && !form.values.commentary && (
          <Button
            variant="text"
            title={`Start from the commentary of no. ${last.number}`}
            onPress={() => form.set({ commentary: last.commentary })}
          />
        )}
      </Card>
      <Card title="Contents">
        {judged.length > 0 && (
          <ListItem
            title="Verdicts"
            subtitle={describeChoices(judged)}
            onPress={() => navigation.navigate('ClientVerdicts', { siteId: site.id })}
          />
        )}
        <SwitchField label="First and latest photos" {...form.field('withPhotos')} />
        <SwitchField label="Appendix of readings" {...form.field('withReadings')} />
        <SwitchField label="Show on view links" hint="Anyone who has one can read it." {...form.field('onLink')} />
        <ChoiceField label="Paper" options={PAPER_OPTIONS} {...form.field('paper')} />
      </Card>
    </FormScreen>
  );
}
