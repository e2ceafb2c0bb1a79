import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { isDerived } from '../../../domain/points.js';
import { KEPT } from '../../../domain/sensors.js';
import { SelectField } from '../../components/Form/index.js';
import { Banner, Button, Card, EmptyState, ListItem, Loading, Row, Screen, Text } from '../../components/ui/index.js';
import { useGauge, useGauges } from '../../hooks/Gauge/useGauges.js';
import { useHeardDevices } from '../../hooks/Sensor/useIntegrations.js';
import { useOpenSites } from '../../hooks/Site/useSites.js';
import { useNow } from '../../hooks/ui/useNow.js';
import { useHeader } from '../../navigation/useHeader.js';
import { formatContact, formatField, formatSignal } from '../../utils/sensorWording.js';

/** A device that an integration has heard, linked or not. */
export function DeviceScreen({ route }) {
  const { integrationId, serial } = route.params;
  const { devices, error, loading } = useHeardDevices(integrationId, serial);
  const [device] = devices;
  const now = useNow();
  useHeader(device?.name ?? serial);
  if (loading) return <Loading />;
  if (!device) {
    const message = error?.message ?? `Nothing has come from it in the last ${KEPT.days} days.`;
    return <EmptyState icon="radio-outline" title="This device is not here" message={message} />;
  }
  return (
    <Screen>
      {device.problem && <Banner tone="warning" message={device.problem.reason} />}
      <Card title="Gauges">
        {device.sensors.map((sensor) => (
          <LinkedGauge key={sensor.id} sensor={sensor} />
        ))}
        <GaugeChoice device={{ integrationId, serial: device.serial }} firstSiteId={device.sensors[0]?.siteId} />
      </Card>
      <Card title="Latest values">
        {device.fields.map((field) => (
          <Row key={field.path} label={field.path} value={formatField(field)} />
        ))}
        {device.fields.length === 0 && <Text tone="secondary">It has sent no decoded figure yet.</Text>}
      </Card>
      <Card title="Device">
        <Row label="EUI" value={device.id} />
        <Row label="Last contact" value={formatContact(device, now)} />
        <Row label="Signal" value={formatSignal(device)} />
      </Card>
    </Screen>
  );
}

function LinkedGauge({ sensor }) {
  const navigation = useNavigation();
  const title = useGauge(sensor.gaugeId)?.label ?? 'A deleted gauge';
  const open = () => navigation.navigate('Sensor', { sensorId: sensor.id });
  return <ListItem icon="analytics-outline" title={title} subtitle={`Reads “${sensor.valueField}”`} onPress={open} />;
}

function GaugeChoice({ device, firstSiteId }) {
  const navigation = useNavigation();
  const focused = useIsFocused();
  const sites = useOpenSites().filter(({ mayManage }) => mayManage);
  const [siteId = firstSiteId ?? sites[0]?.id, setSiteId] = useState();
  const free = useGauges(siteId).filter((gauge) => !gauge.sensorId && gauge.status === 'active' && !isDerived(gauge));
  if (sites.length === 0) return <Text tone="secondary">Create a site and a gauge first, and then link it here.</Text>;
  return (
    <>
      {sites.length > 1 && (
        <SelectField
          label="Site"
          options={sites.map(({ id, name }) => ({ value: id, label: name }))}
          value={siteId}
          onChange={setSiteId}
        />
      )}
      {free.length > 0 && (
        <SelectField
          // The dropdown would go on showing a choice that was not carried through.
          key={focused}
          label="Link it to"
          placeholder="Choose a gauge…"
          options={free.map(({ id, label, model }) => ({ value: id, label, note: model }))}
          onChange={(gaugeId) => navigation.navigate('SensorLink', { gaugeId, ...device })}
        />
      )}
      <Button
        variant="text"
        icon="add"
        title="Add a gauge"
        onPress={() => navigation.navigate('GaugeForm', { siteId })}
      />
    </>
  );
}
