import { randomUUID } from 'node:crypto';
import { distinct } from '../../domain/collections.js';
import { DAY, toIso } from '../../domain/time.js';
import { formOf, signUpAt } from '../../server/testing/client.js';
import { succeeds, viewLink } from '../../server/testing/sharing.js';
import { seededRandom } from '../random.js';
import { createSimulatedSensor, simulatedCrack } from '../sensor.js';
import { drawLogo, drawPlan, SHEET } from './drawings.js';
import { simulateVisits } from './history.js';
import { JOBS, STAFF } from './jobs.js';

export const SAMPLE_ACCOUNT = {
  email: 'demo@example.org',
  password: 'simulated data',
  displayName: 'Demo (simulated)',
};

// A serial that the network knows and no gauge has, for trying out linking.
export const SPARE_SERIAL = 'SIM-SPARE';

const SENSOR_HISTORY = 400 * DAY;
const FASTEST = { measureIntervalMin: 10, transmitIntervalMin: 10 };
const G1 = { resolution: 0.1, baseLengthMm: 140 };
const CONNECTED = { kind: 'connected', model: 'Simulated', resolution: 0.01 };
const ACTIONS = { amber: 'Tell the client, and read twice as often', red: 'Stop the works, and inspect within a day' };

async function foundFirm(url, now) {
  const admin = await signUpAt(url, SAMPLE_ACCOUNT, now);
  const { id } = await succeeds(admin.post('/organisations', { name: 'Lintel & Sill (simulated)' }));
  await succeeds(admin.post(`/organisations/${id}/logo`, formOf({ file: await drawLogo() })));
  const people = [admin];
  for (const { displayName, role } of STAFF) {
    const email = `${displayName.split(' ')[0].toLowerCase()}@example.org`;
    const person = await signUpAt(url, { ...SAMPLE_ACCOUNT, displayName, email }, now);
    const { token } = await succeeds(admin.post(`/organisations/${id}/invites`, { role }));
    await succeeds(person.post(`/invites/${token}/accept`));
    people.push(person);
  }
  return { organisationId: id, admin, people };
}

/** Gives the job's gauges, each with its `record`. */
async function addGauges(admin, siteId, { gauges, plans = {} }) {
  const [zoneIds, planIds] = [{}, {}];
  for (const name of distinct(gauges, 'zone')) {
    zoneIds[name] = (await admin.create('zone', { siteId, name })).id;
    const file = await drawPlan(
      plans[name],
      distinct(
        gauges.filter(({ zone }) => zone === name),
        'at',
      ),
    );
    planIds[name] = (await succeeds(admin.post(`/sites/${siteId}/plans`, formOf({ id: randomUUID(), name, file })))).id;
  }
  const made = [];
  for (const gauge of gauges) {
    const { label, zone, at, sensor, fields = sensor ? CONNECTED : G1 } = gauge;
    const pin = at && { planId: planIds[zone], x: at[0] / SHEET.width, y: at[1] / SHEET.height };
    made.push({ ...gauge, record: await admin.createGauge({ siteId, label, zoneId: zoneIds[zone], pin, ...fields }) });
  }
  return made;
}

async function addSensor({ admin, url, network, now }, { record, crack, sensor: given }) {
  const { daysPaid = 300, goesSilent = false, ...state } = given;
  const serial = `SIM-${String(network.devices.size).padStart(3, '0')}`;
  network.devices.set(serial, toIso(now() + daysPaid * DAY).slice(0, 10));
  await succeeds(admin.post('/sensors', { serial, gaugeId: record.id, ...FASTEST }));

  const since = now() - SENSOR_HISTORY;
  const measure = simulatedCrack({ ...crack, since });
  const sensor = createSimulatedSensor({ url, key: network.key, serial, measure, startAt: since, ...state });
  await sensor.runUntil(now());
  if (sensor.lastError) throw sensor.lastError;
  return Object.assign(sensor, FASTEST, { silent: goesSilent });
}

async function addPaperwork({ admin, now }, siteId, { levels, diary = [], links, report }) {
  for (const [rank, [level, action]] of Object.entries(ACTIONS).entries()) {
    const rule = { type: 'crack', series: 'movement', op: 'absGt', value: levels[rank], recipients: [] };
    await admin.create('trigger', { siteId, level, action, ...rule });
  }
  for (const { text, from, to } of diary) {
    const [at, until] = [from, to].map((ago) => toIso(now() - ago * DAY));
    await admin.create('diaryEntry', { siteId, text, at, until, shared: true });
  }
  if (links) await viewLink(admin, siteId);
  if (report) await succeeds(admin.post(`/sites/${siteId}/reports`, { commentary: report }));
}

/** Returns the job's simulated sensors. */
async function addJob(firm, job) {
  const { admin, people, organisationId, now } = firm;
  const [visitor, random] = [people[job.assignee], seededRandom(job.site.name)];
  const { id: siteId } = await admin.createSite({
    ...{ lat: random.between(52.15, 52.27), lng: random.between(0.03, 0.22), address: 'Simulated data' },
    ...{ ...job.site, organisationId, assigneeId: visitor.user.id },
  });
  const gauges = await addGauges(admin, siteId, job);
  const byHand = gauges.filter(({ sensor }) => !sensor);
  await visitor.sync(simulateVisits(job, siteId, byHand, now()).map((change) => visitor.change(...change)));
  const sensors = [];
  for (const gauge of gauges.filter(({ sensor }) => sensor)) sensors.push(await addSensor(firm, gauge));
  await addPaperwork(firm, siteId, job);
  return sensors;
}

/** Signs up the sample account and its colleagues, gives them their jobs, and returns the simulated sensors. */
export async function createSampleFirm(url, network, now) {
  network.devices.set(SPARE_SERIAL, toIso(now() + 365 * DAY).slice(0, 10));
  const firm = { ...(await foundFirm(url, now)), url, network, now };
  const sensors = [];
  for (const job of JOBS) sensors.push(...(await addJob(firm, job)));
  return sensors;
}
