import { useNavigation } from '@react-navigation/native';
import { FormPage } from '../../../components';
import { useSavingForm } from '../../shared/saving/useSavingForm';
import AccessCard from './AccessCard';

export default function EditPersonPage({
  title,
  person,
  schema,
  defaults,
  edit,
  resetPassword,
  children,
}) {
  const navigation = useNavigation();
  const saving = useSavingForm({
    schema,
    defaults,
    draft: `person/${person.id}`,
    save: (_, write, changes) => write([edit(person, changes)], 'Saved'),
    onSaved: () => navigation.goBack(),
  });

  return (
    <FormPage title={title} {...saving}>
      {children}
      <AccessCard person={person} edit={edit} resetPassword={resetPassword} />
    </FormPage>
  );
}
