import { existsSync } from 'node:fs';
import path from 'node:path';
import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import serveStatic from '@fastify/static';
import swaggerUi from '@fastify/swagger-ui';
import { PAGE_POLICY, SERVER_MARK } from './headers.js';

// What a browser opens: the API's documentation and the app's preview.
export async function pages(app) {
  const { previewDir } = app.settings;
  const hasPreview = existsSync(path.join(previewDir, 'index.html'));

  app.addHook('onRequest', async (request, reply) => {
    reply.headers(SERVER_MARK);
  });
  await app.register(helmet, PAGE_POLICY);
  await app.register(compress, { encodings: ['gzip'] });
  await app.register(swaggerUi, {
    routePrefix: '/docs',
    theme: { title: 'Cargo Tracker API' },
  });

  app.get('/', { schema: { hide: true } }, (request, reply) =>
    reply.redirect(hasPreview ? '/app/' : '/docs'),
  );
  if (hasPreview) {
    await app.register(serveStatic, {
      root: previewDir,
      prefix: '/app',
      redirect: true,
    });
  }
}
