import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import { createSwitchboard } from './switches.js';
import { ADMIN_EMAIL, openWarehouse, PASSWORD } from './warehouse.js';

// The real server on an in-memory database and a free loopback port, behind the
// switches of switches.js. Options are settings.
export async function startStandIn(options) {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const url = `http://127.0.0.1:${server.address().port}`;
  const warehouse = await openWarehouse({
    postgres: false,
    publicUrl: url,
    rateLimit: 0,
    ...options,
  });
  const switches = createSwitchboard(warehouse.app);

  const controls = {
    'POST /stand-in/switches': async request =>
      switches.set(await json(request)),
    'DELETE /stand-in/switches': async () => switches.reset(),
    'GET /stand-in/inbox': async () => warehouse.inbox.messages,
    'PATCH /stand-in/inbox': async request => {
      warehouse.inbox.accepting = (await json(request)).accepting;
    },
  };
  server.on('request', (request, response) => {
    const control = controls[`${request.method} ${request.url}`];
    if (!control) {
      return switches.route(request, response);
    }
    return control(request).then(
      answer => response.end(JSON.stringify(answer ?? {})),
      error => response.writeHead(400).end(error.message),
    );
  });
  warehouse.app.jobs.start();

  return {
    url,
    admin: { email: ADMIN_EMAIL, password: PASSWORD },
    inbox: warehouse.inbox,
    switches,
    warehouse,
    async close() {
      server.close().closeAllConnections();
      await warehouse.close();
    },
  };
}

// As a child process it prints one line of JSON, and ends with its parent.
if (process.argv[1] === fileURLToPath(import.meta.url)) {
  const { url, admin, close } = await startStandIn();
  console.log(JSON.stringify({ url, admin }));
  await Promise.race(
    ['SIGTERM', 'SIGINT', 'disconnect'].map(end => once(process, end)),
  );
  await close();
  process.exit();
}
