import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';
import { groupSerial } from '../../../../rules/serials/grouping';
import { Card, IconButton, Row, Rows } from '../../../components';
import { space } from '../../../theme';

export default function WhichBox({ boxes, onPick, onClose }) {
  return (
    <Card
      title={boxes.length > 1 ? 'Which box?' : 'This one too?'}
      right={
        <IconButton
          icon={X}
          label="None of these"
          style={styles.close}
          onPress={onClose}
        />
      }
    >
      <Rows>
        {boxes.map(box => (
          <Row
            key={box.id}
            title={box.receiptNumber ?? groupSerial(box.reading.serial)}
            detail={
              box.receiptNumber
                ? 'Receipt'
                : (box.reading.looksLike ?? box.reading.carrier)
            }
            onPress={() => onPick(box)}
          />
        ))}
      </Rows>
    </Card>
  );
}

const styles = StyleSheet.create({
  close: { margin: -space.md },
});
