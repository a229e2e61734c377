import { useIsFocused } from '@react-navigation/native';
import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import ImageIcon from 'lucide-react-native/icons/image';
import KeyboardIcon from 'lucide-react-native/icons/keyboard';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { DarkHeader, IconButton, Notice } from '../../../components';
import CodeCamera from '../../../device/CodeCamera';
import { readDraft, writeDraft } from '../../../store/drafts';

import { colors, space } from '../../../theme';
import AimingFrame from './AimingFrame';
import CameraTrouble from './CameraTrouble';
import HandScanner from './HandScanner';
import ManualEntry from './ManualEntry';
import { useCameraAccess } from './useCameraAccess';
import { useScanning } from './useScanning';
import WhichBox from './WhichBox';

const TORCH = 'torch';

/**
 * The app's one scanner. `onScan` gets each box once, as `boxesInFrame` gives
 * it, however it was read. `children` lie over the foot of the camera's view.
 */
export default function Scanner({
  title,
  hint,
  startWith,
  readsPictures,
  onClose,
  style,
  children,
  ...handlers
}) {
  const inFront = useIsFocused();

  const camera = useCameraAccess();
  const scanning = useScanning(handlers);
  const [torch, setTorch] = useState(() => Boolean(readDraft(TORCH)));
  const [typing, setTyping] = useState(Boolean(startWith));
  const asking = scanning.choices.length > 0;
  const showsField = typing || Boolean(camera.trouble);

  function switchTorch() {
    setTorch(!torch);
    writeDraft(TORCH, !torch).catch(() => {});
  }

  return (
    <View style={[styles.scanner, style]}>
      {camera.ready && (
        <CodeCamera
          active={inFront}
          torch={torch}
          onCodes={scanning.seeFrame}
          onError={camera.fail}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View style={styles.header}>
        <DarkHeader title={title} onClose={onClose}>
          {readsPictures && (
            <IconButton
              icon={ImageIcon}
              label="Read a picture"
              tone="inverse"
              onPress={scanning.readPicture}
            />
          )}
          {!camera.trouble && (
            <>
              <IconButton
                icon={KeyboardIcon}
                label={typing ? 'Stop typing' : 'Type instead'}
                tone="inverse"
                active={typing}
                onPress={() => setTyping(!typing)}
              />
              <IconButton
                icon={torch ? FlashlightOff : Flashlight}
                label={torch ? 'Turn the torch off' : 'Turn the torch on'}
                tone="inverse"
                active={torch}
                onPress={switchTorch}
              />
            </>
          )}
        </DarkHeader>
      </View>
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="always"
        contentContainerStyle={styles.body}
      >
        {showsField && (
          <ManualEntry
            startWith={startWith}
            autoFocus={typing}
            onRead={scanning.readText}
          />
        )}
        {!camera.trouble && (
          <AimingFrame hint={!children && !asking && !typing && hint} />
        )}
        {asking && (
          <WhichBox
            boxes={scanning.choices}
            onPick={scanning.pick}
            onClose={scanning.dismissChoices}
          />
        )}
        {scanning.notice ? (
          <Notice {...scanning.notice} />
        ) : (
          scanning.choices.length < 2 && children
        )}
        {camera.trouble && (
          <CameraTrouble trouble={camera.trouble} onRetry={camera.retry} />
        )}
      </ScrollView>
      {!typing && <HandScanner autoFocus onRead={scanning.readText} />}
    </View>
  );
}

const styles = StyleSheet.create({
  scanner: { flex: 1, backgroundColor: colors.night, overflow: 'hidden' },
  header: { backgroundColor: colors.scrim },
  body: { flexGrow: 1, gap: space.md, padding: space.md },
});
