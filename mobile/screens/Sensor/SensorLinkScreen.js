import { useNavigation } from '@react-navigation/native';
import { SENSOR_PROTOCOLS } from '../../../domain/sensors.js';
import { ChoiceField, FormScreen, SelectField, TextField } from '../../components/Form/index.js';
import { GaugeGate } from '../../components/Sync/Gates.js';
import { summaryOf } from '../../components/Sensor/DeviceRow.js';
import { IntervalFields } from '../../components/Sensor/IntervalFields.js';
import { SERIAL_INPUT } from '../../components/Sensor/SerialField.js';
import { ChannelFields, OtherFields } from '../../components/Sensor/SettingsFields.js';
import { Banner, Button, Card } from '../../components/ui/index.js';
import { useIntegrations } from '../../hooks/Sensor/useIntegrations.js';
import { NETWORK, OWN_KEY, useSensorLinkForm } from '../../hooks/Sensor/useSensorLinkForm.js';
import { useRecords } from '../../hooks/Sync/useRecords.js';
import { useServerConfig } from '../../hooks/Sync/useServer.js';

export function SensorLinkScreen({ route }) {
  const { gaugeId, ...start } = route.params;
  return <GaugeGate gaugeId={gaugeId}>{(gauge) => <LinkForm gauge={gauge} start={start} />}</GaugeGate>;
}

function LinkForm({ gauge, start }) {
  const navigation = useNavigation();
  const onLinked = ({ id }) => navigation.replace('Sensor', { sensorId: id });
  const { form, gauges, integrationId, device, ...choices } = useSensorLinkForm({ gauge, start, onLinked });
  const fields = device?.fields ?? [];
  const namesakes = useRecords('sensor', { serial: form.values.serial.trim() });
  const isNewDevice = (device?.sensors ?? namesakes).length === 0;
  return (
    <FormScreen form={form} saveTitle="Link sensor">
      {!start.serial && <SourceChoice {...choices} />}
      {integrationId ? (
        <DeviceChoice {...choices} device={device} error={form.errors.serial} />
      ) : (
        <TextField
          label="Sensor serial"
          hint="To add a channel to a sensor that is linked already, give its serial and another field."
          {...SERIAL_INPUT}
          {...form.field('serial')}
        />
      )}
      {(device || !integrationId) && (
        <>
          {gauges.map((one, index) => (
            <ChannelFields
              key={one.id}
              form={form}
              gauge={one}
              fields={fields}
              optional={index > 0}
              named={gauges.length > 1}
            />
          ))}
          {device && <OtherFields form={form} fields={fields} />}
          {isNewDevice && (
            <Card title="Its present intervals">
              <IntervalFields form={form} />
            </Card>
          )}
        </>
      )}
    </FormScreen>
  );
}

function SourceChoice({ source, chooseSource }) {
  const navigation = useNavigation();
  const { sensorNetwork } = useServerConfig();
  const { integrations } = useIntegrations();
  const options = [
    ...(sensorNetwork ? [{ value: NETWORK, label: 'The sensor network' }] : []),
    { value: OWN_KEY, label: SENSOR_PROTOCOLS.direct.name },
    ...integrations.map(({ id, name, protocol }) => ({
      value: id,
      label: `${name} (${SENSOR_PROTOCOLS[protocol].name})`,
    })),
  ];
  return (
    <>
      <ChoiceField label="It reports through" columns={1} options={options} value={source} onChange={chooseSource} />
      {integrations.length === 0 && (
        <Button
          variant="text"
          icon="git-network-outline"
          title="Connect a LoRaWAN network"
          onPress={() => navigation.navigate('Integrations')}
        />
      )}
    </>
  );
}

function DeviceChoice({ heard, device, chooseDevice, error }) {
  const options = heard.devices.map((one) => ({
    value: one.serial,
    label: one.name ? `${one.name} · ${one.id}` : one.id,
    note: [one.sensors.length > 0 && 'Linked', summaryOf(one)].filter(Boolean).join(' · '),
  }));
  const none = options.length === 0;
  const trouble = heard.error?.message ?? device?.problem?.reason;
  return (
    <>
      <SelectField
        label="Device"
        options={options}
        value={device?.serial}
        onChange={chooseDevice}
        disabled={none}
        placeholder={none ? 'Listening…' : undefined}
        hint={device ? undefined : 'A device appears here with its next uplink.'}
        error={error}
      />
      {trouble && <Banner tone="warning" message={trouble} />}
    </>
  );
}
