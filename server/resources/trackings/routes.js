import {
  newTrackingSchema,
  trackingEditSchema,
  trackingListSchema,
  undoScanSchema,
} from '../../../rules/schemas/trackings.js';
import { resource } from '../../http/resource.js';
import { historyOf } from '../movements/view.js';
import { editTracking } from './edit.js';
import { listTrackings } from './list.js';
import { findTracking } from './queries.js';
import { registerTracking } from './register.js';
import { undoScan } from './undo.js';

const getTracking = async (db, user, { id }) => ({
  ...(await findTracking(db, user, id)),
  movements: await historyOf(db, user, 'trackingId', id),
});

export default resource('Trackings', {
  'GET /trackings': {
    access: 'signedIn',
    summary: 'List trackings, newest first; q is any part of a number',
    input: trackingListSchema,
    answer: 'TrackingList',
    run: listTrackings,
  },
  'GET /trackings/:id': {
    access: 'signedIn',
    summary: 'Read a tracking, with its history',
    answer: 'TrackingDetail',
    run: getTracking,
  },
  'POST /trackings': {
    access: 'admin',
    summary: 'Register a box by its typed or scanned number',
    description:
      'Answers 200 with the existing tracking if the box is known, in any form of its number. Send `carrier` only when the admin chose it: a different one makes a second record. `scan.outcome` is `new`, `arrived` (it was Expected) or `duplicate`.',
    input: newTrackingSchema,
    status: 201,
    otherStatus: 200,
    answer: 'ScannedTracking',
    run: registerTracking,
  },
  'POST /trackings/:id/undo': {
    access: 'admin',
    summary: 'Reverse what one scan did',
    description: '`hidden` is true if that scan had created the tracking.',
    input: undoScanSchema,
    answer: 'UndoneTracking',
    run: undoScan,
  },
  'PATCH /trackings/:id': {
    access: 'admin',
    summary:
      "Change a tracking's status, carrier or receipt; a null receiptId unlinks it",
    input: trackingEditSchema,
    answer: 'TrackingDetail',
    async run(trx, user, input) {
      await editTracking(trx, user, input);
      return getTracking(trx, user, input);
    },
  },
});
