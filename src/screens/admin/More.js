import Building2 from 'lucide-react-native/icons/building-2';
import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import History from 'lucide-react-native/icons/history';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import Package from 'lucide-react-native/icons/package';
import PackageCheck from 'lucide-react-native/icons/package-check';
import Receipt from 'lucide-react-native/icons/receipt';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Users from 'lucide-react-native/icons/users';
import { Card, Page, Row, Rows } from '../../components';
import { useUser } from '../../store/session';
import { askToSignOut } from '../shared/sign-in/askToSignOut';

const CARGO = [
  { screen: 'Receipts', title: 'Receipts', icon: Package },
  { screen: 'DeliverCargo', title: 'Deliver cargo', icon: PackageCheck },
  { screen: 'DeliveryNotes', title: 'Delivery notes', icon: ClipboardPen },
  { screen: 'Movements', title: 'Movements log', icon: History },
];
const OFFICE = [
  { screen: 'Agents', title: 'Agents', icon: Building2 },
  { screen: 'Invoices', title: 'Invoices', icon: Receipt },
  { screen: 'Staff', title: 'Staff', icon: Users },
];
const OWN = [
  { screen: 'Sync', title: 'Waiting to sync', icon: RefreshCw },
  { screen: 'ChangePassword', title: 'Change password', icon: KeyRound },
];

export default function More({ navigation }) {
  const user = useUser();
  const link = ({ screen, ...row }) => (
    <Row key={screen} {...row} onPress={() => navigation.navigate(screen)} />
  );

  return (
    <Page title="More">
      <Card>
        <Rows>{CARGO.map(link)}</Rows>
      </Card>
      <Card>
        <Rows>{OFFICE.map(link)}</Rows>
      </Card>
      <Card title={user?.displayName} detail={user?.email}>
        <Rows>
          {OWN.map(link)}
          <Row icon={LogOut} title="Sign out" onPress={askToSignOut} />
        </Rows>
      </Card>
    </Page>
  );
}
