import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import { Card, Facts, Page, Row, Rows } from '../../components';
import { useUser } from '../../store/session';
import { askToSignOut } from '../shared/sign-in/askToSignOut';

export default function Account({ navigation }) {
  const user = useUser();
  return (
    <Page title="Account">
      <Card title={user?.displayName}>
        <Facts
          facts={[
            { label: 'Agent code', value: user?.agentCode, large: true },
            { label: 'Email', value: user?.email, wide: true },
          ]}
        />
      </Card>
      <Card>
        <Rows>
          <Row
            icon={KeyRound}
            title="Change password"
            onPress={() => navigation.navigate('ChangePassword')}
          />
          <Row icon={LogOut} title="Sign out" onPress={askToSignOut} />
        </Rows>
      </Card>
    </Page>
  );
}
