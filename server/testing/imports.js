import assert from 'node:assert/strict';
import ExcelJS from 'exceljs';
import { formOf } from './client.js';

/** The bytes of a workbook, from the rows of each sheet by its name. */
export async function workbook(sheets, properties = {}) {
  const book = new ExcelJS.Workbook();
  Object.assign(book.properties, properties);
  for (const [name, rows] of Object.entries(sheets)) book.addWorksheet(name).addRows(rows);
  return Buffer.from(await book.xlsx.writeBuffer());
}

/** Posts a file with those of `fields` that have a value. A mapping goes as JSON. */
export async function postFile(user, path, file, { mapping, ...fields } = {}) {
  const given = Object.entries({ ...fields, mapping: JSON.stringify(mapping) }).filter(([, value]) => value != null);
  return user.post(path, formOf({ ...Object.fromEntries(given), file: Buffer.from(await file) }));
}

export async function proposalFor(user, site, file, fields) {
  const { status, body } = await postFile(user, `/sites/${site.id}/import/columns`, file, fields);
  assert.equal(status, 200, body.error?.message);
  return body.proposal;
}

/** Imports a file into a site as proposed, with any `answers` laid over the proposal. */
export async function importAsProposed(user, site, file, { answers, ...fields } = {}) {
  const mapping = { ...(await proposalFor(user, site, file)), ...answers };
  return postFile(user, `/sites/${site.id}/import`, file, { mapping, ...fields });
}

/** Oldest first. */
export const readingsOf = async (user, gauge) =>
  (await user.get(`/gauges/${gauge.id}/readings?limit=1000`)).body.readings.reverse();

/** Each gauge of a site by its label, with what `pick` takes from each of its readings. */
export async function readingsByLabel(user, site, pick = ({ value }) => value) {
  await user.sync();
  const gauges = user.all('gauge').filter(({ siteId }) => siteId === site.id);
  return Object.fromEntries(
    await Promise.all(gauges.map(async (one) => [one.label, (await readingsOf(user, one)).map(pick)])),
  );
}
