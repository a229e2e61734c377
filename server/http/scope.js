import { notFound } from './refusals/general.js';

const exists = (eb, table, column, condition) =>
  eb.exists(
    eb
      .selectFrom(`${table} as parent`)
      .select('parent.id')
      .whereRef('parent.id', '=', column)
      .where(condition),
  );

// The row that `column` points at in `table` is this agent's.
const ownedThrough = (table, column) => (eb, agentId) =>
  exists(eb, table, column, eb('parent.agentId', '=', agentId));

const ownedDirectly = column => (eb, agentId) => eb(column, '=', agentId);

// The picture's movement, named by `column`, is in the history of one of the
// agent's receipts, and whatever else that line `belongsWith` is theirs too.
const inHistory =
  (column, ...belongsWith) =>
  (eb, agentId) =>
    eb.exists(
      eb
        .selectFrom('movements as history')
        .select('history.id')
        .whereRef(`history.${column}`, '=', 'attachments.parentId')
        .where(inner =>
          inner.and(
            [ownedThrough('receipts', 'history.receiptId'), ...belongsWith].map(
              owned => owned(inner, agentId),
            ),
          ),
        ),
    );

const ATTACHMENT_PARENTS = [
  ['receipt', ownedThrough('receipts', 'attachments.parentId')],
  ['invoice', ownedThrough('invoices', 'attachments.parentId')],
  ['deliveryNote', ownedThrough('deliveryNotes', 'attachments.parentId')],
  ['movement', inHistory('id')],
  // A note shows all of its agent's receipts, so it does not follow a reassigned one.
  [
    'movement',
    inHistory(
      'signedMovementId',
      ownedThrough('deliveryNotes', 'history.deliveryNoteId'),
    ),
  ],
];

// Which rows of each table belong to an agent. Any other table is staff's.
const OWNERSHIP = {
  agents: ownedDirectly('agents.id'),
  receipts: ownedDirectly('receipts.agentId'),
  invoices: ownedDirectly('invoices.agentId'),
  trackings: ownedThrough('receipts', 'trackings.receiptId'),
  movements: ownedThrough('receipts', 'movements.receiptId'),
  payments: ownedThrough('invoices', 'payments.invoiceId'),
  instructions: (eb, agentId) =>
    eb.and([
      eb('instructions.agentId', '=', agentId),
      ownedThrough('receipts', 'instructions.receiptId')(eb, agentId),
    ]),
  attachments: (eb, agentId) =>
    eb.and([
      eb('attachments.uploaderAgentId', 'is', null).or(
        'attachments.uploaderAgentId',
        '=',
        agentId,
      ),
      eb.or(
        ATTACHMENT_PARENTS.map(([type, owned]) =>
          eb('attachments.parentType', '=', type).and(owned(eb, agentId)),
        ),
      ),
    ]),
};

export const isAdmin = user => user.role === 'admin';

// Whether a list shows only one agent's records, by right or by its filter.
export const isOfOneAgent = (user, agentId) =>
  !isAdmin(user) || Boolean(agentId);

// The start of every query that an agent can cause: `selectFrom(table)`,
// narrowed to the rows this user may see.
export function selectVisible(db, user, table) {
  const query = db.selectFrom(table);
  if (isAdmin(user)) {
    return query;
  }
  return query.where(eb => OWNERSHIP[table]?.(eb, user.agentId) ?? eb.or([]));
}

// One row by id. Another agent's answers exactly as an unknown one does.
export function findVisible(db, user, table, id, thing) {
  return selectVisible(db, user, table)
    .selectAll(table)
    .where(`${table}.id`, '=', id)
    .executeTakeFirstOrThrow(() => notFound(thing));
}

// Spread into a record: the fields that agents never receive.
export const staffOnly = (user, fields) => (isAdmin(user) ? fields : {});
