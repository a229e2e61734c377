// What the staff reach from the More tab.
import { signOnPad } from '../support/steps.js';
import { farDown, typing } from './moves.js';
import { account } from './shared.js';
import { dialog, screen, state, stop, tab } from './walk.js';

const receipts = screen(
  'Receipts',
  'Receipts',
  'Receipts',
  'Weight',
  screen(
    'ReceiptDetail',
    'Receipt',
    farDown(/^WR\d+ Located .*A100/),
    'Consignee',
    screen('EditReceipt', 'Edit receipt', 'Edit details', 'Weight (lb)'),
    screen('ReassignReceipt', 'Reassign', /^Reassign to/, 'New agent'),
    screen('CorrectStatus', 'Correct status', 'Correct status', 'New status'),
    screen('PackReceipt', 'Pack a receipt', 'Pack', 'Packing'),
    stop('Walk-in pickup', 'Walk-in pickup', 'logged as a correction'),
  ),
);

const deliveries = screen(
  'DeliverCargo',
  'To deliver',
  'Deliver cargo',
  'not delivered yet',
  screen(
    'DeliverCargo',
    'Deliver cargo',
    /^WR/,
    "Recipient's name",
    state(
      'Signed hand-over',
      [typing({ "Recipient's name": 'Sample Recipient' }), signOnPad],
      'Sign again',
    ),
  ),
);

const notes = screen(
  'DeliveryNotes',
  'Delivery notes',
  'Delivery notes',
  'Created',
  screen('NewDeliveryNote', 'New note', 'New note', 'Choose receipts'),
  screen(
    'DeliveryNoteDetail',
    'Draft note',
    /^DN\d+ Draft/,
    /\d pieces?/,
    screen('EditDeliveryNote', 'Edit note', 'Edit', 'Choose receipts'),
    screen('SignDeliveryNote', 'Sign note', 'Sign note', 'Signing for'),
  ),
  stop('Signed note', /^DN\d+ Signed/, 'History', {
    then: [dialog('Deliver a note', 'Deliver', 'Deliver now')],
  }),
);

const invoices = screen(
  'Invoices',
  'Invoices',
  'Invoices',
  'Open amount',
  screen('NewInvoice', 'New invoice', 'New invoice', 'Line 1'),
  screen(
    'InvoiceDetail',
    'Invoice',
    /^INV-\d+ Open/,
    'Lines',
    screen('RecordPayment', 'Record payment', 'Record payment', 'Method'),
    screen('EditInvoice', 'Edit invoice', 'Edit', 'Line 1'),
    dialog('Void invoice', 'Void invoice', 'Void this invoice?'),
  ),
);

const people = [
  screen(
    'Agents',
    'Agents',
    'Agents',
    'a100@example.com',
    screen('NewAgent', 'New agent', 'New agent', 'Leave it empty'),
    screen(
      'EditAgent',
      'Edit agent',
      /A100/,
      'Access',
      dialog('Deactivate', 'Deactivate', 'The records stay.'),
    ),
  ),
  screen(
    'Staff',
    'Staff',
    'Staff',
    'admin@example.com',
    screen('NewStaffMember', 'New staff', 'New staff member', 'Leave it empty'),
    screen('EditStaffMember', 'Edit staff', /admin@/, 'Access'),
  ),
];

export const more = tab(
  'More',
  'Movements log',
  receipts,
  deliveries,
  notes,
  screen('Movements', 'Movements log', 'Movements log', 'By Sample'),
  invoices,
  ...people,
  screen('Sync', 'Nothing waiting', 'Waiting to sync', 'Everything is synced'),
  ...account,
);
