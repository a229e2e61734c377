import { useNavigation } from '@react-navigation/native';

/** Gives `open(index)`. Route params are stored, so they carry plain facts only. */
export function useOpenViewer(name, pictures) {
  const navigation = useNavigation();
  return first =>
    navigation.navigate('Viewer', {
      name,
      first,
      pictures: pictures.map(
        ({ id, kind, file, createdAt, addedBy, canDelete }) => ({
          id,
          kind,
          file,
          createdAt,
          addedBy,
          canDelete,
        }),
      ),
    });
}
