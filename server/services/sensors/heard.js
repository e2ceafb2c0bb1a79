import { distinct, indexById } from '../../../domain/collections.js';
import { isHousekeeping } from '../../../domain/sensorFields.js';
import { KEPT, serialKeyOf } from '../../../domain/sensors.js';
import { CLOCK_TOLERANCE, MINUTE, toIso } from '../../../domain/time.js';
import { devicesHeardBy, heardDevices, keptUplinks } from '../../data/heardDevices.js';
import { hashSecret } from '../secrets.js';
import { dateFigures, uplinkTime } from './clocks.js';

// Every uplink is kept for a while, whether or not a gauge took it: a second axis may be linked days after the first.

const FIELDS_SHOWN = 100;

/** Where a linked channel's uplinks are kept. That of a device not yet linked is `{integrationId, serial}`. */
export const heardIdOf = ({ integrationId, deviceId, serial }) => `${integrationId ?? deviceId} ${serialKeyOf(serial)}`;

function newestFields(fields, figures) {
  const newest = new Map(fields.map((field) => [field.path, field]));
  for (const { path, value, unit, takenAt } of figures) {
    if (!(newest.get(path)?.takenAt > takenAt)) newest.set(path, { path, value, unit, takenAt });
  }
  const all = [...newest.values()];
  return all.length > FIELDS_SHOWN ? all.sort((a, b) => b.takenAt - a.takenAt).slice(0, FIELDS_SHOWN) : all;
}

/** What one transaction hears. `open` the devices first, and `save` at the end. */
export class HeardDevices {
  #rows = new Map();
  #kept = new Map();

  constructor({ db, now }) {
    Object.assign(this, { db, now });
  }

  /** Each is as for `heardIdOf`. One with no `deviceId` is not linked, and gets no row once its integration is full. */
  async open(devices) {
    const wanted = new Map(devices.map((device) => [heardIdOf(device), device]).filter(([id]) => !this.#rows.has(id)));
    const stored = indexById(await heardDevices.byIds(this.db, [...wanted.keys()]));
    const strangers = [...wanted].flatMap(([id, device]) => (stored.has(id) || device.deviceId ? [] : device));
    const counts = await devicesHeardBy(this.db, distinct(strangers, 'integrationId'));
    for (const [id, { integrationId, deviceId, serial }] of wanted) {
      const count = counts.get(integrationId);
      if (!stored.has(id) && !deviceId && count && count.deviceCount++ >= KEPT.devices) continue;
      const blank = { id, sourceId: integrationId ?? deviceId, serial, fields: [], uplinkCount: 0 };
      this.#rows.set(id, { ...(stored.get(id) ?? heardDevices.build(blank)), lastSeenAt: this.now });
    }
  }

  has(device) {
    return this.#rows.has(heardIdOf(device));
  }

  /** The oldest gives way to the newest, because their ids go round. */
  keep(device, { figures, takenAt }) {
    const row = this.#rows.get(heardIdOf(device));
    const id = `${row.id} ${row.uplinkCount++ % KEPT.uplinks}`;
    const sound = figures.filter((figure) => figure.takenAt <= this.now + CLOCK_TOLERANCE);
    row.fields = newestFields(row.fields, sound);
    this.#kept.set(id, { id, heardId: row.id, figures: sound, takenAt, receivedAt: this.now });
  }

  /** Notes and keeps an uplink, and gives it with a time on each figure. */
  hear(device, uplink, arrivedAt) {
    const row = this.#rows.get(heardIdOf(device));
    const reason = uplink.problem ?? uplink.note;
    Object.assign(row, { name: uplink.name ?? row.name, signalDbm: uplink.signalDbm ?? row.signalDbm });
    if (reason) row.problem = { at: toIso(this.now), reason };
    if (uplink.figures.length === 0) return uplink;

    const [hash, last] = [hashSecret(JSON.stringify(uplink)), row.lastUplink];
    // An uplink that has to be dated by its arrival must still be known when it comes again.
    const isRepeat = last?.hash === hash && arrivedAt - last.takenAt < CLOCK_TOLERANCE;
    const takenAt = uplinkTime(uplink, arrivedAt) ?? (isRepeat ? last.takenAt : arrivedAt);
    const figures = dateFigures(uplink.figures, takenAt);
    if (last?.hash !== hash || last.takenAt !== takenAt) this.keep(device, { figures, takenAt });
    if (takenAt - last?.takenAt >= MINUTE) row.intervalMin = Math.round((takenAt - last.takenAt) / MINUTE);
    Object.assign(row, { lastUplink: { hash, takenAt }, problem: null });
    return { ...uplink, figures };
  }

  async save() {
    await heardDevices.upsert(this.db, [...this.#rows.values()]);
    await keptUplinks.upsert(this.db, [...this.#kept.values()]);
  }
}

export const describeHeard = (row) => ({
  ...heardDevices.toWire(row),
  fields: row.fields
    .map(({ path, value, unit }) => ({ path, value, unit }))
    .sort((a, b) => isHousekeeping(a) - isHousekeeping(b)),
});
