import { fieldErrors } from '../../domain/schemas/fields.js';
import { invalidFields, notFound } from '../errors.js';

/** Routes declare zod schemas, which both check requests and describe them in the API pages. */
export function validateWithZod(http) {
  http.setValidatorCompiler(({ schema, httpPart }) => (input) => {
    const { data, error } = schema.safeParse(input ?? {});
    if (!error) return { value: data };
    return { error: httpPart === 'params' ? notFound('item') : invalidFields(fieldErrors(error)) };
  });
}

export function parseOrRefuse(schema, input) {
  const { data, error } = schema.safeParse(input);
  if (error) throw invalidFields(fieldErrors(error));
  return data;
}
