import { convertSchema } from '@sodaru/yup-to-json-schema';
import { ANSWERS } from './answers.js';
import { named } from './shapes.js';

const WHO = {
  public: 'Anyone.',
  signedIn: 'Any signed-in user. An agent receives only their own records.',
  admin: 'Administrators only.',
  agent: 'Agents only.',
};

const WRITE_HEADERS = {
  type: 'object',
  properties: {
    'Idempotency-Key': {
      type: 'string',
      description: 'A repeat under the same key gets the first answer again.',
    },
    'Happened-At': {
      type: 'string',
      format: 'date-time',
      description: 'When the user acted, if the write waited in a queue.',
    },
  },
};

function inputOf(method, { input, upload, access, transaction }) {
  const { properties = {}, required = [] } = convertSchema(input);
  const fields = { type: 'object', properties, required };
  if (method === 'GET') {
    return { querystring: fields };
  }
  const keyed = access !== 'public' && transaction !== false;
  const headers = keyed && { headers: WRITE_HEADERS };
  if (!upload) {
    return {
      ...headers,
      ...(Object.keys(properties).length && { body: fields }),
    };
  }
  return {
    ...headers,
    consumes: ['multipart/form-data'],
    body: {
      type: 'object',
      properties: { ...properties, file: { type: 'string', format: 'binary' } },
      required: [...required, 'file'],
    },
  };
}

const isMediaType = answer => answer.includes('/');

function responseOf(answer) {
  if (!answer) {
    return { description: 'Done', type: 'null' };
  }
  const content = isMediaType(answer)
    ? { [answer]: { schema: { type: 'string', format: 'binary' } } }
    : { 'application/json': { schema: named(answer) } };
  return { description: answer, content };
}

function responsesOf({ status = 200, otherStatus, answer }) {
  return {
    [status]: responseOf(answer),
    ...(otherStatus && { [otherStatus]: responseOf(answer) }),
    // A page explains its refusal as a page.
    '4xx': responseOf(answer === 'text/html' ? answer : 'Refusal'),
  };
}

function describe({ url, schema, route: { method, config } }) {
  const route = config?.route;
  if (!route) {
    return { url, schema: { ...schema, hide: true } };
  }
  return {
    url,
    schema: {
      tags: [route.tag],
      summary: route.summary,
      description: [WHO[route.access], route.description].join(' ').trim(),
      security: route.access === 'public' ? [] : [{ accessToken: [] }],
      'x-access': route.access,
      ...inputOf(method, route),
      response: responsesOf(route),
    },
  };
}

export const OPENAPI_OPTIONS = {
  openapi: {
    openapi: '3.1.0',
    info: {
      title: 'Cargo Tracker API',
      version: '1',
      description:
        'Lists answer `{ items, nextCursor }`. Times are ISO 8601, and money is in US dollars.',
    },
    components: {
      schemas: ANSWERS,
      securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } },
    },
  },
  transform: describe,
};
