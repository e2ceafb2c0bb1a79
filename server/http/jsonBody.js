import { badInput, tooLarge } from '../errors.js';
import { MB } from '../gateways/disk.js';
import { createAllowance } from './allowance.js';

// The fullest sync or sensor message has about 30,000 values.
const MAX_VALUES = 200_000;
// Copying a value to the writer thread goes one call deeper for each level.
const MAX_DEPTH = 600;
const LARGE_BODY_BYTES = MB;
const LARGE_BYTES_PER_SENDER = 32 * MB;

const [QUOTE, BACKSLASH, COMMA, OPEN_LIST, OPEN_OBJECT, CLOSE_LIST, CLOSE_OBJECT] = Buffer.from('"\\,[{]}');

/**
 * Parsing costs by the value and not by the byte: 16 MB of `[[[[` or `[{},{},` takes seconds and most of a gigabyte.
 * So the brackets and commas outside strings are counted first. Returns the function that takes each chunk.
 */
function createValueCounter() {
  let state = { values: 0, depth: 0, inString: false, escaped: false };
  return (chunk) => {
    let { values, depth, inString, escaped } = state;
    for (let index = 0; index < chunk.length; index++) {
      const byte = chunk[index];
      if (escaped) escaped = false;
      else if (byte === QUOTE) inString = !inString;
      else if (inString) escaped = byte === BACKSLASH;
      else if (byte === COMMA) values++;
      else if (byte === CLOSE_LIST || byte === CLOSE_OBJECT) depth--;
      else if (byte === OPEN_LIST || byte === OPEN_OBJECT) {
        values++;
        if (++depth > MAX_DEPTH) throw tooLarge(`The JSON holds values more than ${MAX_DEPTH} levels deep`);
      }
    }
    if (values > MAX_VALUES) throw tooLarge(`The JSON holds more than ${MAX_VALUES.toLocaleString('en')} values`);
    state = { values, depth, inString, escaped };
  };
}

/** Reads JSON bodies, and stops keeping one as soon as it is known to cost too much. */
export function readJsonBodies(http) {
  const parseJson = http.getDefaultJsonParser('error', 'error');
  const openAllowance = createAllowance(LARGE_BYTES_PER_SENDER);

  http.addContentTypeParser('application/json', (request, stream, done) => {
    const { bodyLimit } = request.routeOptions;
    const countValues = createValueCounter();
    const allowance = openAllowance(request);
    const chunks = [];
    let size = 0;
    let refusal;

    const refuseSize = () => finish(tooLarge(`The request is larger than ${bodyLimit / MB} MB`));

    function onChunk(chunk) {
      size += chunk.length;
      if (size > bodyLimit) return refuseSize();
      // Other requests get a turn between the chunks of a large body.
      if (size > LARGE_BODY_BYTES) {
        stream.pause();
        setImmediate(() => stream.resume());
      }
      // The rest is read and dropped, because most clients hear no answer until they have sent it all.
      if (refusal) return;
      try {
        countValues(chunk);
        if (size > LARGE_BODY_BYTES) allowance.add(chunk.length);
        chunks.push(chunk);
      } catch (error) {
        refusal = error;
        chunks.length = 0;
        allowance.release();
      }
    }

    function finish(error = refusal) {
      stream.off('data', onChunk).off('end', finish).off('error', onBreak);
      allowance.release();
      if (error) return done(error);
      // Many clients send a JSON content type with every call, also with those that have no body.
      if (size === 0) return done(null, undefined);
      parseJson(request, Buffer.concat(chunks.splice(0)).toString(), done);
    }

    const onBreak = () => finish(badInput('The request is malformed or was cut short'));

    if (request.headers['content-length'] > bodyLimit) refuseSize();
    else stream.on('data', onChunk).on('end', finish).on('error', onBreak);
  });
}
