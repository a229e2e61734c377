import { UNKNOWN_AGENT } from '../../../rules/schemas/agents.js';
import { now } from '../../clock.js';
import { holds } from '../../db/holds.js';
import { insertRecord } from '../../db/records.js';
import { pageOf, whereGiven } from '../../http/paging.js';
import {
  agentNotOnFile,
  builtInAgent,
  codeTaken,
} from '../../http/refusals/accounts.js';
import { notFound } from '../../http/refusals/general.js';
import { selectVisible } from '../../http/scope.js';
import {
  insertUser,
  setPassword,
  updateUser,
  userWith,
} from '../auth/users.js';

const selectAgents = (db, user) =>
  selectVisible(db, user, 'agents')
    .leftJoin('users', 'users.agentId', 'agents.id')
    .select(['agents.id', 'code', 'name', 'agents.email', 'phone'])
    .select(['agents.createdAt', 'active']);

const presentAgent = row => ({ ...row, active: row.active !== 0 });

// Lets "jose" find "José".
const folded = text =>
  text.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase();

export const agentSearchText = ({ code, name, email }) =>
  folded(`${code} ${name} ${email}`);

export function listAgents(db, user, { q, active, ...page }) {
  const query = selectAgents(db, user)
    .where('agents.id', '!=', UNKNOWN_AGENT.id)
    .$call(whereGiven({ active: active == null ? null : Number(active) }));
  const words = q ? folded(q).split(/\s+/) : [];
  return pageOf(
    words.reduce(
      (found, word) => found.where(holds(db, 'searchText', word)),
      query,
    ),
    page,
    { by: ['code'], direction: 'asc', present: rows => rows.map(presentAgent) },
  );
}

export async function getAgent(db, user, { id }) {
  const row = await selectAgents(db, user)
    .where('agents.id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('agent'));
  return presentAgent(row);
}

// The agent that a form names in its `agentId`.
export const chosenAgent = (db, id) =>
  db
    .selectFrom('agents')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(agentNotOnFile);

async function refuseTakenCode(trx, code, ownId) {
  const holder = await trx
    .selectFrom('agents')
    .select('id')
    .where('code', '=', code)
    .executeTakeFirst();
  if (holder && holder.id !== ownId) {
    throw codeTaken();
  }
}

export async function createAgent(trx, user, input) {
  const { passwordHash, temporaryPassword, ...details } = input;
  await refuseTakenCode(trx, details.code, details.id);
  const agent = await insertRecord(trx, 'agents', {
    ...details,
    searchText: agentSearchText(details),
    createdAt: now(),
  });
  await insertUser(trx, {
    role: 'agent',
    agentId: agent.id,
    email: agent.email,
    displayName: agent.name,
    passwordHash,
  });
  return { ...(await getAgent(trx, user, agent)), temporaryPassword };
}

async function accountOf(trx, agentId) {
  if (agentId === UNKNOWN_AGENT.id) {
    throw builtInAgent();
  }
  const account = await userWith(trx, 'agentId', agentId);
  if (!account) {
    throw notFound('agent');
  }
  return account;
}

export async function editAgent(trx, user, { id, active, ...changes }) {
  const account = await accountOf(trx, id);
  const edited = { ...(await getAgent(trx, user, { id })), ...changes };
  await refuseTakenCode(trx, edited.code, id);
  await updateUser(trx, account, {
    email: edited.email,
    displayName: edited.name,
    active,
  });
  await trx
    .updateTable('agents')
    .set({ ...changes, searchText: agentSearchText(edited) })
    .where('id', '=', id)
    .execute();
  return getAgent(trx, user, { id });
}

export async function issueAgentPassword(trx, user, input) {
  const { id, passwordHash, temporaryPassword } = input;
  await setPassword(trx, (await accountOf(trx, id)).id, passwordHash);
  return { ...(await getAgent(trx, user, { id })), temporaryPassword };
}
