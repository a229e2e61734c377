import Camera from 'lucide-react-native/icons/camera';
import { Button } from '../../../components';
import { useDocuments } from './useDocuments';

export default function AddPhotoButton({
  parentType,
  parent,
  kind = 'outline',
}) {
  const { add, busy } = useDocuments(parentType, parent);
  return (
    <Button
      kind={kind}
      label="Add photo"
      icon={Camera}
      busy={busy}
      onPress={() => add('camera')}
    />
  );
}
