import { CLOCK_TOLERANCE, DAY } from '../../../domain/time.js';

// Three clocks may have stamped an uplink before it arrives. A network server's is kept right. A gateway's or a
// device's may be minutes out, or may never have been set.

// No LoRaWAN network is older.
const FIRST_UPLINK = Date.UTC(2015, 0, 1);
// Early releases of ChirpStack v4 give no time of their own. An old event of theirs may be one posted again from a log,
// so its gateway is believed back to the year of that release.
const FIRST_WITHOUT_NETWORK_TIME = Date.UTC(2022, 0, 1);

const isBetween = (time, earliest, latest) => time >= earliest && time <= latest + CLOCK_TOLERANCE;

/** When an uplink was sent, or undefined if none of its times can be true. */
export function uplinkTime({ gatewayTime, networkTimes }, arrivedAt) {
  const networkTime = networkTimes.find((time) => isBetween(time, FIRST_UPLINK, arrivedAt));
  const isGatewayRight = networkTime
    ? isBetween(gatewayTime, networkTime - CLOCK_TOLERANCE, Math.min(networkTime, arrivedAt))
    : isBetween(gatewayTime, FIRST_WITHOUT_NETWORK_TIME, arrivedAt);
  return isGatewayRight ? gatewayTime : networkTime;
}

/**
 * How far a device's clock is out, as far as its samples show. They may be as old as its buffer, but none can be newer
 * than the uplink. One wild time among sound ones says nothing of the clock, and is refused by itself.
 */
function clockError(times, sentAt) {
  const isSound = (time) => isBetween(time, FIRST_UPLINK, sentAt);
  if (times.every(isSound)) return 0;
  const error = Math.max(...times) - sentAt;
  return !times.some(isSound) || (error > CLOCK_TOLERANCE && error < DAY) ? error : 0;
}

/** Gives each figure of an uplink its `takenAt`, which is NaN for a sample whose time cannot be true. */
export function dateFigures(figures, sentAt) {
  const samples = figures.filter(({ sampledAt }) => sampledAt !== undefined);
  const error = clockError(
    samples.map(({ sampledAt }) => sampledAt),
    sentAt,
  );
  // The present value that stands beside a series is often its last sample over again.
  const fresh = samples.filter(({ sampledAt }) => Math.abs(sampledAt - error - sentAt) <= CLOCK_TOLERANCE);
  const repeats = ({ path, value }) => fresh.some((sample) => sample.path === path && sample.value === value);
  return figures.flatMap(({ sampledAt, ...figure }) => {
    const takenAt = sampledAt - error;
    if (sampledAt !== undefined)
      return { ...figure, takenAt: isBetween(takenAt, FIRST_UPLINK, sentAt) ? takenAt : NaN };
    return repeats(figure) ? [] : { ...figure, takenAt: sentAt };
  });
}
