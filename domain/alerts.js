import { describeCrossing } from './thresholds.js';
import { displayUnit } from './units.js';

export const ALERT_TITLES = {
  threshold: 'Threshold crossed',
  battery: 'Sensor battery low',
  subscription: 'Sensor subscription',
  offline: 'Sensor offline',
};

const inWords = (minutes) => (minutes < 120 ? `${minutes} minutes` : `${Math.floor(minutes / 60)} hours`);

/** The sentence for each `code`, from the alert's `params`, `rule` and `value`. None names the gauge. */
const SENTENCES = {
  limit_crossed: ({ rule, value }, unit) => describeCrossing(rule, value, unit),
  battery_low: ({ serial, value }) => `The battery of sensor ${serial} is low: ${value}%`,
  battery_empty: ({ serial, value }) => `The battery of sensor ${serial} is nearly empty: ${value}%`,
  subscription_ending: ({ serial, date }) => `The subscription of sensor ${serial} ends on ${date}`,
  subscription_ended: ({ serial, date }) => `The subscription of sensor ${serial} has reached its end, ${date}`,
  sensor_silent: ({ serial, minutes }) => `Sensor ${serial} has been silent for ${inWords(minutes)}`,
  sensor_refused: ({ serial, minutes }) =>
    `Sensor ${serial} has sent only measurements that were refused for ${inWords(minutes)}`,
  sensor_idle: ({ serial, minutes }) =>
    `Sensor ${serial} makes contact, but has sent no measurement for ${inWords(minutes)}`,
};

const MENDED = {
  battery: 'The battery is good again.',
  subscription: 'It has since been renewed.',
  offline: 'It is reporting again.',
};

/** An alert's sentence in these units. One with no code, or a code from a newer server, has its stored `message`. */
export function describeAlert({ kind, code, params, rule, value, message }, gauge, unitChoices) {
  const sentence = SENTENCES[rule ? 'limit_crossed' : code];
  const cause = sentence ? sentence({ ...params, rule, value }, displayUnit(gauge.unit, unitChoices)) : message;
  return params?.mended ? `${cause}. ${MENDED[kind]}` : cause;
}

export const isOpenAlert = ({ acknowledgedBy, withdrawnAt, endedAt, deleted }) =>
  !acknowledgedBy && !withdrawnAt && !endedAt && !deleted;
