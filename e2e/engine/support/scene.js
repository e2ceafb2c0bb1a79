import { openPhone } from './phone.js';

/** A new owner with one gauge, as `owner` (a bare client, to ask the server) and on a synced `phone`. */
export async function openScene(server, t) {
  const owner = await server.signUp();
  const gauge = await owner.createGauge();
  const phone = await openPhone(server, owner.user);
  t.after(() => phone.kill());
  const onServer = async (gaugeId = gauge.id) =>
    (await owner.get(`/gauges/${gaugeId}/readings?limit=1000`)).body.readings;
  return { owner, phone, gaugeId: gauge.id, siteId: gauge.siteId, onServer };
}
