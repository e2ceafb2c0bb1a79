import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createCaller, signUpAt } from '../../testing/client.js';
import { eventually, startServerProcess } from '../../testing/process.js';
import { createStorage } from '../../testing/server.js';
import { contributionLink, sendAsGuest, succeeds, viewLink } from '../../testing/sharing.js';

test('no token of a link or an invitation reaches the log, even at its most detailed', async (t) => {
  const storage = await createStorage();
  const server = await startServerProcess(storage.env, { logLevel: 'debug' });
  t.after(() => server.stop().then(storage.remove));
  const [owner, anonymous] = [await signUpAt(server.url), createCaller(server.url)];
  const gauge = await owner.createGauge();
  const [view, form] = [await viewLink(owner, gauge.siteId), await contributionLink(owner, gauge)];
  const invite = await succeeds(owner.post(`/sites/${gauge.siteId}/invites`, { email: 'new@example.org' }));

  for (const url of [view.url, `${view.url}/nowhere`, `${view.url}/%E0`, `/invites/${invite.token}`])
    await anonymous.get(url);
  await sendAsGuest(anonymous, form, { photo: Buffer.from('not a photo') });
  await eventually(() => server.logs.some(({ req }) => req?.route === '/contribute/:token'));

  const log = JSON.stringify(server.logs);
  assert.ok(log.includes('/view/:token'));
  for (const token of [view.url.split('/').at(-1), form.url.split('/').at(-1), invite.token])
    assert.ok(!log.includes(token));
});
