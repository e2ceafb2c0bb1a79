import assert from 'node:assert/strict';
import { formOf } from './client.js';
import { plainJpeg } from './images.js';

/** The body of a call that must succeed. */
export async function succeeds(call) {
  const { status, body } = await call;
  assert.equal(status, 200, JSON.stringify(body));
  return body;
}

export const viewLink = (owner, siteId, fields) =>
  succeeds(owner.post(`/sites/${siteId}/links`, { kind: 'view', ...fields }));

export const contributionLink = (owner, gauge, fields) =>
  succeeds(owner.post(`/sites/${gauge.siteId}/links`, { kind: 'contribute', gaugeId: gauge.id, ...fields }));

/** Posts the guest form, filled in validly apart from `fields`. */
export const sendAsGuest = async (caller, link, fields) =>
  caller.post(
    link.url,
    formOf({ value: '0.7', name: 'Tess Tenant', comment: '', photo: await plainJpeg(), ...fields }),
  );

/** Every item of a paged list. */
export async function allItems(caller, path, query = {}) {
  const { items, next } = await succeeds(caller.get(`${path}?${new URLSearchParams(query)}`));
  return next ? [...items, ...(await allItems(caller, path, { ...query, after: next }))] : items;
}
