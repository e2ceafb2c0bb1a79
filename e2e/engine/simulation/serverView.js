import assert from 'node:assert/strict';

/** Id → record, of all that the server holds for this phone's user. None of the app's code has a part in it. */
export async function serverView({ server }, phone) {
  const { body } = await phone.send({
    method: 'POST',
    url: `${server.url}/sync`,
    headers: { authorization: `Bearer ${phone.account.token}`, 'content-type': 'application/json' },
    body: JSON.stringify({ deviceId: 'checker', cursor: null }),
  });
  const { records, more } = JSON.parse(body);
  assert.equal(more, false);
  const live = new Set(records.filter(({ deleted }) => !deleted).map(({ id }) => id));
  const stands = ({ id, gaugeId, readingId }) => [id, gaugeId, readingId].every((each) => !each || live.has(each));
  return new Map(records.filter(stands).map((record) => [record.id, record]));
}
