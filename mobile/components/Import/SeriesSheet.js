import { v4 as newId } from 'uuid';
import { GAUGE_TYPES, UNIT_SYMBOLS } from '../../../domain/gauges.js';
import { TEMPERATURE_UNITS } from '../../../domain/importUnits.js';
import { tidy } from '../../../domain/numbers.js';
import { mappedSeries } from '../../../domain/schemas/imports.js';
import { checkWith, useForm } from '../../hooks/Form/useForm.js';
import { destinationOf, unitAfterMove, unitsFor } from '../../utils/importForm.js';
import { ChoiceField, DecimalField, FormFooter, SelectField, SwitchField, TextField } from '../Form/index.js';
import { Sheet } from '../Modal/Sheet.js';

const [NEW, NONE] = ['new', 'none'];
const OTHER_UNIT = { value: null, label: 'Logger digits or another unit' };
const optionsOf = (table) => Object.entries(table).map(([value, { name }]) => ({ value, label: name }));

function check({ forAll, ...series }) {
  const { fields, errors } = checkWith(mappedSeries)(series);
  return errors ? { errors } : { fields: { series: fields, forAll } };
}

/** Where one series goes and how it is read. `found` is what the file says of it. `onSave` gets `{series, forAll}`. */
export function SeriesSheet({ series, found, roles, gauges, hasOthers, onSave, onClose }) {
  const form = useForm({ initial: series, check, onSubmit: onSave });
  const { values } = form;
  const gauge = destinationOf(values, gauges);

  const moveTo = (target, patch) =>
    form.set({ ...patch, unit: target ? unitAfterMove(target, values, found.statedUnit) : values.unit });
  const setNewGauge = (newGauge) => moveTo(newGauge, { newGauge, gaugeId: null });
  function chooseGauge(choice) {
    if (choice === NEW) return setNewGauge(series.newGauge ?? { id: newId(), label: series.name, type: found.type });
    const target = gauges.find(({ id }) => id === choice);
    moveTo(target, { gaugeId: target?.id ?? null, newGauge: null });
  }
  const destinations = [
    { value: NEW, label: 'A new gauge' },
    { value: NONE, label: 'Do not import' },
    ...gauges.map(({ id, label }) => ({ value: id, label })),
  ];
  const columnsOf = (role) => Object.keys(roles).filter((name) => roles[name] === role);
  const columnField = (label, name, role) =>
    columnsOf(role).length > 0 && (
      <SelectField
        label={label}
        options={[{ value: null, label: 'None' }, ...columnsOf(role).map((value) => ({ value, label: value }))]}
        {...form.field(name)}
        value={values[name] ?? null}
      />
    );

  return (
    <Sheet
      title={series.name}
      onClose={onClose}
      footer={<FormFooter form={form} saveTitle="Done" onCancel={onClose} />}
    >
      <SelectField
        label="Gauge"
        options={destinations}
        value={values.newGauge ? NEW : (values.gaugeId ?? NONE)}
        onChange={chooseGauge}
      />
      {values.newGauge && (
        <>
          <TextField
            label="Label"
            value={gauge.label}
            error={form.errors.newGauge}
            onChange={(label) => form.set({ newGauge: { ...gauge, label } })}
          />
          <SelectField
            label="Type"
            options={optionsOf(GAUGE_TYPES)}
            value={gauge.type}
            onChange={(type) => setNewGauge({ ...gauge, type })}
          />
        </>
      )}
      {gauge && (
        <>
          <SelectField
            label="Unit in the file"
            hint={found.statedUnit ? `The file says “${found.statedUnit}”.` : 'The file does not say.'}
            options={[...unitsFor(gauge).map(({ id, name }) => ({ value: id, label: name })), OTHER_UNIT]}
            value={values.unit ?? null}
            onChange={(unit) => form.set({ unit, scale: null })}
          />
          {!values.unit && (
            <DecimalField
              signed
              label="Scale"
              suffix={`${UNIT_SYMBOLS[GAUGE_TYPES[gauge.type].unit]} each`}
              hint="The gauge factor, from the sensor’s calibration sheet."
              {...form.field('scale')}
            />
          )}
          <DecimalField
            signed
            label="Zero"
            hint={`The figure in the file that counts as 0. Its first is ${tidy(found.first)}. Left blank, the gauge’s own zero applies.`}
            {...form.field('offset')}
          />
          {columnField('Temperature column', 'tempColumn', 'temperature')}
          {values.tempColumn ? (
            <ChoiceField
              label="Temperatures are in"
              options={optionsOf(TEMPERATURE_UNITS)}
              {...form.field('tempUnit')}
            />
          ) : null}
          {columnField('Humidity column', 'humidityColumn', 'humidity')}
          {hasOthers && (
            <SwitchField
              label="Same units for the other series"
              hint="Those that were proposed with this one’s."
              {...form.field('forAll')}
            />
          )}
        </>
      )}
    </Sheet>
  );
}
