import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { refetchShown } from '../../../api/cache/freshness';
import { Card, Field, FormPage, toast } from '../../../components';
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
