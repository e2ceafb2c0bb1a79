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
};

/** An alert's sentence in these units. One with no code, or a code from a newer server, has its stored `message`. */
export function describeAlert({ code, params, rule, value, message }, gauge, unitChoices) {
  const sentence = SENTENCES[rule ? 'limit_crossed' : code];
  return sentence ? sentence({ ...params, rule, value }, displayUnit(gauge.unit, unitChoices)) : message;
}

export const isOpenAlert = ({ acknowledgedBy, withdrawnAt, deleted }) => !acknowledgedBy && !withdrawnAt && !deleted;
