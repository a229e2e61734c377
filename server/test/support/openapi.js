import assert from 'node:assert/strict';
import Ajv from 'ajv';
import addFormats from 'ajv-formats';
import { ok } from './caller.js';

// Stricter than the document: no field beyond those described, and the
// staff-only ones always for an admin and never for an agent.
const strictFor = role => (key, shape) => {
  if (shape?.type !== 'object' || !shape.properties) {
    return shape;
  }
  const fields = Object.entries(shape.properties);
  const staffOnly = fields.filter(([, field]) => field['x-staff-only']);
  const isAdmin = role === 'admin';
  return {
    ...shape,
    properties: Object.fromEntries(
      fields.filter(field => isAdmin || !staffOnly.includes(field)),
    ),
    required: [
      ...shape.required,
      ...(isAdmin ? staffOnly.map(([name]) => name) : []),
    ],
    additionalProperties: false,
  };
};

function validatorsFor(role, { schemas }) {
  const strict = JSON.parse(JSON.stringify(schemas), strictFor(role));
  const ajv = addFormats(new Ajv({ strict: false }));
  return ajv.addSchema({ components: { schemas: strict } }, 'api');
}

// A route's query, body or form as one object schema.
function inputOf({ parameters = [], requestBody }) {
  const query = parameters.filter(parameter => parameter.in === 'query');
  return requestBody
    ? Object.values(requestBody.content)[0].schema
    : {
        properties: Object.fromEntries(
          query.map(({ name, schema }) => [name, schema]),
        ),
      };
}

function routeOf(method, path, operation, validators) {
  const isUpload = Boolean(
    operation.requestBody?.content['multipart/form-data'],
  );
  return {
    name: `${method.toUpperCase()} ${path}`,
    method,
    isUpload,
    access: operation['x-access'],
    input: inputOf(operation),

    // Takes a call as in sample-calls.js.
    send(caller, { at = [], input, headers }) {
      const ids = at.map(({ id }) => id);
      const url = path.replace(/\{\w+\}/g, () => ids.shift());
      return caller[isUpload ? 'upload' : method](url, input, headers);
    },

    assertDocumented({ status, headers, body }, role = 'agent') {
      const { responses } = operation;
      const response = responses[status] ?? responses[`${status}`[0] + 'XX'];
      assert.ok(
        response,
        `${status} is not documented: ${JSON.stringify(body)}`,
      );
      const type = headers['content-type']?.split(';')[0];
      assert.deepEqual(Object.keys(response.content ?? {}), type ? [type] : []);
      if (type === 'application/json') {
        const ajv = validators[role];
        const fits = ajv.getSchema(`api${response.content[type].schema.$ref}`);
        assert.ok(
          fits(body),
          `${ajv.errorsText(fits.errors)} in ${JSON.stringify(body)}`,
        );
      }
    },
  };
}

// Every route, as the server's own OpenAPI document describes it.
export async function documentedRoutes(caller) {
  const { paths, components } = await ok(caller.get('/docs/json'));
  const validators = {
    admin: validatorsFor('admin', components),
    agent: validatorsFor('agent', components),
  };
  return Object.entries(paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, operation]) =>
      routeOf(method, path, operation, validators),
    ),
  );
}
