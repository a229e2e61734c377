import { MIN_PASSWORD_LENGTH } from '../../../../rules/limits';
import { changePasswordSchema } from '../../../../rules/schemas/auth';
import { changePassword } from '../../../api/auth';
import { Card, Field, FormPage, toast } from '../../../components';
import { useSavingForm } from '../saving/useSavingForm';

export default function ChangePassword({ navigation }) {
  const saving = useSavingForm({
    schema: changePasswordSchema,
    defaults: { currentPassword: '', newPassword: '' },
    save: changePassword,
    onSaved() {
      toast.good('Password changed');
      navigation.goBack();
    },
  });

  return (
    <FormPage title="Change password" {...saving}>
      <Card>
        <Field name="currentPassword" label="Current password" password />
        <Field
          name="newPassword"
          label="New password"
          hint={`At least ${MIN_PASSWORD_LENGTH} characters. Your other phones are signed out.`}
          autoComplete="new-password"
          password
        />
      </Card>
    </FormPage>
  );
}
