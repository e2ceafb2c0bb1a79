import { UNIT_SYMBOLS } from '../../../domain/gauges.js';
import { FILE_UNITS } from '../../../domain/importUnits.js';
import { conversionFor, OTHER_UNIT, zoneOptions } from '../../utils/importForm.js';
import { DecimalField, SelectField } from '../Form/index.js';
import { Card } from '../ui/index.js';

const QUESTION_LABELS = {
  dateOrder: 'Order of dates',
  decimalMark: 'Comma in numbers',
  fileGauge: 'Gauge in the file',
};
const NO_TEMPERATURE = { value: '', label: 'None' };

const optionOf = (name) => ({ value: name, label: name });

/** How to read a file. `questions` maps the fields that the server has asked about to their choices. */
export function ColumnFields({ gauge, form, found, imports, questions, onSheet }) {
  const columns = found.columns.map(({ name, examples }) => ({ ...optionOf(name), note: examples.join(' · ') }));
  const column = (field) => ({
    ...form.field(field),
    hint: columns.find(({ value }) => value === form.values[field])?.note,
  });
  const units = [...FILE_UNITS[gauge.unit].map(({ name }) => name), OTHER_UNIT].map(optionOf);
  const chooseValues = (valueColumn) =>
    form.set({
      valueColumn,
      ...conversionFor(
        gauge,
        found.columns.find(({ name }) => name === valueColumn),
        imports,
      ),
    });
  const asked = Object.keys(QUESTION_LABELS).filter((field) => questions[field]);
  return (
    <>
      {asked.length > 0 && (
        <Card title="The file leaves this open">
          {asked.map((field) => (
            <SelectField key={field} label={QUESTION_LABELS[field]} options={questions[field]} {...form.field(field)} />
          ))}
        </Card>
      )}
      {found.sheets.length > 1 && (
        <Card>
          <SelectField label="Sheet" options={found.sheets.map(optionOf)} {...form.field('sheet')} onChange={onSheet} />
        </Card>
      )}
      <Card title="Times">
        <SelectField label="Time column" options={columns} {...column('timeColumn')} />
        {!found.timesHaveZone && (
          <SelectField
            label="Time zone"
            hint="Of the times in the file. Many loggers ignore summer time."
            options={zoneOptions(form.values.timeZone)}
            {...form.field('timeZone')}
          />
        )}
      </Card>
      <Card title="Values">
        <SelectField label="Value column" options={columns} {...column('valueColumn')} onChange={chooseValues} />
        <SelectField label="Unit" options={units} {...form.field('unit')} />
        {form.values.unit === OTHER_UNIT && (
          <DecimalField
            signed
            label="Scale"
            suffix={`${UNIT_SYMBOLS[gauge.unit]} each`}
            hint="The gauge factor, from the sensor’s calibration sheet."
            {...form.field('scale')}
          />
        )}
        <DecimalField
          signed
          label="Offset"
          hint="Optional. Taken off each value as it stands in the file."
          {...form.field('offset')}
        />
        <SelectField label="Temperature column" options={[NO_TEMPERATURE, ...columns]} {...column('tempColumn')} />
      </Card>
    </>
  );
}
