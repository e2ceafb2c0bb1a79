import { alertRecipients } from '../data/alertRecipients.js';
import { createCaller, formOf } from './client.js';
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
  const names = ['owner', 'member', 'removed', 'stranger', 'colleague'];
  return Object.fromEntries(await Promise.all(names.map(async (name) => [name, await server.signUp()])));
}

/**
 * A new site with one record of every kind, all made by its owner. `actors` maps each kind of caller to a caller that
 * presents the only secret it has: a session's token, a link's token or, for nobody, none.
 */
export async function buildScene(server, { owner, member, removed, stranger, colleague }) {
  const site = await owner.createSite();
  const siteId = site.id;
  const invite = () => succeeds(owner.post(`/sites/${siteId}/invites`, {}));
  for (const person of [member, removed, colleague])
    await succeeds(person.post(`/invites/${(await invite()).token}/accept`));

  const gauge = await owner.createGauge({ siteId });
  const formerReading = await removed.createReading(gauge);
  await succeeds(owner.delete(`/sites/${siteId}/members/${removed.user.id}`));
  const rule = { gaugeId: gauge.id, series: 'raw', op: 'gt', value: 1, recipients: ['client@example.org'] };
  const threshold = await owner.create('threshold', rule);
  const reading = await owner.createReading(gauge, { value: 2 });
  const [view, form] = [await viewLink(owner, siteId), await contributionLink(owner, gauge)];
  const holderOf = (link) => createCaller(server.url, link.url.split('/').at(-1));

  return {
    site,
    gauge,
    reading,
    formerReading,
    threshold,
    colleague,
    link: view,
    zone: await owner.create('zone', { siteId, name: 'Cellar' }),
    reply: await owner.create('reply', { readingId: reading.id, text: 'Seen' }),
    photo: await succeeds(owner.uploadPhoto(reading, await plainJpeg())),
    alert: owner.all('alert').find(({ gaugeId }) => gaugeId === gauge.id),
    member: owner.all('member').find((one) => one.siteId === siteId && one.userId === colleague.user.id),
    invite: await invite(),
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
      owner,
    },
  };
}
