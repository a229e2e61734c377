const resource =
  name =>
  (...parts) =>
    ['', name, ...parts].join('/');

/** `paths.receipts()` is the list; `paths.receipts(id, 'transition')` a command. */
export const paths = {
  health: resource('health'),
  auth: resource('auth'),
  agents: resource('agents'),
  staff: resource('staff'),
  lookup: resource('lookup'),
  trackings: resource('trackings'),
  receipts: resource('receipts'),
  movements: resource('movements'),
  attachments: resource('attachments'),
  instructions: resource('instructions'),
  dispatches: resource('dispatches'),
  deliveryNotes: resource('delivery-notes'),
  invoices: resource('invoices'),
  emailRequests: resource('email-requests'),
};
