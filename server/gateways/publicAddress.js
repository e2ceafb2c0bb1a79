import { once } from 'node:events';
import http from 'node:http';
import https from 'node:https';
import { json } from 'node:stream/consumers';

const TIMEOUT_MS = 10_000;

/** Asks for /health as a phone would. Gives `{status, body, certificateEnd}`, or throws if no trusted answer comes. */
export async function askForHealth(publicUrl) {
  const client = publicUrl.startsWith('https:') ? https : http;
  const request = client.get(`${publicUrl}/health`, { agent: false, signal: AbortSignal.timeout(TIMEOUT_MS) });
  const [response] = await once(request, 'response');
  const certificateEnd = Date.parse(response.socket.getPeerCertificate?.().valid_to);
  return { status: response.statusCode, certificateEnd, body: await json(response).catch(() => null) };
}
