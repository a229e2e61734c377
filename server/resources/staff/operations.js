import { pageOf } from '../../http/paging.js';
import { lastAdmin } from '../../http/refusals/accounts.js';
import { notFound } from '../../http/refusals/general.js';
import { insertUser, setPassword, updateUser } from '../auth/users.js';

const selectStaff = db =>
  db.selectFrom('users').selectAll().where('role', '=', 'admin');

const findStaff = (db, id) =>
  selectStaff(db)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('staff member'));

const presentStaff = ({ id, email, role, displayName, active, createdAt }) => ({
  id,
  email,
  role,
  displayName,
  active: Boolean(active),
  createdAt,
});

export const listStaff = (db, user, page) =>
  pageOf(selectStaff(db), page, {
    by: ['seq'],
    direction: 'asc',
    present: rows => rows.map(presentStaff),
  });

export const getStaff = async (db, user, { id }) =>
  presentStaff(await findStaff(db, id));

export async function createStaff(trx, user, { temporaryPassword, ...values }) {
  const row = await insertUser(trx, { ...values, role: 'admin' });
  return { ...presentStaff(row), temporaryPassword };
}

// Writing every active admin's row locks them all, so that two admins who
// deactivate each other at the same moment cannot both succeed.
async function refuseLastAdmin(trx, id) {
  const admins = await trx
    .updateTable('users')
    .set({ active: 1 })
    .where(eb => eb.and({ role: 'admin', active: 1 }))
    .returning('id')
    .execute();
  if (admins.every(admin => admin.id === id)) {
    throw lastAdmin();
  }
}

export async function editStaff(trx, user, { id, ...changes }) {
  const member = await findStaff(trx, id);
  if (changes.active === false) {
    await refuseLastAdmin(trx, id);
  }
  return presentStaff(await updateUser(trx, member, changes));
}

export async function issueStaffPassword(trx, user, input) {
  const { id, passwordHash, temporaryPassword } = input;
  const member = await findStaff(trx, id);
  await setPassword(trx, id, passwordHash, user.sessionId);
  return { ...presentStaff(member), temporaryPassword };
}
