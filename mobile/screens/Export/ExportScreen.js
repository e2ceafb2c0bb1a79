import { useState } from 'react';
import { EXPORT_FORMATS, TABLE_SERIES } from '../../../domain/exportFiles.js';
import { siteZone } from '../../../domain/sites.js';
import { ChoiceField, DateField } from '../../components/Form/index.js';
import { GaugeGate, SiteGate } from '../../components/Sync/Gates.js';
import { Banner, Button, Card, EmptyState, Screen, Text } from '../../components/ui/index.js';
import { useExport } from '../../hooks/Export/useExport.js';
import { useDialog } from '../../hooks/Modal/useFeedback.js';
import { useForm } from '../../hooks/Form/useForm.js';
import { useOnline } from '../../hooks/Sync/useServer.js';
import { formatBytes, plural } from '../../utils/format.js';

const FORMATS = Object.entries(EXPORT_FORMATS).map(([value, { name }]) => ({ value, label: name }));
const LAYOUTS = [
  { value: 'list', label: 'Every reading' },
  { value: 'table', label: 'Dates by gauges' },
];
const SERIES = Object.entries(TABLE_SERIES).map(([value, label]) => ({ value, label }));
const CONTENTS = {
  list: {
    xlsx: 'A workbook with one sheet per gauge.',
    csv: 'One table, for any spreadsheet or script.',
    zip: 'readings.csv, and each photo named by its gauge and time.',
  },
  table: {
    xlsx: 'One sheet, with a row for each day and a column for each gauge.',
    csv: 'A row for each day, and a column for each gauge.',
    zip: 'table.csv, beside readings.csv and the photos.',
  },
};

const checkRange = (fields) =>
  fields.from && fields.to && fields.to < fields.from
    ? { errors: { to: 'Must not be before the first day' } }
    : { fields };

export function ExportScreen({ route }) {
  const { siteId, gaugeId } = route.params;
  return (
    <SiteGate siteId={siteId}>
      {(site) =>
        gaugeId ? (
          <GaugeGate gaugeId={gaugeId}>{(gauge) => <ExportForm site={site} gauge={gauge} />}</GaugeGate>
        ) : (
          <ExportForm site={site} />
        )
      }
    </SiteGate>
  );
}

function ExportForm({ site, gauge }) {
  const online = useOnline();
  const { confirm } = useDialog();
  const { gauges, unsentCount, received, start, cancel } = useExport(site, gauge);
  const [exported, setExported] = useState(null);
  const unsent = {
    title: `${plural(unsentCount, 'change')} not synced`,
    message: 'The file is made on the server, so readings and photos that are only on this device will not be in it.',
  };
  const form = useForm({
    initial: { format: 'xlsx', layout: 'list', series: 'raw', from: null, to: null },
    check: checkRange,
    async onSubmit(fields) {
      setExported(null);
      if (unsentCount > 0 && !(await confirm({ ...unsent, confirmTitle: 'Export anyway' }))) return;
      setExported(await start(fields));
    },
  });

  if (gauges.length === 0 && !site.closed) {
    return (
      <Screen>
        <EmptyState icon="share-outline" title="Nothing to export" message="Add a gauge to this site first." />
      </Screen>
    );
  }

  const { format, layout } = form.values;
  const footer = (
    <>
      {form.message && <Banner tone="danger" message={form.message} />}
      {exported && <Banner tone="success" message={`Exported ${exported}`} />}
      {received !== null && (
        <Banner
          icon="download"
          message={`${formatBytes(received)} received`}
          action={{ title: 'Cancel', onPress: cancel }}
        />
      )}
      <Button
        icon="share-outline"
        title="Export"
        busy={form.busy}
        disabled={!online}
        onPress={() => void form.submit()}
      />
    </>
  );
  return (
    <Screen footer={footer}>
      {!online && (
        <Banner tone="warning" icon="cloud-offline" title="Offline" message="Exporting needs a connection." />
      )}
      {unsentCount > 0 && <Banner tone="warning" {...unsent} />}
      <Card title={gauge ? `${gauge.label}, ${site.name}` : `${site.name}, ${plural(gauges.length, 'gauge')}`}>
        <ChoiceField label="Format" options={FORMATS} {...form.field('format')} />
        <ChoiceField label="Layout" options={LAYOUTS} hint={CONTENTS[layout][format]} {...form.field('layout')} />
        {layout === 'table' && (
          <ChoiceField
            label="Figure"
            options={SERIES}
            hint="From the gauge’s last reading of that day."
            {...form.field('series')}
          />
        )}
        <DateField label="First day" emptyText="From the start" {...form.field('from')} />
        <DateField label="Last day" emptyText="Until now" {...form.field('to')} />
      </Card>
      <Text variant="caption">
        Both days are included. The file holds approved readings, in the site’s time zone ({siteZone(site)}) and its
        units ({site.units ?? 'metric'}).
      </Text>
    </Screen>
  );
}
