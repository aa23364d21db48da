import Ajv from 'ajv/dist/2020';
import addFormats from 'ajv-formats';

import openApiDocument from '../../server/openapi.json';

const ajv = addFormats(new Ajv({ strict: false, logger: false }));
ajv.addSchema(openApiDocument, 'openapi');

/**
 * Finds the operation of the OpenAPI document that serves a request.
 *
 * @param {string} method
 * @param {string} pathname
 * @returns {{ route: string, operation: object, params: Record<string, string> }}
 *   `route` is the method and the path pattern, such as `GET /media/{key}`.
 */
export function findOperation(method, pathname) {
  for (const [pattern, operations] of Object.entries(openApiDocument.paths)) {
    const source = pattern.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)');
    const match = new RegExp(`^${source}$`).exec(pathname);
    const operation = operations[method.toLowerCase()];
    if (match && operation) {
      const params = { ...match.groups };
      return { route: `${method} ${pattern}`, operation, params };
    }
  }
  throw new Error(`openapi.json has no operation ${method} ${pathname}`);
}

const validatorsBySchema = new Map();

/**
 * Throws unless `body` satisfies the JSON schema of a request or response.
 *
 * @param {{ content?: object } | undefined} definition
 * @param {unknown} body
 * @param {string} label Names the body in the error message.
 */
export function assertJsonBody(definition, body, label) {
  const schema = definition?.content?.['application/json']?.schema;
  if (!schema) {
    return;
  }
  if (!validatorsBySchema.has(schema)) {
    const schemaText = JSON.stringify(schema).replaceAll('"#/', '"openapi#/');
    validatorsBySchema.set(schema, ajv.compile(JSON.parse(schemaText)));
  }
  const validate = validatorsBySchema.get(schema);
  if (!validate(body)) {
    const details = ajv.errorsText(validate.errors);
    throw new Error(`${label} violates openapi.json: ${details}`);
  }
}

/** Definition of the error envelope, which every route shares. */
export const ERROR_RESPONSE = {
  content: {
    'application/json': {
      schema: { $ref: '#/components/schemas/ErrorResponse' },
    },
  },
};
