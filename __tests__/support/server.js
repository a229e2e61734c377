// The real server on an in-memory database, as a child process.
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

const PASSWORD = 'sample password';

async function call(url, { method = 'POST', token, body }) {
  const response = await fetch(url, {
    method,
    body: body && JSON.stringify(body),
    headers: {
      ...(body && { 'Content-Type': 'application/json' }),
      ...(token && { Authorization: `Bearer ${token}` }),
    },
  });
  const text = await response.text();
  if (!response.ok) {
    throw new Error(`${method} ${url}: ${response.status} ${text}`);
  }
  return text && JSON.parse(text);
}

/** Someone at another phone. Their calls throw when refused. */
export async function callerOn(url, { email, password }) {
  const body = { email, password };
  const { accessToken: token, user } = await call(`${url}/auth/login`, {
    body,
  });
  const send = method => (path, json) =>
    call(url + path, { method, token, body: json });
  return {
    email,
    password,
    token,
    user,
    get: send('GET'),
    post: send('POST'),
    patch: send('PATCH'),
  };
}

/** One warehouse for the whole test file. The switches reset after each test. */
export function serverForFile() {
  const server = {};
  let child;
  let people = 0;

  async function addPerson(path, details) {
    people += 1;
    const login = { email: `person${people}@example.com`, password: PASSWORD };
    const record = await server.admin.post(path, {
      ...details(people),
      ...login,
    });
    return { ...record, ...(await callerOn(server.url, login)) };
  }

  beforeAll(async () => {
    child = fork('server/test/support/stand-in.js', {
      execArgv: [],
      stdio: ['ignore', 'pipe', 'inherit', 'ipc'],
    });
    const [line] = await once(createInterface(child.stdout), 'line');
    const { url, admin } = JSON.parse(line);
    Object.assign(server, {
      url,
      admin: await callerOn(url, admin),
      addAgent: () =>
        addPerson('/agents', n => ({
          code: `S${100 + n}`,
          name: `Sample Agent ${n}`,
        })),
      addAdmin: () =>
        addPerson('/staff', n => ({ displayName: `Sample Staff ${n}` })),
      setSwitches: body => call(`${url}/stand-in/switches`, { body }),
      resetSwitches: () =>
        call(`${url}/stand-in/switches`, { method: 'DELETE' }),
      inbox: () => call(`${url}/stand-in/inbox`, { method: 'GET' }),
    });
  }, 60_000);

  afterEach(() => server.resetSwitches());

  afterAll(async () => {
    child.kill();
    await once(child, 'exit');
  });

  return server;
}
