import { pageOf, whereGiven } from '../../http/paging.js';
import { presentMovements, selectMovements } from './view.js';

export function listMovements(db, user, input) {
  const { receiptId, trackingId, deliveryNoteId, from, to, ...page } = input;
  const query = selectMovements(db, user)
    .$call(
      whereGiven({
        'movements.receiptId': receiptId,
        'movements.trackingId': trackingId,
        'movements.deliveryNoteId': deliveryNoteId,
      }),
    )
    .$if(Boolean(from), all => all.where('movements.at', '>=', from))
    .$if(Boolean(to), all => all.where('movements.at', '<=', to));
  return pageOf(query, page, {
    by: ['movements.at', 'movements.seq'],
    present: rows => presentMovements(db, user, rows),
  });
}
