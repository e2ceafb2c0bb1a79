import { fieldErrors } from '../../domain/schemas/fields.js';
import { invalidFields, notFound } from '../errors.js';

/** Routes declare zod schemas, which both check requests and describe them in the API pages. */
export function validateWithZod(http) {
  http.setValidatorCompiler(({ schema, httpPart }) => (input) => {
    const { data, error } = schema.safeParse(input ?? {});
    if (!error) return { value: data };
    return { error: httpPart === 'params' ? notFound('item') : invalidFields(fieldErrors(error)) };
  });

  // Many clients send a JSON content type with every call, also with those that have no body.
  const parseJson = http.getDefaultJsonParser('error', 'error');
  http.addContentTypeParser('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null, undefined) : parseJson(request, body, done),
  );
}

export function parseOrRefuse(schema, input) {
  const { data, error } = schema.safeParse(input);
  if (error) throw invalidFields(fieldErrors(error));
  return data;
}
