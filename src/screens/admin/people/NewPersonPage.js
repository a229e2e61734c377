import { useNavigation } from '@react-navigation/native';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState } from 'react';
import { refetchShown } from '../../../api/cache/freshness';
import { Card, Field, FormPage, Notice, toast } from '../../../components';
import { useOffline } from '../../../store/connection';
import { useSavingForm } from '../../shared/saving/useSavingForm';
import PasswordDialog from './PasswordDialog';

/** Makes an account. It involves a password, so it is never queued. */
export default function NewPersonPage({
  title,
  schema,
  defaults,
  create,
  children,
}) {
  const navigation = useNavigation();
  const offline = useOffline();
  const [made, setMade] = useState(null);
  const saving = useSavingForm({
    schema,
    defaults: { ...defaults, password: '' },
    draft: title,
    save: create,
    onSaved(person) {
      refetchShown();
      if (person.temporaryPassword) {
        setMade(person);
      } else {
        toast.good(`${person.email} can sign in now`);
        navigation.goBack();
      }
    },
  });

  return (
    <FormPage title={title} {...saving}>
      {offline && (
        <Notice
          tone="waiting"
          icon={WifiOff}
          message="Accounts are made online only. What you enter stays here until then."
        />
      )}
      {children}
      <Card>
        <Field
          name="password"
          label="Password"
          hint="Leave it empty to have one made."
          autoComplete="new-password"
          password
          optional
        />
      </Card>
      {made && <PasswordDialog person={made} onClose={navigation.goBack} />}
    </FormPage>
  );
}
