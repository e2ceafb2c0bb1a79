import { UNIT_SYMBOLS } from '../../../domain/gauges.js';
import { usualBatteryLevels } from '../../../domain/sensors.js';
import { useUnits } from '../../hooks/Settings/useUnits.js';
import { channelValues, fieldAt, keyFor, needsScale, previewOf, voltsOf } from '../../utils/sensorEntry.js';
import { formatField } from '../../utils/sensorWording.js';
import { DecimalField, FieldPair, SelectField, TextField } from '../Form/index.js';
import { Banner, Card, Row, Text } from '../ui/index.js';

// In each of these, `fields` are those that a LoRaWAN device was heard to send. With none, a name is typed.

/** `none` names the choice of no field, where there is one. */
function FieldChoice({ fields, none, typedHint, ...props }) {
  if (fields.length === 0) {
    return (
      <TextField autoCapitalize="none" autoCorrect={false} hint={typedHint} {...props} value={props.value ?? ''} />
    );
  }
  const { value } = props;
  const options = [
    ...(none ? [{ value: null, label: none }] : []),
    ...(value && !fieldAt(fields, value) ? [{ value, label: value }] : []),
    ...fields.map((field) => ({ value: field.path, label: `${field.path} · ${formatField(field)}` })),
  ];
  return <SelectField options={options} {...props} />;
}

/** The field that one gauge reads, and its calibration. */
export function ChannelFields({ form, gauge, fields, optional, named }) {
  const { unit } = useUnits();
  const own = (name) => form.field(keyFor(name, gauge));
  const labelOf = (name) => (named ? `${name} of ${gauge.axis?.toUpperCase() ?? gauge.label}` : name);
  const field = fieldAt(fields, own('valueField').value);
  const preview = previewOf(form.values, gauge, fields);
  const symbol = UNIT_SYMBOLS[gauge.unit];
  const pick = (path) => form.set(channelValues(gauge, fieldAt(fields, path) ?? { path }));
  return (
    <Card title={gauge.label}>
      <FieldChoice
        label={labelOf('Field')}
        fields={fields}
        none={optional && 'Leave it unlinked'}
        typedHint={`Its name in each measurement.${optional ? ' Clear it to leave this gauge unlinked.' : ''}`}
        {...own('valueField')}
        {...(fields.length > 0 && { onChange: pick })}
      />
      {(!optional || Boolean(own('valueField').value)) && (
        <>
          <FieldPair>
            <DecimalField label={labelOf('Offset')} signed {...own('offset')} />
            <DecimalField label={labelOf('Scale')} signed {...own('scale')} />
          </FieldPair>
          <Text variant="caption">
            {needsScale(field, gauge)
              ? `This field is in ${field.unit}. As the scale, give the ${symbol} for each ${field.unit}, from the sensor’s data sheet.`
              : `A reading is (figure − offset) × scale, in metric units. These are the gauge’s zero and factor.`}
          </Text>
        </>
      )}
      {preview && !preview.error && <Row label="It now reads" value={unit(gauge.unit).format(preview.value)} />}
      {preview?.error && (
        <Banner
          tone="warning"
          title={`${unit(gauge.unit).format(preview.value)} would be refused`}
          message="It is out of the gauge’s range. Check the field, or count from the present figure."
          action={{ title: 'Make it the zero', onPress: () => own('offset').onChange(preview.figure) }}
        />
      )}
    </Card>
  );
}

/** What else a LoRaWAN device reports. */
export function OtherFields({ form, fields }) {
  const volts = voltsOf(fieldAt(fields, form.values.batteryField));
  const usual = volts === null ? {} : usualBatteryLevels(volts);
  const level = (label, name) => (
    <DecimalField label={label} suffix="V" placeholder={usual[name]?.toString()} {...form.field(name)} />
  );
  const optional = { fields, typedHint: 'Optional.' };
  const hasLevels = volts !== null || form.values.batteryFullV !== null || form.values.batteryEmptyV !== null;
  return (
    <Card title="Other fields">
      <FieldChoice label="Temperature" none="None" {...optional} {...form.field('tempField')} />
      <FieldChoice label="Humidity" none="None" {...optional} {...form.field('humidityField')} />
      <FieldChoice
        label="Battery"
        none="As the network reports it"
        {...optional}
        {...form.field('batteryField')}
        onChange={(batteryField) => form.set({ batteryField, batteryFullV: null, batteryEmptyV: null })}
      />
      {hasLevels && (
        <>
          <FieldPair>
            {level('Full at', 'batteryFullV')}
            {level('Empty at', 'batteryEmptyV')}
          </FieldPair>
          <Text variant="caption">
            From the data sheet. If both are blank, the usual levels for its voltage are taken.
          </Text>
        </>
      )}
    </Card>
  );
}
