import { subscriptionEnd } from '../../domain/schemas/sensors.js';

const TIMEOUT_MS = 10_000;
// After these the same request may still be under way, or may pass later.
const UNDECIDED = [408, 409, 425, 429];

/** `refused` means that the network turned the request down, so that it is known to have had no effect. */
export class SensorNetworkError extends Error {
  constructor(message, { status, cause } = {}) {
    super(message, { cause });
    this.status = status;
    this.refused = status >= 400 && status < 500 && !UNDECIDED.includes(status);
  }
}

async function subscriptionEndFrom({ url, key }, path, { headers, ...request } = {}) {
  try {
    const response = await fetch(`${url.replace(/\/$/, '')}/devices/${path}`, {
      ...request,
      headers: { authorization: `Bearer ${key}`, ...headers },
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    const { status } = response;
    const text = await response.text();
    if (!response.ok) throw new SensorNetworkError(`The sensor network answered with error ${status}`, { status });
    return subscriptionEnd.parse(JSON.parse(text).subscriptionEnd);
  } catch (cause) {
    if (cause instanceof SensorNetworkError) throw cause;
    throw new SensorNetworkError('The sensor network gave no usable answer', { cause });
  }
}

/** The end of a device's subscription. */
export const lookUpDevice = (network, serial) => subscriptionEndFrom(network, encodeURIComponent(serial));

/** Buys one year, and gives the new end. */
export const renewDevice = (network, serial, idempotencyKey) =>
  subscriptionEndFrom(network, `${encodeURIComponent(serial)}/renewals`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', 'idempotency-key': idempotencyKey },
    body: JSON.stringify({ years: 1 }),
  });
