import { alertRecipients } from '../data/alertRecipients.js';
import { makeReport } from '../services/reports/make.js';
import { createCaller, formOf } from './client.js';
import { createMissingExamples } from './examples.js';
import { plainJpeg } from './images.js';
import { linkTestSensor } from './sensors.js';
import { contributionLink, succeeds, viewLink } from './sharing.js';

export const IMPORT_FORM = {
  timeColumn: 'Date',
  valueColumn: 'Width',
  file: Buffer.from('Date,Width\n2024-01-02,0.4\n'),
};

/** The accounts, which can serve any number of scenes. `colleague` is a member whom the others act upon. */
export async function signUpCast(server) {
  const names = ['owner', 'engineer', 'member', 'removed', 'stranger', 'colleague'];
  return Object.fromEntries(await Promise.all(names.map(async (name) => [name, await server.signUp()])));
}

/** Invites people by `path`, which is a site's or an organisation's. */
async function admit(owner, path, { engineer, ...others }) {
  for (const person of [engineer, ...Object.values(others)]) {
    const { token } = await succeeds(
      owner.post(`${path}/invites`, { role: person === engineer ? 'engineer' : 'member' }),
    );
    await succeeds(person.post(`/invites/${token}/accept`));
  }
}

/**
 * A new site with one record of every kind, all made by its owner. `actors` maps each kind of caller to a caller that
 * presents the only secret it has: a session's token, a link's token or, for nobody, none.
 *
 * With `inOrganisation`, the site is an organisation's: the owner is its admin, the others are on its staff or were
 * removed from it, and the stranger is the admin of another.
 */
export async function buildScene(
  server,
  { owner, engineer, member, removed, stranger, colleague },
  { inOrganisation } = {},
) {
  const found = (admin) => inOrganisation && succeeds(admin.post('/organisations', { name: 'Practice' }));
  const [organisation] = await Promise.all([owner, stranger].map(found));
  const site = await owner.createSite({ organisationId: organisation?.id });
  const siteId = site.id;
  const team = organisation ? `/organisations/${organisation.id}` : `/sites/${siteId}`;
  await admit(owner, team, { engineer, member, removed, colleague });

  const gauge = await owner.createGauge({ siteId });
  const formerReading = await removed.createReading(gauge);
  await succeeds(owner.delete(`${team}/members/${removed.user.id}`));
  const rule = { gaugeId: gauge.id, series: 'raw', op: 'gt', value: 1, recipients: ['client@example.org'] };
  const threshold = await owner.create('threshold', rule);
  const reading = await owner.createReading(gauge, { value: 2 });
  const [view, form] = [await viewLink(owner, siteId), await contributionLink(owner, gauge)];
  const report = await succeeds(owner.post(`/sites/${siteId}/reports`, { onLink: true }));
  const holderOf = (link) => createCaller(server.url, link.url.split('/').at(-1));

  const scene = {
    organisation,
    site,
    gauge,
    reading,
    formerReading,
    threshold,
    trigger: await owner.create('trigger', { ...rule, siteId, level: 'amber', type: 'tilt' }),
    colleague,
    link: view,
    report,
    finishReport: () => makeReport(server.app, { reportId: report.id }),
    point: await owner.create('point', { siteId, label: 'Gable', layout: 'two-axis' }),
    zone: await owner.create('zone', { siteId, name: 'Cellar' }),
    reply: await owner.create('reply', { readingId: reading.id, text: 'Seen' }),
    photo: await succeeds(owner.uploadPhoto(reading, await plainJpeg())),
    alert: owner.all('alert').find(({ gaugeId }) => gaugeId === gauge.id),
    member: owner.all('member').find((one) => one.siteId === siteId && one.userId === colleague.user.id),
    invite: await succeeds(owner.post(`/sites/${siteId}/invites`, {})),
    inviteToStaff: () => succeeds(owner.post(`${team}/invites`, {})),
    sensor: await linkTestSensor(server, owner, { gauge: await owner.createGauge({ siteId, kind: 'connected' }) }),
    spareGauge: await owner.createGauge({ siteId, kind: 'connected' }),
    recipient: (await alertRecipients.whereAny(server.app.db, 'siteId', [siteId]))[0],
    addImport: () => succeeds(owner.post(`/gauges/${gauge.id}/import`, formOf(IMPORT_FORM))),
    actors: {
      nobody: server.anonymous,
      guest: holderOf(form),
      viewer: holderOf(view),
      stranger,
      removed,
      member,
      engineer,
      owner,
    },
  };
  return { ...scene, ...(await createMissingExamples(owner, { siteId, gaugeId: gauge.id, readingId: reading.id })) };
}
