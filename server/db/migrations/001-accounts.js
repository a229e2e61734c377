import { tablesOf } from '../tables.js';

export async function up(db) {
  const { table, records, index } = tablesOf(db);

  await records('agents', {
    code: 'text not null unique',
    name: 'text not null',
    email: 'text',
    phone: 'text',
    searchText: 'text not null',
    createdAt: 'text not null',
  });
  // Holds boxes whose owner is not known yet. It has no user.
  await db
    .insertInto('agents')
    .values({
      id: '00000000-0000-4000-8000-000000000000',
      code: 'UNKNOWN',
      name: 'Unknown owner',
      searchText: '',
      createdAt: new Date().toISOString(),
    })
    .execute();

  await records('users', {
    email: 'text not null unique',
    role: 'text not null',
    agentId: 'text unique references agents (id)',
    displayName: 'text not null',
    passwordHash: 'text not null',
    active: 'integer not null default 1',
    createdAt: 'text not null',
  });
  await index('users', ['role', 'seq']);

  await table('tokens', {
    hash: 'text not null primary key',
    kind: 'text not null',
    userId: 'text not null references users (id)',
    sessionId: 'text not null',
    expiresAt: 'text not null',
  });
  await index('tokens', ['userId', 'expiresAt']);
  await index('tokens', ['sessionId']);

  await table('idempotencyKeys', {
    userId: 'text not null references users (id)',
    key: 'text not null',
    fingerprint: 'text not null',
    status: 'integer',
    body: 'text',
    createdAt: 'text not null',
  });
  await index('idempotencyKeys', ['userId', 'key'], { unique: true });

  await records('jobs', {
    kind: 'text not null',
    subjectId: 'text not null',
    attempts: 'integer not null default 0',
    dueAt: 'text not null',
  });
  await index('jobs', ['kind', 'dueAt']);
}
