import { calibrationEdit, isSameCalibration } from '../../../domain/calibration.js';
import { indexById } from '../../../domain/collections.js';
import { impliedByGaugeEdit } from '../../../domain/gaugeEdits.js';
import { checkFields } from '../../../domain/schemas/records.js';
import { toIso, toMs } from '../../../domain/time.js';
import { invalidFields } from '../../errors.js';
import { recordReadings } from './record.js';

/**
 * Gives a gauge the calibration of a sensor or a file, for whatever follows its latest reading. `reason` is as for
 * `calibrationEdit`. The gauge must have been read under its site's lock, and is updated in place.
 */
export async function setCalibration(transaction, gauge, calibration, reason) {
  if (isSameCalibration(gauge, calibration)) return;
  const lastEvent = Math.max(gauge.latest?.takenAt ?? 0, ...gauge.replacements.map(({ at }) => toMs(at)));
  const edit = calibrationEdit(gauge, calibration, reason, toIso(lastEvent + 1));
  const { fields, errors } = checkFields('gauge', edit, { current: gauge });
  if (errors) throw invalidFields(errors);

  const before = { ...gauge };
  Object.assign(gauge, fields, impliedByGaugeEdit(before, fields));
  await recordReadings(transaction, indexById([gauge]), [], { gaugeChanges: [{ before, after: gauge }] });
}
