import { usesWebhook } from '../../../domain/sensors.js';
import { checkSettings, keyFor, withKeysFor } from '../../utils/sensorEntry.js';
import { useForm } from '../Form/useForm.js';
import { useGaugeQuestions } from '../Gauge/useGaugeQuestions.js';
import { useServerQuery } from '../Sync/useServerQuery.js';
import { useSensorActions } from './useSensorActions.js';

const OTHER_SETTINGS = ['tempField', 'humidityField', 'batteryField', 'batteryFullV', 'batteryEmptyV'];

/** Gives the `form`, and the `fields` that the device has lately sent. */
export function useSensorSettingsForm({ sensor, gauge, onSaved }) {
  const { changeSettings } = useSensorActions(sensor);
  const { askWhyRecalibrated } = useGaugeQuestions(sensor.siteId);
  const { data, loading } = useServerQuery(usesWebhook(sensor) ? `/sensors/${sensor.id}/fields` : null, {
    refreshKey: sensor.lastSeenAt,
  });
  const { valueField, offset, scale } = sensor;
  const form = useForm({
    initial: {
      ...withKeysFor(gauge, { valueField, offset, scale }),
      ...Object.fromEntries(OTHER_SETTINGS.map((name) => [name, sensor[name] ?? null])),
    },
    check: (values) => checkSettings(values, gauge),
    async onSubmit(settings, { changes }) {
      const isRecalibrated = ['offset', 'scale'].some((name) => keyFor(name, gauge) in changes);
      const reason = Boolean(gauge.latest) && isRecalibrated && (await askWhyRecalibrated(gauge, { byHand: false }));
      if (reason === null) return;
      await changeSettings({ ...settings, recompute: reason === 'mistake' });
      onSaved();
    },
  });
  return { form, fields: data?.fields ?? [], loading };
}
