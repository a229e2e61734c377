import {
  receiptFromRow,
  trackingFromRow,
} from '../../../rules/lookup/feedRows.js';
import { createMemoryIndex } from '../../../rules/lookup/memoryIndex.js';
import { ok } from './caller.js';

// Follows the offline feed as a phone does.
export function phoneOf(admin) {
  const phone = {
    async readPage() {
      const page = await ok(
        admin.get('/lookup/changes', phone.cursor && { cursor: phone.cursor }),
      );
      if (page.reset) {
        phone.index = createMemoryIndex();
      }
      page.receipts.map(receiptFromRow).forEach(phone.index.putReceipt);
      page.trackings.map(trackingFromRow).forEach(phone.index.putTracking);
      page.removed.receipts.forEach(phone.index.removeReceipt);
      page.removed.trackings.forEach(phone.index.removeTracking);
      phone.cursor = page.cursor;
      return page;
    },
    async catchUp() {
      const page = await phone.readPage();
      return page.more ? phone.catchUp() : page;
    },
  };
  return phone;
}
