import { fileURLToPath } from 'node:url';
import autoload from '@fastify/autoload';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import Fastify, { LogController } from 'fastify';
import { openDatabase } from './db/open.js';
import { requestCounter } from './http/access.js';
import { acceptBodies } from './http/bodies.js';
import {
  answerError,
  answerUnknownAddress,
  answerUnreadable,
} from './http/errors.js';
import { API_HEADERS } from './http/headers.js';
import { MAX_BODY_KB, REQUEST_TIMEOUT_MS } from './http/limits.js';
import { pages } from './http/pages.js';
import { AJV_OPTIONS } from './http/validation.js';
import { createJobRunner } from './jobs/runner.js';
import { createMailer } from './mail/mailer.js';
import { OPENAPI_OPTIONS } from './openapi/document.js';

// The whole server, not yet listening. Background jobs start when it listens;
// closing it closes the database.
export async function buildApp(settings) {
  const app = Fastify({
    logger: { level: settings.logLevel },
    logController: new LogController({ disableRequestLogging: true }),
    // A child logger for each request costs more than the few errors gain.
    childLoggerFactory: logger => logger,
    trustProxy: settings.trustProxy,
    bodyLimit: MAX_BODY_KB * 1024,
    requestTimeout: REQUEST_TIMEOUT_MS,
    return503OnClosing: false,
    frameworkErrors: answerError,
    clientErrorHandler: answerUnreadable,
    ajv: { customOptions: AJV_OPTIONS },
  });
  const db = await openDatabase(settings);
  const jobs = createJobRunner(db, app.log);

  app.decorate('settings', settings);
  app.decorate('db', db);
  app.decorate('jobs', jobs);
  app.decorate('sendMail', createMailer(settings));
  app.decorateRequest('user', null);
  app.addHook('onListen', async () => jobs.start());
  app.addHook('preClose', () => jobs.stop());
  app.addHook('onClose', () => db.destroy());
  app.setErrorHandler(answerError);
  app.setNotFoundHandler(answerUnknownAddress);

  await app.register(swagger, OPENAPI_OPTIONS);
  await app.register(api);
  await app.register(pages);
  return app;
}

async function api(app) {
  await app.register(rateLimit, { global: false });
  await acceptBodies(app);
  app.decorate('countRequest', requestCounter(app));
  app.addHook('onRequest', (request, reply, done) => {
    reply.headers(API_HEADERS);
    done();
  });
  await app.register(autoload, {
    dir: fileURLToPath(new URL('./resources', import.meta.url)),
    matchFilter: /[\\/]routes\.js$/,
    indexPattern: /^routes\.js$/,
    dirNameRoutePrefix: false,
    forceESM: true,
  });
}
