import { SAMPLE_AGENTS } from '../../server/demo/accounts.js';
import { choosing, farDown, searching } from './moves.js';
import { account, documents } from './shared.js';
import { screen, sheet, stop, tab } from './walk.js';

const instruction = screen(
  'Instruction',
  'Shipping instructions',
  'Instructions',
  'Consignee',
  sheet('Countries', /^Country:/, 'Albania'),
);

export const agent = {
  role: 'agent',
  person: SAMPLE_AGENTS[0],
  stops: [
    tab(
      'Receipts',
      'Weight',
      screen(
        'ReceiptDetail',
        'Receipt',
        /Instruction given/,
        'Consignee',
        ...documents,
        instruction,
      ),
      stop('No such receipt', searching('XQ-0000'), 'No match in Pending', {
        leave: 'Clear',
      }),
      stop('Shipped receipts', choosing(/^Shipped/, 'tab'), 'Delivered', {
        leave: choosing(/^Pending/, 'tab'),
      }),
    ),
    tab(
      'Invoices',
      'Open amount',
      screen('InvoiceDetail', 'Invoice', farDown(/^INV.*Paid/), 'Lines'),
    ),
    tab('Account', 'Agent code', ...account),
  ],
};
