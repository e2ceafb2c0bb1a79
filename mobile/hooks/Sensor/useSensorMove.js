import { useCallback, useState } from 'react';
import { moveTimes, reassignmentSchema } from '../../../domain/schemas/sensors.js';
import { CLOCK_TOLERANCE } from '../../../domain/time.js';
import { keyFor, withKeysFor } from '../../utils/sensorEntry.js';
import { describeResettling } from '../../utils/sensorWording.js';
import { checkWith, useForm } from '../Form/useForm.js';
import { useDialog } from '../Modal/useFeedback.js';
import { useClock } from '../Sync/useClock.js';
import { useReconnections, useServer } from '../Sync/useServer.js';
import { useSave } from '../Sync/useSave.js';
import { useTask } from '../ui/useTask.js';

export const [NEW_GAUGE, STAYS] = ['new', 'stays'];

/**
 * Gives `run(calls, question)`, which makes each `[method, path, body]` and says whether it did. If they would change
 * stored measurements, or `question.always` is set, it first says how many and asks.
 */
function useResettling() {
  const { call } = useServer();
  const { confirm } = useDialog();
  return async (calls, { always, note, ...question }) => {
    const counts = [];
    for (const [method, path, body] of calls)
      counts.push((await call(method, path, { ...body, dryRun: true })).measurements);
    const effects = describeResettling(counts);
    const message = [effects, note].filter(Boolean).join(' ');
    if ((effects || always) && !(await confirm({ ...question, message, cancelTitle: 'Go back' }))) return false;
    for (const one of calls) await call(...one);
    return true;
  };
}

/** Moves a device's channels to gauges that exist, or to new ones like their present gauges. */
export function useReassignForm({ sensor, channels, onMoved }) {
  const run = useResettling();
  const { newId } = useSave();
  const clock = useClock();
  // The same on every try, so that one after a lost reply finds its work done.
  const [newIds] = useState(() => new Map(channels.map((channel) => [channel.sensor.id, newId()])));

  function checkChannel(values, moving) {
    const [target, label] = ['gaugeId', 'label'].map((name) => values[keyFor(name, moving)]);
    if (target === STAYS) return { calls: [] };
    const created = target === NEW_GAUGE && {
      gaugeId: newIds.get(moving.id),
      newGauge: { siteId: values.siteId, label },
    };
    const { fields, errors } = checkWith(reassignmentSchema)({ ...values, gaugeId: target, ...created });
    if (!errors) return { calls: [['POST', `/sensors/${moving.id}/reassign`, fields]] };
    return { errors: withKeysFor(moving, created ? { label: errors.newGauge } : { gaugeId: errors.gaugeId }) };
  }

  function check(values) {
    const each = channels.map((channel) => checkChannel(values, channel.sensor));
    const times = moveTimes(values, sensor.moved && sensor.installedAt, clock.now());
    const errors = Object.assign({}, ...[...each, times].map((one) => one.errors));
    const isOpenEnded = values.removedAt && !values.installedAt;
    return Object.keys(errors).length > 0
      ? { errors }
      : { fields: { calls: each.flatMap((one) => one.calls), isOpenEnded } };
  }

  const targets = channels.map((channel) => withKeysFor(channel.sensor, { gaugeId: null, label: '' }));
  return useForm({
    initial: Object.assign({ siteId: sensor.siteId }, ...targets, { removedAt: null, installedAt: null }),
    check,
    async onSubmit({ calls, isOpenEnded }) {
      const note = isOpenEnded
        ? 'It counts as installed only now. If that was earlier, go back and set Installed at.'
        : 'You can correct the times afterwards.';
      if (await run(calls, { title: 'Reassign with these times?', confirmTitle: 'Reassign', note })) onMoved();
    },
  });
}

/** The last move of a sensor, with the other channels that moved with it, each as `{sensorId, gaugeId, removedAt, …}`. */
export function useLastMove(sensor, channels) {
  const { call } = useServer();
  const [moved] = useState(() => channels.map((channel) => channel.sensor).filter((one) => one.moved));
  const load = useCallback(async () => {
    const describe = async ({ id, gaugeId }) => ({
      sensorId: id,
      gaugeId,
      ...(await call('GET', `/sensors/${id}/move`)),
    });
    const moves = await Promise.all(moved.map(describe));
    const own = moves.find(({ sensorId }) => sensorId === sensor.id);
    const isSameTrip = (move) =>
      Math.abs(Date.parse(move.installedAt) - Date.parse(own?.installedAt)) < CLOCK_TOLERANCE;
    return moves.filter(isSameTrip);
  }, [call, moved, sensor.id]);
  return useTask(load, useReconnections());
}

const CORRECTIONS = {
  times: {
    callFor: ({ sensorId }, times) => ['PATCH', `/sensors/${sensorId}/move`, times],
    question: { title: 'Correct the times?', confirmTitle: 'Correct' },
    done: 'The move was corrected',
  },
  undo: {
    callFor: ({ sensorId, gaugeId }) => ['POST', `/sensors/${sensorId}/move/undo`, { gaugeId }],
    question: {
      title: 'Take back the move?',
      confirmTitle: 'Take back',
      note: 'The sensor goes back to the gauge that it left, as if it had never been moved.',
      always: true,
    },
    done: 'The move was taken back',
  },
};

/** Corrects the times of those `moves` or, submitted with the intent `undo`, takes them back. */
export function useMoveCorrection({ moves, onDone }) {
  const run = useResettling();
  const clock = useClock();
  const [{ removedAt, installedAt }] = moves;
  return useForm({
    initial: { removedAt, installedAt },
    check: (fields) => ({ fields, errors: moveTimes(fields, null, clock.now()).errors }),
    async onSubmit(times, { intent }) {
      const { callFor, question, done } = CORRECTIONS[intent === 'undo' ? 'undo' : 'times'];
      const calls = moves.map((move) => callFor(move, times));
      if (await run(calls, question)) onDone(done);
    },
  });
}
