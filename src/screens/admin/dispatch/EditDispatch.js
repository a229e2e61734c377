import { useDispatch } from '../../../api/dispatches';
import WhenLoaded from '../../shared/saving/WhenLoaded';
import EditDispatchForm from './EditDispatchForm';

const TITLE = 'Edit dispatch';

export default function EditDispatch({ route }) {
  return (
    <WhenLoaded title={TITLE} query={useDispatch(route.params.id)}>
      {dispatch => <EditDispatchForm title={TITLE} dispatch={dispatch} />}
    </WhenLoaded>
  );
}
