import { staffEditSchema } from '../../../../../rules/schemas/staff';
import {
  editStaffMember,
  resetStaffPassword,
  useStaffMember,
} from '../../../../api/staff';
import { asTyped } from '../../../shared/saving/asTyped';
import WhenLoaded from '../../../shared/saving/WhenLoaded';
import EditPersonPage from '../EditPersonPage';
import StaffFields from './StaffFields';

export default function EditStaffMember({ route }) {
  return (
    <WhenLoaded title="Staff member" query={useStaffMember(route.params.id)}>
      {member => (
        <EditPersonPage
          title={member.displayName}
          person={member}
          schema={staffEditSchema}
          defaults={asTyped(member, ['displayName', 'email'])}
          edit={editStaffMember}
          resetPassword={resetStaffPassword}
        >
          <StaffFields />
        </EditPersonPage>
      )}
    </WhenLoaded>
  );
}
