import { useState } from 'react';
import { DATE_ORDERS } from '../../../domain/schemas/imports.js';
import { siteZone } from '../../../domain/sites.js';
import { describeSeries, destinationOf, replaceAt, withSeries } from '../../utils/importForm.js';
import { zoneOptions } from '../../utils/zones.js';
import { SelectField } from '../Form/index.js';
import { Card, ListItem } from '../ui/index.js';
import { FileGrid } from './FileGrid.js';
import { SeriesSheet } from './SeriesSheet.js';

const QUESTION_LABELS = { dateOrder: 'Order of dates', decimalMark: 'Comma in numbers' };
const ORDER_OPTIONS = Object.entries(DATE_ORDERS).map(([value, label]) => ({ value, label }));

/** Every guess about a file, to be changed. `editor` is `useMapping`. */
export function MappingFields({ site, gauges, editor: { form, found, mapping, questions, changeTable } }) {
  const [shown, setShown] = useState(0);
  const [editing, setEditing] = useState(null);
  const [table, settings] = [found.tables[shown], mapping.tables[shown]];
  const tableOptions = found.tables.map(({ name }, value) => ({ value, label: name || `Table ${value + 1}` }));
  const zone = settings.timeZone ?? mapping.timeZone;
  const setZone = (timeZone) =>
    form.set(settings.timeZone ? { tables: replaceAt(mapping.tables, shown, { timeZone }) } : { timeZone });

  function saveSeries({ series, forAll }) {
    form.set({ series: withSeries(mapping.series, editing, series, forAll) });
    setEditing(null);
  }

  return (
    <>
      {Object.keys(questions).length > 0 && (
        <Card title="The file leaves this open">
          {Object.entries(questions).map(([name, { message, choices }]) => (
            <SelectField
              key={name}
              label={QUESTION_LABELS[name]}
              hint={message}
              options={choices}
              {...form.field(name)}
            />
          ))}
        </Card>
      )}
      <Card title="Columns">
        {tableOptions.length > 1 && (
          <SelectField label="Table" options={tableOptions} value={shown} onChange={setShown} />
        )}
        <FileGrid table={table} settings={settings} onChange={(patch) => changeTable(shown, patch)} />
        {mapping.dateOrder && !questions.dateOrder ? (
          <SelectField label={QUESTION_LABELS.dateOrder} options={ORDER_OPTIONS} {...form.field('dateOrder')} />
        ) : null}
        {!table.timesHaveZone && (
          <SelectField
            label="Time zone"
            hint="Of the times in the file. Many loggers ignore summer time."
            options={zoneOptions([zone, siteZone(site)], { fixed: true })}
            value={zone}
            onChange={setZone}
          />
        )}
      </Card>
      <Card title="Gauges">
        {mapping.series.map((series, index) => {
          const gauge = destinationOf(series, gauges);
          const icon = !gauge ? 'remove-circle-outline' : series.newGauge ? 'add-circle-outline' : 'checkmark-circle';
          return (
            <ListItem
              key={index}
              icon={icon}
              tone={gauge ? undefined : 'secondary'}
              title={series.name}
              subtitle={describeSeries(series, gauge)}
              onPress={() => setEditing(index)}
            />
          );
        })}
      </Card>
      {editing !== null && (
        <SeriesSheet
          series={mapping.series[editing]}
          found={found.series[editing]}
          roles={mapping.tables[mapping.series[editing].table].roles}
          gauges={gauges}
          hasOthers={mapping.series.length > 1}
          onSave={saveSeries}
          onClose={() => setEditing(null)}
        />
      )}
    </>
  );
}
