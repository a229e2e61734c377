import { useNavigation } from '@react-navigation/native';
import { dispatchEditSchema } from '../../../../rules/schemas/dispatches';
import { editDispatch } from '../../../api/dispatches';
import { FormPage } from '../../../components';
import { useSavingForm } from '../../shared/saving/useSavingForm';
import DispatchFields, { dispatchAsTyped } from './DispatchFields';

export default function EditDispatchForm({ title, dispatch }) {
  const navigation = useNavigation();
  const saving = useSavingForm({
    schema: dispatchEditSchema,
    defaults: dispatchAsTyped(dispatch),
    draft: `dispatch-${dispatch.id}`,
    save: (_, write, changes) =>
      write([editDispatch(dispatch, changes)], 'Dispatch saved'),
    onSaved: () => navigation.goBack(),
  });

  return (
    <FormPage title={title} {...saving}>
      <DispatchFields />
    </FormPage>
  );
}
