import Menu from 'lucide-react-native/icons/menu';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Magnifier from 'lucide-react-native/icons/search';
import More from '../screens/admin/More';
import Agents from '../screens/admin/people/Agents';
import EditAgent from '../screens/admin/people/EditAgent';
import EditStaffMember from '../screens/admin/people/EditStaffMember';
import NewAgent from '../screens/admin/people/NewAgent';
import NewStaffMember from '../screens/admin/people/NewStaffMember';
import Staff from '../screens/admin/people/Staff';
import Search from '../screens/admin/search/Search';
import RegisterTrackings from '../screens/admin/trackings/rapid-entry/RegisterTrackings';
import TrackingDetail from '../screens/admin/trackings/TrackingDetail';
import Trackings from '../screens/admin/trackings/Trackings';

// Tab order: Search, Receive, Trackings, Dispatch, More.
export const tabs = {
  Search: { component: Search, icon: Magnifier },
  Trackings: { component: Trackings, icon: ScanBarcode },
  More: { component: More, icon: Menu },
};

export const screens = {
  Agents,
  EditAgent,
  EditStaffMember,
  NewAgent,
  NewStaffMember,
  Staff,
  RegisterTrackings,
  TrackingDetail,
};
