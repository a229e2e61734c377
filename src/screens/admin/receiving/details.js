import { editReceipt } from '../../../api/receipts/details';
import { serverId } from '../../../store/queue/aliases';
import { asTyped } from '../../shared/saving/asTyped';

const FIELDS = [
  'shipperName',
  'description',
  'pieces',
  'weightLb',
  'lengthIn',
  'widthIn',
  'heightIn',
];

const pick = (values, fields) =>
  Object.fromEntries(fields.map(field => [field, values[field]]));

const trackingIdsOf = ({ trackings = [] }) =>
  trackings.map(({ id }) => serverId(id));

export const detailsAsTyped = receipt => ({
  ...asTyped(receipt, ['agentId', ...FIELDS]),
  trackingIds: trackingIdsOf(receipt),
});

export const detailsIn = values =>
  pick(values, ['agentId', ...FIELDS, 'trackingIds']);

/** Only what differs from `opened` is sent, so a colleague's edit is not undone. */
export function editWrites(receipt, opened, values) {
  const fields = FIELDS.filter(
    field => values[field] !== (opened[field] ?? null),
  );
  const before = trackingIdsOf(opened);
  const after = values.trackingIds.map(serverId);
  const added = after.filter(id => !before.includes(id));
  const dropped = before.filter(id => !after.includes(id));
  return fields.length || added.length || dropped.length
    ? [editReceipt(receipt, { ...pick(values, fields), added, dropped })]
    : [];
}
