import { createHash, randomUUID } from 'node:crypto';
import { figuresOf } from '../../../domain/calibration.js';
import { figureError, gaugeFigures } from '../../../domain/figures.js';
import { indexById } from '../../../domain/collections.js';
import { MAX_PHOTO_BYTES } from '../../../domain/limits.js';
import { GUEST_READINGS_PER_HOUR } from '../../../domain/links.js';
import { parseDecimal } from '../../../domain/numbers.js';
import { photoDate } from '../../../domain/photos.js';
import { FieldError } from '../../../domain/schemas/fieldError.js';
import { checkFields } from '../../../domain/schemas/records.js';
import { guestName } from '../../../domain/schemas/sharing.js';
import { siteUnits } from '../../../domain/sites.js';
import { HOUR } from '../../../domain/time.js';
import { links } from '../../data/links.js';
import { photos } from '../../data/photos.js';
import { readings } from '../../data/readings.js';
import { invalidFields, Refusal, tooOften } from '../../errors.js';
import { timeInFile } from '../photos/dates.js';
import { storePhotoFiles } from '../photos/files.js';
import { recordReadings } from '../readings/record.js';
import { writeSites } from '../transaction.js';
import { requireLink } from './access.js';

const refusedPhoto = ({ status, code, message }) => new Refusal(status, code, message, { fields: { photo: message } });

/** `{asRead, error}` for a value typed in the site's units. The form names its unit, as that may change while it is open. */
function checkValue({ site, gauge }, typed) {
  const unit = gaugeFigures(gauge, siteUnits(site)).readUnit();
  if (typed.unit && typed.unit !== unit.symbol)
    return { error: `The unit has changed from ${typed.unit} to ${unit.symbol}` };
  const figure = parseDecimal(String(typed.value ?? ''));
  const asRead = Number.isFinite(figure) ? unit.store(figure) : figure;
  const error = figureError(gauge, { asRead });
  return { asRead, error: error instanceof FieldError ? error.wordedIn(unit) : error };
}

function checkForm(shared, { fields: typed, file, tooLarge }) {
  const { asRead, error: valueError } = checkValue(shared, typed);
  // A browser counts a line break as one character, and sends two.
  const comment =
    String(typed.comment ?? '')
      .replaceAll('\r\n', '\n')
      .trim() || null;
  const { fields, errors = {} } = checkFields('reading', { comment }, { current: {} });
  if (valueError) errors.value = valueError;
  const name = guestName.safeParse(typed.name ?? '');
  if (name.error) errors.name = name.error.issues[0].message;
  if (tooLarge) {
    const message = `The photo is larger than ${MAX_PHOTO_BYTES / 1024 / 1024} MB`;
    throw refusedPhoto({ status: 413, code: 'too_large', message });
  }
  if (!file?.size) errors.photo = 'A photo of the gauge is required';
  if (Object.keys(errors).length > 0) throw invalidFields(errors);
  return { ...fields, asRead, guestName: name.data || null };
}

/** The times of the link's accepted readings in the last hour. Refuses if there is no room for another. */
function usesWithRoom(link, now) {
  const uses = (link.recentUses ?? []).filter((at) => at > now - HOUR);
  if (uses.length >= GUEST_READINGS_PER_HOUR) throw tooOften('readings through this link', uses[0] + HOUR - now);
  return uses;
}

/** The same form sent twice with the same content, by a double tap or a reload, is one reading. */
function readingIdOf(link, { fields, file }) {
  if (!fields.formId) return randomUUID();
  const hex = createHash('sha256')
    .update(JSON.stringify([link.id, fields]))
    .update(file.sha256)
    .digest('hex');
  return hex.replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, '$1-$2-4$3-a$4-$5');
}

/** Takes a guest's form, as `readParts` gives it, into the owner's approval queue. */
export async function contribute(app, { link: opened, site, gauge }, upload) {
  const fields = checkForm({ site, gauge }, upload);
  const id = readingIdOf(opened, upload);
  const admit = async (db, now) => {
    const shared = await requireLink(db, 'contribute', opened.token, now);
    return (await readings.byId(db, id)) ? null : { ...shared, uses: usesWithRoom(shared.link, now) };
  };
  // Asked first to spare decoding a photo that would be refused, and again under the lock.
  if (!(await admit(app.db, app.now()))) return fields;

  const photoId = randomUUID();
  const stored = await storePhotoFiles(app, photoId, upload.file).catch((error) => {
    throw error instanceof Refusal ? refusedPhoto(error) : error;
  });
  const photoTime = await timeInFile(app, upload.file, gauge.siteId);
  await writeSites(app, [gauge.siteId], async (transaction) => {
    const admitted = await admit(transaction.db, transaction.now);
    if (!admitted) return;
    const { link, uses } = admitted;
    const common = { siteId: link.siteId, gaugeId: gauge.id, takenAt: transaction.now, createdAt: transaction.now };
    const reading = readings.build({
      ...fields,
      ...figuresOf(admitted.gauge, fields),
      ...common,
      id,
      source: 'guest',
      approval: 'pending',
    });
    await recordReadings(transaction, indexById([admitted.gauge]), [{ before: null, after: reading }]);
    await transaction.insert(photos, [
      photos.build({ ...common, ...stored, ...photoDate(photoTime, reading), id: photoId, readingId: id }),
    ]);
    await links.upsert(transaction.db, [{ ...link, recentUses: [...uses, transaction.now] }]);
  });
  return fields;
}
