import { sql } from 'kysely';
import { databaseAway } from '../../http/refusals/general.js';
import { resource } from '../../http/resource.js';

async function checkHealth(db) {
  await sql`select 1`.execute(db).catch(() => {
    throw databaseAway();
  });
  return { status: 'ok' };
}

export default resource('Server', {
  'GET /health': {
    access: 'public',
    summary: 'Answers 200 when the server and its database are ready',
    answer: 'Health',
    run: checkHealth,
  },
});
