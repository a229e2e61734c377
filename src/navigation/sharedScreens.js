import AddPages from '../screens/shared/documents/capture/AddPages';
import Viewer from '../screens/shared/documents/viewer/Viewer';
import InvoiceDetail from '../screens/shared/invoices/InvoiceDetail';
import ReceiptDetail from '../screens/shared/receipts/ReceiptDetail';
import ChangePassword from '../screens/shared/sign-in/ChangePassword';
import Sync from '../screens/shared/sync/Sync';

export const screens = {
  AddPages,
  ChangePassword,
  InvoiceDetail,
  ReceiptDetail,
  Sync,
  Viewer,
};

/** The screens that cover the app, like a camera, instead of following on. */
export const SLIDING_UP = ['RegisterTrackings', 'Viewer'];
