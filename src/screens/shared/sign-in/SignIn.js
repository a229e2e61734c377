import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { FormProvider } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { signInSchema } from '../../../../rules/schemas/auth';
import { signIn } from '../../../api/auth';
import {
  Button,
  Field,
  FormError,
  Notice,
  WelcomePage,
} from '../../../components';
import { useOffline } from '../../../store/connection';
import { useSavingForm } from '../saving/useSavingForm';
import ServerSetting from './ServerSetting';
import WaitingWork from './WaitingWork';

export default function SignIn({ navigation }) {
  const offline = useOffline();
  const { form, onSubmit } = useSavingForm({
    schema: signInSchema,
    defaults: { email: '', password: '' },
    save: signIn,
  });
  const submit = () => form.handleSubmit(onSubmit)();
  const forgot = () =>
    navigation.navigate('ForgotPassword', { email: form.getValues('email') });

  return (
    <FormProvider {...form}>
      <WelcomePage title="Sign in" bottom={<ServerSetting />}>
        <Field
          name="email"
          label="Email"
          keypad="email"
          icon={Mail}
          round
          onSubmit={() => form.setFocus('password')}
        />
        <Field
          name="password"
          label="Password"
          icon={Lock}
          password
          round
          onSubmit={submit}
        />
        <View style={styles.forgot}>
          <Button
            kind="text"
            tone="link"
            label="Forgot password?"
            onPress={forgot}
          />
        </View>
        {offline ? (
          <Notice tone="waiting" icon={WifiOff} message="No connection" />
        ) : (
          <FormError />
        )}
        <Button
          label="Sign in"
          large
          busy={form.formState.isSubmitting}
          disabled={offline}
          onPress={submit}
        />
        <WaitingWork />
      </WelcomePage>
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  forgot: { alignSelf: 'flex-end' },
});
