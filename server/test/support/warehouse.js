import { buildApp } from '../../app.js';
import { startInbox } from '../../mail/inbox.js';
import { hashPassword } from '../../resources/auth/passwords.js';
import { startSession } from '../../resources/auth/sessions.js';
import { userWith } from '../../resources/auth/users.js';
import { createStaff } from '../../resources/staff/operations.js';
import { readSettings } from '../../settings.js';
import { callerOf, ok } from './caller.js';
import { emptyStorage } from './database.js';

export { ok, refused } from './caller.js';

export const PASSWORD = 'sample-password';
export const ADMIN_EMAIL = 'admin@example.com';

const passwordHash = await hashPassword(PASSWORD);

// The real server on an empty database, with one admin and an SMTP inbox.
// Options are settings; `inMemory: false` allows `restart` and `secondServer`.
export async function openWarehouse({ postgres, ...overrides } = {}) {
  const { remove, ...storage } = await emptyStorage({ postgres });
  const inbox = await startInbox();
  const settings = readSettings(
    { SMTP_URL: inbox.url, PUBLIC_URL: 'https://cargo.example.com' },
    { inMemory: true, emailRetryDelaysMs: [0, 0, 0], ...storage, ...overrides },
  );
  const servers = [
    // An inbox left open would turn a failure to start into a hang.
    await buildApp(settings).catch(async error => {
      await inbox.close();
      throw error;
    }),
  ];
  const currentApp = () => servers[0];
  let accounts = 0;

  async function signedIn(email) {
    const { db } = currentApp();
    const session = await startSession(
      db,
      (await userWith(db, 'email', email)).id,
    );
    return { ...callerOf(currentApp, session.accessToken), ...session };
  }

  const warehouse = {
    settings,
    inbox,
    nobody: callerOf(currentApp),
    get app() {
      return currentApp();
    },
    get db() {
      return currentApp().db;
    },
    withToken: token => callerOf(currentApp, token),
    runJobs: () => currentApp().jobs.runDue(),

    async addAdmin(email = `admin${++accounts}@example.com`) {
      const values = { email, displayName: 'Sample Admin', passwordHash };
      await createStaff(warehouse.db, null, values);
      return signedIn(email);
    },

    // A caller that also has the agent's `id`, `code`, `name` and `email`.
    async addAgent(details) {
      const code = `S${100 + ++accounts}`;
      const agent = await ok(
        warehouse.admin.post('/agents', {
          code,
          name: `Sample Agent ${code}`,
          email: `${code}@example.com`,
          password: PASSWORD,
          ...details,
        }),
      );
      return { ...(await signedIn(agent.email)), ...agent };
    },

    async restart(changes) {
      await currentApp().close();
      servers[0] = await buildApp({ ...settings, ...changes });
    },

    async secondServer() {
      const app = await buildApp(settings);
      servers.push(app);
      await app.ready();
      return app;
    },

    async close() {
      await Promise.all([...servers.map(app => app.close()), inbox.close()]);
      await remove();
    },
  };
  await currentApp().ready();
  warehouse.admin = await warehouse.addAdmin(ADMIN_EMAIL);
  return warehouse;
}

// A warehouse that closes when the test `t` ends.
export async function warehouseFor(t, options) {
  const warehouse = await openWarehouse(options);
  t.after(warehouse.close);
  return warehouse;
}
