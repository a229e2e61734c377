// The staff's first four tabs.
import { sampleSerial } from '../../server/samples/serials.js';
import { lookingAway, scanning, searching } from './moves.js';
import { dialog, screen, sheet, state, stop, tab } from './walk.js';

// Past the numbers of any sample warehouse.
const NEW_BOXES = ['FedEx', 'USPS', 'UPS'].map((carrier, count) =>
  sampleSerial(carrier, 7_000_000 + count),
);

// On the sample receipt that lies on a shelf.
const STORED_BOX = sampleSerial('UPS', 5_000_017);

const search = tab(
  'Search',
  'Find any box',
  sheet('Scanner', 'Scan', 'Point at the barcode'),
  state('Last digits', searching(STORED_BOX.slice(-4)), 'Carrier'),
  stop('Not found', searching('XQ7713579246'), 'Create tracking', {
    leave: 'Clear',
  }),
);

const receive = tab(
  'Receive',
  'Registered, not received yet',
  screen(
    'ReceiveCargo',
    'Receive cargo',
    'New receipt',
    'Weight (lb)',
    sheet('Agent picker', /^Agent:/, 'A100'),
    sheet('Box picker', 'Choose', 'Damaged'),
    sheet('Signature', 'Sign', 'Sign in the box'),
    state('Blocked save', 'Receive', /Choose.* agent/),
  ),
);

const rapidEntry = stop(
  'Register trackings',
  'Register trackings',
  'Scan box after box',
  {
    route: 'RegisterTrackings',
    leave: [lookingAway, 'Done'],
    then: [
      state('Known box', scanning(STORED_BOX), 'Mark damaged'),
      state('Three boxes', scanning(...NEW_BOXES), '4 scanned'),
      dialog('Correct a scan', new RegExp(NEW_BOXES.at(-1)), 'Undo this scan'),
    ],
  },
);

const trackings = tab(
  'Trackings',
  'None yet',
  screen(
    'TrackingDetail',
    'Tracking',
    /None yet/,
    'History',
    dialog('Change carrier', 'Change carrier', 'Amazon'),
    sheet('Link to a receipt', 'Link to receipt', /\d pieces?/),
  ),
  rapidEntry,
);

const dispatch = tab(
  'Dispatch',
  'Packing',
  screen(
    'Processing',
    'Processing',
    /^Processing/,
    'oldest first',
    screen('LocateCargo', 'Locate cargo', /^WR/, 'Such as B-12'),
  ),
  screen('NewDispatch', 'New dispatch', 'New dispatch', 'Packing form'),
  screen(
    'DispatchDetail',
    'Open dispatch',
    /^DSP\d+ Open/,
    /\d pieces?/,
    sheet('Add receipts', 'Choose', /Shelf \w/),
    screen('EditDispatch', 'Edit dispatch', 'Edit', 'Packing form'),
  ),
  stop('Closed dispatch', /^DSP\d+ Closed/, /\d pieces?/, {
    then: [
      dialog('Dispatch summary', 'Dispatch', 'Dispatch now'),
      screen('ReopenDispatch', 'Reopen dispatch', 'Reopen', 'Say why'),
    ],
  }),
);

export const dock = [search, receive, trackings, dispatch];
