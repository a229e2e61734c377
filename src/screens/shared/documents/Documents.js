import Images from 'lucide-react-native/icons/images';
import { StyleSheet } from 'react-native';
import { useExaminations } from '../../../api/attachments';
import { Button, Card, Notice, Text } from '../../../components';
import { reapply } from '../../../store/queue/review';
import { space } from '../../../theme';
import { plural } from '../../../utils/format';
import DocumentsTally from './DocumentsTally';
import DocumentTile from './DocumentTile';
import Tiles from './pictures/Tiles';
import { useDocuments } from './useDocuments';
import { useOpenViewer } from './viewer/useOpenViewer';

export default function Documents({ parentType, parent }) {
  const documents = useDocuments(parentType, parent);
  const { name, pictures, unsaved, busy, add, retake, review } = documents;
  const open = useOpenViewer(name, pictures);
  useExaminations(parentType, parent.id, pictures);
  const loaded = Boolean(parent.attachments) || !parent.number;

  return (
    <Card
      title="Documents"
      right={
        loaded && (
          <DocumentsTally
            {...documents}
            parentType={parentType}
            parentId={parent.id}
          />
        )
      }
    >
      {pictures.length ? (
        <Tiles>
          {pictures.map((picture, index) => (
            <DocumentTile
              key={picture.id}
              picture={picture}
              label={`Page ${index + 1}`}
              onOpen={() => open(index)}
              onRetake={() => retake(picture)}
            />
          ))}
        </Tiles>
      ) : (
        <Text tone="muted">
          {loaded
            ? 'No documents yet. Add photo opens the camera.'
            : 'The documents are not on this phone yet.'}
        </Text>
      )}
      {pictures.map(
        ({ id, upload }, index) =>
          upload?.refusal && (
            <Notice
              key={id}
              tone="bad"
              title={`Page ${index + 1} was not uploaded`}
              message={upload.refusal.message}
              action={{ label: 'Retry', onPress: () => reapply(upload) }}
            />
          ),
      )}
      {unsaved.length > 0 && (
        <Notice
          tone="waiting"
          message={`${plural(unsaved.length, 'page')} not saved yet`}
          action={{ label: 'Review', onPress: review }}
        />
      )}
      <Button
        kind="text"
        icon={Images}
        label="Choose a picture"
        busy={busy}
        style={styles.choose}
        onPress={() => add('library')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  choose: {
    alignSelf: 'flex-start',
    marginVertical: -space.sm,
    marginLeft: -space.sm,
  },
});
