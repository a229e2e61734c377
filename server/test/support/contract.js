// The public contract, as an outside client meets it: a `serve` process on an
// empty database, and only the published names.
import assert from 'node:assert/strict';
import { startInbox } from '../../mail/inbox.js';
import { runCommand, startServe } from './command.js';
import { emptyStorage } from './database.js';
import { callerOver, signInOver } from './over-http.js';
import { ADMIN_EMAIL, PASSWORD } from './warehouse.js';

export const SERIAL = '1Z999AA10123456784';

export const picked = (record, like) =>
  Object.fromEntries(Object.keys(like).map(field => [field, record[field]]));

// The body of an answer with exactly this status, and at least these fields.
export async function answers(status, request, fields = {}) {
  const answer = await request;
  assert.equal(answer.status, status, JSON.stringify(answer.body));
  assert.deepEqual(picked(answer.body, fields), fields);
  return answer.body;
}

export async function listed(request, field = 'id') {
  const { items } = await answers(200, request, { nextCursor: null });
  return items.map(item => item[field]);
}

export async function downloaded(request, type) {
  const { status, headers, bytes } = await request;
  assert.deepEqual([status, headers['content-type']], [200, type]);
  return bytes;
}

export const pagesIn = pdf =>
  pdf.toString('latin1').match(/\/Type \/Page\b/g).length;

export const attach = (caller, parentType, parentId, kind, file) =>
  answers(
    201,
    caller.upload('/attachments', { parentType, parentId, kind, file }),
    { parentType, parentId, kind, mime: 'image/jpeg' },
  );

// Starts the server, adds its first admin, and has them create the agent A100.
export async function openForClients(t) {
  const [storage, inbox] = [await emptyStorage(), await startInbox()];
  const server = await startServe(t, storage, { SMTP_URL: inbox.url });
  t.after(() => Promise.all([inbox.close(), storage.remove()]));
  await runCommand(
    [
      'add-admin',
      '--email',
      ADMIN_EMAIL,
      '--name',
      'Sample Admin',
      '--data',
      storage.dataDir,
    ],
    {
      env: { DATABASE_URL: storage.databaseUrl },
      input: PASSWORD,
    },
  );
  const admin = await signInOver(server, ADMIN_EMAIL, PASSWORD);
  const details = {
    code: 'A100',
    name: 'Sample Agent',
    email: 'a100@example.com',
    phone: '555 0100',
  };
  const { id, temporaryPassword } = await answers(
    201,
    admin.post('/agents', details),
    details,
  );
  const agent = await signInOver(server, details.email, temporaryPassword);
  return {
    server,
    inbox,
    nobody: callerOver([server]),
    admin,
    agent,
    agentId: id,
  };
}
