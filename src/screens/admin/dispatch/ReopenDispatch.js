import { reopeningSchema } from '../../../../rules/schemas/dispatches';
import { reopenDispatch, useDispatch } from '../../../api/dispatches';
import { Card, Field, FormPage } from '../../../components';
import { useSavingForm } from '../../shared/saving/useSavingForm';
import DispatchCard from './DispatchCard';

export default function ReopenDispatch({ route, navigation }) {
  const { id } = route.params;
  const query = useDispatch(id);
  const saving = useSavingForm({
    schema: reopeningSchema,
    defaults: { note: '' },
    draft: `reopen-${id}`,
    save: ({ note }, write) =>
      write([reopenDispatch(query.data, note)], 'Dispatch reopened'),
    onSaved: () => navigation.goBack(),
  });

  return (
    <FormPage
      title="Reopen dispatch"
      query={query}
      submitLabel="Reopen"
      submitDisabled={!query.data}
      {...saving}
    >
      {dispatch => (
        <>
          <DispatchCard dispatch={dispatch} />
          <Card>
            <Field
              name="note"
              label="Note"
              hint="Say why, for the log."
              multiline
            />
          </Card>
        </>
      )}
    </FormPage>
  );
}
