import { object } from 'yup';
import { ACCESS_LEVELS, guardFor } from './access.js';
import { notFound } from './refusals/general.js';
import { validatorFor } from './validation.js';
import { writeHandler } from './write.js';

const NO_INPUT = object({});

// Turns a table of routes into a Fastify plugin. Keys read 'GET /agents/:id'.
//
//   access    'public', 'signedIn', 'admin' or 'agent'
//   summary   one line for /docs
//   input     a yup schema for the query of a GET, or the body of a write
//   answer    for /docs: a name in openapi/answers.js, or a file's media type
//   run       (db, user, input, context) => the answer. Path parameters are in
//             `input`. For a write, `db` is its transaction.
//
// Writes take more options, listed in write.js.
export function resource(tag, routes) {
  return async app => {
    for (const [name, declared] of Object.entries(routes)) {
      const [method, url] = name.split(' ');
      const route = { input: NO_INPUT, ...declared, tag };
      checkDeclaration(name, route);
      const handlerFor = method === 'GET' ? readHandler : writeHandler;
      app.route({
        method,
        url,
        config: { route },
        onRequest: guardFor(app, route.access),
        handler: handlerFor(app, route, inputReader(route)),
      });
    }
  };
}

function checkDeclaration(name, { access, input }) {
  if (!ACCESS_LEVELS.includes(access)) {
    throw new Error(`${name} must declare its access.`);
  }
  const clash = name.match(/(?<=:)\w+/g)?.find(param => param in input.fields);
  if (clash) {
    throw new Error(`${name} has "${clash}" in both its path and its input.`);
  }
}

function inputReader(route) {
  const validate = validatorFor(route.input);
  return (request, raw) => {
    const input = { ...validate(request, raw) };
    for (const [name, value] of Object.entries(request.params)) {
      if (value.includes('\0')) {
        throw notFound('address');
      }
      // Ids are stored in lower case, and some platforms write them in upper.
      input[name] = /^id$|Id$/.test(name) ? value.toLowerCase() : value;
    }
    return input;
  };
}

function readHandler(app, { run }, readInput) {
  return async (request, reply) =>
    run(app.db, request.user, readInput(request, request.query), {
      app,
      request,
      reply,
    });
}
