import { dayOf } from '../../../../rules/dates';
import { asTyped } from '../../shared/saving/asTyped';

export const BLANK_LINE = { description: '', qty: '1', unitPrice: '' };

export const invoiceAsTyped = ({ agentId = '', date, lines }) => ({
  agentId,
  date: date ?? dayOf(new Date()),
  lines: lines?.map(line => ({
    ...asTyped(line, ['description', 'qty']),
    unitPrice: line.unitPrice.toFixed(2),
  })) ?? [BLANK_LINE],
});
