import { forgotPasswordSchema } from '../../../../rules/schemas/auth';
import { askForPasswordReset } from '../../../api/auth';
import { Card, Field, FormPage, Text, toast } from '../../../components';
import { useSavingForm } from '../saving/useSavingForm';

export default function ForgotPassword({ navigation, route }) {
  const saving = useSavingForm({
    schema: forgotPasswordSchema,
    defaults: { email: route.params.email },
    save: askForPasswordReset,
    onSaved() {
      toast.good('If that email has an account, a link is on its way.');
      navigation.goBack();
    },
  });

  return (
    <FormPage title="Forgot password" submitLabel="Send link" {...saving}>
      <Card>
        <Text>
          We will email you a link to choose a new password. It works once, for
          30 minutes.
        </Text>
        <Field name="email" label="Email" keypad="email" />
      </Card>
    </FormPage>
  );
}
