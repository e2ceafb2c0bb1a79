import { create, isCancel } from 'axios';
import { MINUTE } from '../../domain/time.js';
import { AppError, expiredError, offlineError } from './errors.js';
import { normaliseServer } from './serverAddress.js';
import { watchSilence } from './silence.js';

// A call's `timeout` is how long it may be silent. One that keeps moving may take any time.
const TIMEOUT = MINUTE;

const asJson = (data) => ({ data: JSON.stringify(data), headers: { 'Content-Type': 'application/json' } });
const isJson = (type) => /^application\/json/.test(type ?? '');

/**
 * Calls one server, with one token if given. Neither can change afterwards, so a token never reaches another server.
 * Whatever does not look like this server's reply, such as a captive portal's page, counts as no reply.
 */
export function createClient({ server, token, network, onExpired, onReach }) {
  const http = create({
    allowAbsoluteUrls: false,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    timeout: TIMEOUT,
    validateStatus: null,
    ...(network.adapter && { adapter: network.adapter }),
  });
  const lifetime = new AbortController();

  // Checked at each call: the default address has not been through the sign-in form.
  const target = (config) => ({ ...config, baseURL: normaliseServer(server) });

  function noReply(cause) {
    onReach?.(false);
    return offlineError(cause);
  }

  async function failureOf(status, body) {
    if (typeof body?.error?.message !== 'string') {
      if (status === 413) return new AppError('too_large', 'This is too large for the server.', { status });
      return noReply(new Error(`HTTP ${status}`));
    }
    onReach?.(true);
    if (status === 401 && token) {
      await onExpired();
      return expiredError();
    }
    const { code, message, fields, details, choices } = body.error;
    return new AppError(code, message, { status, fields, details, choices });
  }

  async function request({ signal, timeout = TIMEOUT, onProgress, ...config }) {
    const address = target(config);
    const watch = watchSilence(timeout, [lifetime.signal, signal]);
    if (typeof config.data === 'string') watch.sent(config.data.length);
    function onUploadProgress({ loaded, progress }) {
      watch.sent(loaded);
      onProgress?.(progress ?? 0);
    }
    const response = await http
      .request({ ...address, signal: watch.signal, onUploadProgress, onDownloadProgress: watch.received })
      .catch((cause) => {
        if (isCancel(cause) && !watch.fellSilent) throw new AppError('cancelled', 'Cancelled.');
        throw Object.assign(noReply(cause), { fellSilent: watch.fellSilent });
      })
      .finally(watch.end);
    const { status, data, headers } = response;
    if (status >= 300) throw await failureOf(status, data);
    if (data && !(isJson(headers['content-type']) && typeof data === 'object')) throw noReply();
    onReach?.(true);
    return data || null;
  }

  /** Resolves once the headers are in, with `read(onChunk)` for the body, which need not fit in memory. */
  async function open(path, { params, accept = '*/*', signal, timeout = TIMEOUT } = {}) {
    const url = http.getUri(target({ url: path, params }));
    const watch = watchSilence(timeout, [lifetime.signal, signal]);
    function lost(cause) {
      watch.end();
      throw offlineError(cause);
    }
    const response = await network
      .fetch(url, { headers: { Authorization: `Bearer ${token}`, Accept: accept }, signal: watch.signal })
      .catch(lost);
    const type = response.headers.get('content-type') ?? '';
    if (!response.ok || type.startsWith('text/html')) {
      const body = isJson(type) ? await response.json().catch(lost) : null;
      watch.end();
      throw await failureOf(response.status, body);
    }

    async function read(onChunk) {
      const reader = response.body.getReader();
      for (;;) {
        const { done, value } = await reader.read().catch(lost);
        if (done) return watch.end();
        watch.received();
        onChunk(value);
      }
    }
    return { type, read };
  }

  return {
    call: (method, url, data, { params, timeout, signal } = {}) =>
      request({ method, url, params, timeout, signal, ...(data !== undefined && asJson(data)) }),

    /** `file` is `{field, part, name}`, with a part from the file store. It goes last, as the server expects. */
    upload(url, { fields = {}, file, onProgress, signal, timeout }) {
      const data = new FormData();
      for (const [name, value] of Object.entries(fields)) if (value != null) data.append(name, String(value));
      data.append(file.field ?? 'file', file.part, file.name);
      const headers = { 'Content-Type': 'multipart/form-data' };
      return request({ method: 'POST', url, data, headers, onProgress, signal, timeout });
    },

    open,
    close: () => lifetime.abort(),
  };
}
