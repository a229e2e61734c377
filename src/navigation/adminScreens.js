import Menu from 'lucide-react-native/icons/menu';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Magnifier from 'lucide-react-native/icons/search';
import Truck from 'lucide-react-native/icons/truck';
import DeliveryNoteDetail from '../screens/admin/delivery-notes/DeliveryNoteDetail';
import DeliveryNotes from '../screens/admin/delivery-notes/DeliveryNotes';
import EditDeliveryNote from '../screens/admin/delivery-notes/EditDeliveryNote';
import NewDeliveryNote from '../screens/admin/delivery-notes/NewDeliveryNote';
import SignDeliveryNote from '../screens/admin/delivery-notes/SignDeliveryNote';
import DispatchDetail from '../screens/admin/dispatch/DispatchDetail';
import Dispatches from '../screens/admin/dispatch/Dispatches';
import EditDispatch from '../screens/admin/dispatch/EditDispatch';
import NewDispatch from '../screens/admin/dispatch/NewDispatch';
import PackReceipt from '../screens/admin/dispatch/PackReceipt';
import ReopenDispatch from '../screens/admin/dispatch/ReopenDispatch';
import DeliverCargo from '../screens/admin/handover/DeliverCargo';
import EditInvoice from '../screens/admin/invoices/EditInvoice';
import NewInvoice from '../screens/admin/invoices/NewInvoice';
import RecordPayment from '../screens/admin/invoices/RecordPayment';
import More from '../screens/admin/More';
import Movements from '../screens/admin/movements/Movements';
import Agents from '../screens/admin/people/agents/Agents';
import EditAgent from '../screens/admin/people/agents/EditAgent';
import EditStaffMember from '../screens/admin/people/staff/EditStaffMember';
import NewAgent from '../screens/admin/people/agents/NewAgent';
import NewStaffMember from '../screens/admin/people/staff/NewStaffMember';
import Staff from '../screens/admin/people/staff/Staff';
import LocateCargo from '../screens/admin/processing/LocateCargo';
import Processing from '../screens/admin/processing/Processing';
import CorrectStatus from '../screens/admin/receipt-changes/CorrectStatus';
import EditReceipt from '../screens/admin/receipt-changes/EditReceipt';
import ReassignReceipt from '../screens/admin/receipt-changes/ReassignReceipt';
import Receive from '../screens/admin/receiving/Receive';
import ReceiveCargo from '../screens/admin/receiving/ReceiveCargo';
import Search from '../screens/admin/search/Search';
import RegisterTrackings from '../screens/admin/trackings/rapid-entry/RegisterTrackings';
import TrackingDetail from '../screens/admin/trackings/TrackingDetail';
import Trackings from '../screens/admin/trackings/Trackings';
import Invoices from '../screens/shared/invoices/Invoices';
import Receipts from '../screens/shared/receipts/Receipts';

// Tab order: Search, Receive, Trackings, Dispatch, More.
export const tabs = {
  Search: { component: Search, icon: Magnifier },
  Receive: { component: Receive, icon: PackagePlus },
  Trackings: { component: Trackings, icon: ScanBarcode },
  Dispatch: { component: Dispatches, icon: Truck },
  More: { component: More, icon: Menu },
};

export const screens = {
  Agents,
  CorrectStatus,
  DeliverCargo,
  DeliveryNoteDetail,
  DeliveryNotes,
  DispatchDetail,
  EditAgent,
  EditDeliveryNote,
  EditDispatch,
  EditInvoice,
  EditReceipt,
  EditStaffMember,
  Invoices,
  LocateCargo,
  Movements,
  NewAgent,
  NewDeliveryNote,
  NewDispatch,
  NewInvoice,
  NewStaffMember,
  PackReceipt,
  Processing,
  ReassignReceipt,
  Receipts,
  ReceiveCargo,
  RecordPayment,
  RegisterTrackings,
  ReopenDispatch,
  SignDeliveryNote,
  Staff,
  TrackingDetail,
};
