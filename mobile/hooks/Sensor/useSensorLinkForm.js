import { useState } from 'react';
import { isDerived } from '../../../domain/points.js';
import { DEFAULT_INTERVAL_MIN, linkSchema } from '../../../domain/schemas/sensors.js';
import { proposeOtherFields } from '../../../domain/sensorFields.js';
import { channelValues, checkSettings, intervalsOf, keyFor, proposedChannel } from '../../utils/sensorEntry.js';
import { checkWith, useForm } from '../Form/useForm.js';
import { useGauges } from '../Gauge/useGauges.js';
import { useServerConfig } from '../Sync/useServer.js';
import { useHeardDevices } from './useIntegrations.js';
import { useSensorLink } from './useSensorLink.js';

/** The ways in that are no integration. */
export const [NETWORK, OWN_KEY] = ['network', 'ownKey'];

const NO_FIELDS = [];

/** The pace at which a device was heard, to the nearest five minutes, within what can be declared. */
function heardIntervals(device) {
  const heard = device?.intervalMin && Math.max(10, Math.round(device.intervalMin / 5) * 5);
  const minutes = heard || DEFAULT_INTERVAL_MIN;
  return { measureIntervalMin: Math.min(minutes, 1440), transmitIntervalMin: Math.min(minutes, 10_080) };
}

function initialValues(gauges, { integrationId, device }) {
  const fields = device?.fields ?? NO_FIELDS;
  const typed = (gauge) => channelValues(gauge, { path: gauge.axis ?? 'value' });
  const {
    tempField,
    humidityField,
    batteryField,
    batteryFullV = null,
    batteryEmptyV = null,
  } = device?.sensors[0] ?? proposeOtherFields(fields);
  return Object.assign(
    { serial: '' },
    ...gauges.map((gauge) => (integrationId ? proposedChannel(gauge, fields) : typed(gauge))),
    { tempField, humidityField, batteryField, batteryFullV, batteryEmptyV },
    heardIntervals(device),
  );
}

/** Links one device to a gauge, and to any other axes of its point. `start` may name an `integrationId` and a `serial`. */
export function useSensorLinkForm({ gauge, start, onLinked }) {
  const { link } = useSensorLink();
  const { sensorNetwork } = useServerConfig();
  const [source, setSource] = useState(start.integrationId ?? (sensorNetwork ? NETWORK : OWN_KEY));
  const [heardSerial, setHeardSerial] = useState(start.serial ?? null);
  const integrationId = [NETWORK, OWN_KEY].includes(source) ? null : source;
  const heard = useHeardDevices(integrationId);
  const device = heard.devices.find(({ serial }) => serial === heardSerial);

  const isFreeAxis = (other) =>
    other.pointId === gauge.pointId && other.id !== gauge.id && !other.sensorId && !isDerived(other);
  const siteGauges = useGauges(gauge.siteId);
  const [gauges] = useState(() => [gauge, ...(gauge.pointId ? siteGauges.filter(isFreeAxis) : [])]);
  // Gauge id → its sensor, so that trying again after a failure goes on from there.
  const [linked] = useState(() => new Map());

  function check(values) {
    const chosen = gauges.filter((one, index) => index === 0 || values[keyFor('valueField', one)]);
    const serial = integrationId ? device?.serial : values.serial;
    const shared = { serial, integrationId, ownKey: source === OWN_KEY, ...intervalsOf(values) };
    const common = checkWith(linkSchema)({ ...shared, gaugeId: gauge.id });
    const each = chosen.map((one) => checkSettings(values, one));
    const errors = Object.assign({}, common.errors, ...each.map((one) => one.errors));
    if (Object.keys(errors).length > 0) return { errors };
    return { fields: each.map(({ fields }, index) => ({ ...common.fields, ...fields, gaugeId: chosen[index].id })) };
  }

  const form = useForm({
    initial: initialValues(gauges, { integrationId, device }),
    check,
    async onSubmit(links) {
      for (const { gaugeId, serial, ...settings } of links) {
        if (!linked.has(gaugeId)) linked.set(gaugeId, await link(gaugeId, serial, settings));
      }
      onLinked(linked.get(gauge.id));
    },
  });

  function chooseSource(next) {
    // The fields picked for one device mean nothing for another.
    if (integrationId || ![NETWORK, OWN_KEY].includes(next)) form.reset();
    setSource(next);
  }
  function chooseDevice(serial) {
    form.reset();
    setHeardSerial(serial);
  }
  return { form, gauges, source, chooseSource, integrationId, heard, device, chooseDevice };
}
