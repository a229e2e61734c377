import Plus from 'lucide-react-native/icons/plus';
import { useStaff } from '../../../../api/staff';
import { Button, List, Page } from '../../../../components';
import PersonCard from '../PersonCard';

export default function Staff({ navigation }) {
  const staff = useStaff();
  const add = () => navigation.navigate('NewStaffMember');
  const open = ({ id }) => navigation.navigate('EditStaffMember', { id });

  return (
    <Page
      title="Staff"
      query={staff}
      scroll={false}
      footer={<Button label="New staff member" icon={Plus} onPress={add} />}
    >
      <List
        query={staff}
        renderItem={member => (
          <PersonCard
            person={member}
            title={member.displayName}
            detail={member.email}
            onPress={() => open(member)}
          />
        )}
      />
    </Page>
  );
}
