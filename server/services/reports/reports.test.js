import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import { after, test } from 'node:test';
import { DAY, MINUTE } from '../../../domain/time.js';
import { issueAndRead } from '../../testing/reports.js';
import { startTestServer, temporaryFolder } from '../../testing/server.js';
import { succeeds, viewLink } from '../../testing/sharing.js';
import { backUp } from '../backup/backUp.js';
import { restore } from '../backup/restore.js';

const server = await startTestServer({ env: { LOG_LEVEL: 'silent' } });
after(() => server.close());
const owner = await server.signUp();

const issue = (siteId, fields) => owner.post(`/sites/${siteId}/reports`, fields);
const storedPdfs = async () =>
  (await fs.readdir(server.dataDir, { recursive: true })).filter((name) => name.endsWith('.pdf'));

test('reports are numbered by site, once however often they are sent, and their bytes never change', async () => {
  const reading = await owner.createReading(await owner.createGauge());
  const { siteId } = reading;
  const id = randomUUID();
  const replies = await Promise.all([{ id }, { id }, {}, { id }].map((fields) => succeeds(issue(siteId, fields))));
  assert.deepEqual([...new Set(replies.map(({ number }) => number))].sort(), [1, 2]);
  assert.equal((await owner.get(`/reports/${id}`)).status, 202);

  await server.runJobs();
  const { body: pdf, headers } = await owner.get(`/reports/${id}`);
  assert.equal(headers.get('content-type'), 'application/pdf');
  await owner.edit('reading', reading.id, { value: 9 });
  await owner.edit('site', siteId, { name: 'Renamed' });
  await server.advance(2 * DAY);
  assert.deepEqual(await succeeds(owner.get(`/reports/${id}`)), pdf);

  const other = await owner.createSite();
  assert.equal((await issue(other.id, { id })).status, 409);
  assert.equal((await issue(siteId, { id: reading.id })).status, 409);
  assert.equal((await succeeds(issue(other.id))).number, 1);
});

test('the next report starts from the last one’s choices, and a preview uses no number', async () => {
  const { siteId } = await owner.createGauge();
  await issueAndRead(server, owner, siteId, { paper: 'letter', withReadings: true, withPhotos: false, onLink: true });
  const preview = await succeeds(owner.post(`/sites/${siteId}/reports/preview`, { commentary: 'Wider 北' }));
  assert.deepEqual([preview.pageCount, preview.unprintable], [1, ['Wider 北']]);
  assert.equal(preview.pages[0].width / preview.pages[0].height, 8.5 / 11);
  const { number, paper, withReadings, withPhotos, onLink, pdf } = await issueAndRead(server, owner, siteId);
  assert.deepEqual([number, paper, withReadings, withPhotos, onLink], [2, 'letter', true, false, false]);
  assert.ok(pdf.includes('/MediaBox [0 0 612 792]'));
});

test('a period that makes no sense is refused, and uses no number', async () => {
  const { id: siteId } = await owner.createSite();
  const elsewhere = await owner.create('visit', {
    siteId: (await owner.createSite()).id,
    startedAt: '2024-01-01T09:00:00Z',
  });
  assert.ok((await issue(siteId, { from: '2024-02-01', to: '2024-01-31' })).body.error.fields.to);
  assert.ok((await issue(siteId, { from: '2999-01-01' })).body.error.fields.from);
  assert.ok((await issue(siteId, { to: '31/01/2024' })).body.error.fields.to);
  assert.equal((await issue(siteId, { visitId: elsewhere.id })).status, 404);
  const { number, to } = await succeeds(issue(siteId, { to: '2999-01-01' }));
  assert.ok(number === 1 && Date.parse(to) <= server.now());
});

test('a link gives only the reports that were put on it, until they are withdrawn', async () => {
  const { siteId } = await owner.createGauge();
  const [link, foreign] = [await viewLink(owner, siteId), await viewLink(owner, (await owner.createSite()).id)];
  const { id, pdf } = await issueAndRead(server, owner, siteId);
  const download = (through) => server.anonymous.get(`${through.url}/reports/${id}`);
  const isShared = async () => [
    (await succeeds(server.anonymous.get(link.url))).includes(id),
    (await download(link)).status,
  ];
  assert.deepEqual(await isShared(), [false, 404]);

  await succeeds(owner.patch(`/reports/${id}`, { onLink: true }));
  assert.deepEqual(await isShared(), [true, 200]);
  assert.deepEqual(await succeeds(download(link)), pdf);
  assert.equal((await download(foreign)).status, 404);

  await succeeds(owner.post(`/reports/${id}/withdraw`));
  assert.deepEqual(await isShared(), [false, 404]);
  assert.equal((await owner.patch(`/reports/${id}`, { onLink: true })).status, 409);
  assert.equal((await owner.fresh(id)).withdrawnBy, owner.user.id);
  assert.deepEqual(await succeeds(owner.get(`/reports/${id}`)), pdf);
});

test('a report is tried again after a fault, and says so if the fault lasts', async (t) => {
  const { siteId } = await owner.createGauge();
  const put = t.mock.method(server.app.photoStore, 'put', () => Promise.reject(new Error('no storage')));
  const lost = await succeeds(issue(siteId));
  await server.advance(2 * MINUTE);
  assert.equal((await owner.fresh(lost.id)).status, 'failed');
  assert.equal((await owner.get(`/reports/${lost.id}`)).status, 409);

  const late = await succeeds(issue(siteId));
  await server.runJobs();
  put.mock.restore();
  await server.advance(5000);
  assert.equal((await owner.fresh(late.id)).status, 'issued');
});

test('reports are in a backup, and go with their site', async (t) => {
  const { id: siteId } = await owner.createSite();
  const { id, pdf } = await issueAndRead(server, owner, siteId);
  const folder = await temporaryFolder();
  t.after(() => fs.rm(folder, { recursive: true }));
  await server.restart({
    async whileDown(config) {
      await backUp(config, folder);
      await fs.rm(path.join(server.dataDir, 'photos'), { recursive: true });
      await restore(config, folder, { replace: true, current: true });
    },
  });
  assert.deepEqual(await succeeds(owner.get(`/reports/${id}`)), pdf);

  const before = await storedPdfs();
  await owner.remove('site', siteId);
  assert.equal((await owner.get(`/reports/${id}`)).status, 404);
  await server.advance(31 * DAY);
  assert.equal((await storedPdfs()).length, before.length - 1);
});
