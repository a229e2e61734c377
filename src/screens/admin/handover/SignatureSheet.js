import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, ButtonRow, Notice, Sheet, Text } from '../../../components';
import { writeBase64 } from '../../../device/files';
import SignaturePad from '../../../device/SignaturePad';
import { newPendingFile } from '../../../store/pendingFiles';
import { colors, radius, space } from '../../../theme';

/** The pad has the whole screen, since a scrolling one would steal its strokes. */
export default function SignatureSheet({ onSigned, onClose }) {
  const pad = useRef(null);
  const [drawing, setDrawing] = useState(null);
  const [problem, setProblem] = useState();

  async function keep() {
    const file = newPendingFile('png');
    try {
      await writeBase64(file, drawing.split(',')[1]);
      onSigned(file);
    } catch (error) {
      setProblem(error.message);
    }
  }

  const footer = (
    <>
      {!!problem && <Notice tone="bad" message={problem} />}
      <ButtonRow>
        <Button
          kind="outline"
          label="Clear"
          onPress={() => pad.current.clear()}
        />
        <Button label="Done" disabled={!drawing} onPress={keep} />
      </ButtonRow>
    </>
  );

  return (
    <Sheet title="Signature" footer={footer} onClose={onClose}>
      <View style={styles.body}>
        <Text variant="detail" centered>
          Sign in the box with a finger.
        </Text>
        <View style={styles.pad}>
          <SignaturePad ref={pad} onChange={setDrawing} />
        </View>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, justifyContent: 'center', gap: space.md, padding: space.md },
  pad: {
    width: '100%',
    aspectRatio: 3 / 2,
    flexShrink: 1,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
});
