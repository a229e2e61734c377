import { newStaffSchema } from '../../../../../rules/schemas/staff';
import { createStaffMember } from '../../../../api/staff';
import NewPersonPage from '../NewPersonPage';
import StaffFields from './StaffFields';

export default function NewStaffMember() {
  return (
    <NewPersonPage
      title="New staff member"
      schema={newStaffSchema}
      defaults={{ displayName: '', email: '' }}
      create={createStaffMember}
    >
      <StaffFields />
    </NewPersonPage>
  );
}
