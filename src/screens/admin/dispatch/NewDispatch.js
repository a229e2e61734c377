import { newDispatchSchema } from '../../../../rules/schemas/dispatches';
import { createDispatch } from '../../../api/dispatches';
import { FormPage } from '../../../components';
import { newId } from '../../../device/ids';
import { useSavingForm } from '../../shared/saving/useSavingForm';
import DispatchFields, { dispatchAsTyped } from './DispatchFields';

export default function NewDispatch({ navigation, route }) {
  const saving = useSavingForm({
    schema: newDispatchSchema,
    defaults: dispatchAsTyped(null),
    draft: 'new-dispatch',
    async save(details, write) {
      const id = newId();
      await write([createDispatch({ ...details, id })], 'Dispatch created');
      return id;
    },
    onSaved: id =>
      route.params?.toChoose
        ? navigation.goBack()
        : navigation.replace('DispatchDetail', { id }),
  });

  return (
    <FormPage title="New dispatch" submitLabel="Create dispatch" {...saving}>
      <DispatchFields />
    </FormPage>
  );
}
