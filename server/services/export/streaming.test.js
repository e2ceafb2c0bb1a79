import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import net from 'node:net';
import { after, before, test } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';
import { addLoggedReadings } from '../../testing/loggedReadings.js';
import { startTestServer } from '../../testing/server.js';
import { PAGE_SIZE } from './rows.js';

// Far more than the buffers between server and client hold, and random, so that compression does not shrink it.
const PAGES = 40;
const COMMENT_BYTES = 1500;

let server, owner, gauge;
before(async () => {
  server = await startTestServer({ env: { LOG_LEVEL: 'silent' } });
  owner = await server.signUp();
  gauge = await owner.createGauge();
  await addLoggedReadings(server.app, gauge, PAGES * PAGE_SIZE, {
    get comment() {
      return randomBytes(COMMENT_BYTES).toString('base64');
    },
  });
});
after(() => server.close());

/** Counts the pages of readings that the real database gives, and makes the one numbered `failAt` fail. */
function watchPages(context, { failAt } = {}) {
  const { app } = server;
  const { db } = app;
  const seen = { pages: 0 };
  app.db = db.withPlugin({
    transformQuery: ({ node }) => node,
    async transformResult({ result }) {
      if (!result.rows[0]?.comment || ++seen.pages !== failAt) return result;
      // Node reports a reset that comes on the heels of unread data as a plain end, so the client catches up first.
      await pause(300);
      throw new Error('the disk failed');
    },
  });
  context.after(() => (app.db = db));
  return seen;
}

async function settled(seen) {
  let earlier;
  do {
    earlier = seen.pages;
    await pause(300);
  } while (seen.pages !== earlier);
  return earlier;
}

const pathOf = (format) => `/sites/${gauge.siteId}/export?format=${format}`;

function connect(format, version = '1.1') {
  const { hostname, port } = new URL(server.url);
  const socket = net.connect(port, hostname);
  socket.write(`GET ${pathOf(format)} HTTP/${version}\r\nHost: test\r\nAuthorization: Bearer ${owner.token}\r\n\r\n`);
  return socket;
}

for (const format of ['csv', 'xlsx', 'zip']) {
  test(`a ${format} export waits for a slow client, and stops when it leaves`, async (context) => {
    const seen = watchPages(context);
    const socket = connect(format);
    await once(socket, 'readable');
    assert.ok((await settled(seen)) < PAGES);
    socket.destroy();
    assert.ok((await settled(seen)) < PAGES);
  });

  test(`a ${format} export that fails part-way never looks whole`, async (context) => {
    watchPages(context, { failAt: 3 });
    await assert.rejects(owner.get(pathOf(format)), /terminated/);
  });
}

test('a proxy that speaks HTTP/1.0 sees the failure too', async (context) => {
  watchPages(context, { failAt: 3 });
  await assert.rejects(once(connect('csv', '1.0').resume(), 'end'), { code: 'ECONNRESET' });
});

test('a stalled download does not keep the server from stopping', async () => {
  const socket = connect('csv');
  await once(socket, 'readable');
  const closed = new Promise((resolve) => socket.on('error', resolve).on('end', resolve));
  await server.restart();
  socket.resume();
  await closed;
  assert.equal((await server.anonymous.get('/health')).status, 200);
});
