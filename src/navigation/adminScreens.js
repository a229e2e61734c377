import Menu from 'lucide-react-native/icons/menu';
import More from '../screens/admin/More';
import Agents from '../screens/admin/people/Agents';
import EditAgent from '../screens/admin/people/EditAgent';
import EditStaffMember from '../screens/admin/people/EditStaffMember';
import NewAgent from '../screens/admin/people/NewAgent';
import NewStaffMember from '../screens/admin/people/NewStaffMember';
import Staff from '../screens/admin/people/Staff';

// Tab order: Search, Receive, Trackings, Dispatch, More.
export const tabs = {
  More: { component: More, icon: Menu },
};

export const screens = {
  Agents,
  EditAgent,
  EditStaffMember,
  NewAgent,
  NewStaffMember,
  Staff,
};
