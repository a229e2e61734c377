import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Notice } from '../../../components';
import CodeCamera from '../../../device/CodeCamera';

import { colors, space } from '../../../theme';
import AimingFrame from './AimingFrame';
import CameraTrouble from './CameraTrouble';
import HandScanner from './keyboard/HandScanner';
import ManualEntry from './keyboard/ManualEntry';
import ScannerHeader from './ScannerHeader';
import { useCameraAccess } from './useCameraAccess';
import { useLatest } from '../../../utils/useLatest';
import { useRemembered } from '../../../store/useRemembered';
import { useScanning } from './useScanning';
import WhichBox from './WhichBox';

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
  const [torch, setTorch] = useRemembered('torch', false);
  const [typing, setTyping] = useState(Boolean(startWith));
  const close = useLatest(onClose);
  const readPicture = useLatest(scanning.readPicture);
  const asking = scanning.choices.length > 0;
  const showsField = typing || Boolean(camera.trouble);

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
      <ScannerHeader
        title={title}
        onClose={close}
        onPicture={readsPictures && readPicture}
        hasCamera={!camera.trouble}
        typing={typing}
        onTyping={setTyping}
        torch={torch}
        onTorch={setTorch}
      />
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
      {inFront && !typing && (
        <HandScanner autoFocus onRead={scanning.readText} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  scanner: { flex: 1, backgroundColor: colors.night, overflow: 'hidden' },
  body: { flexGrow: 1, gap: space.md, padding: space.md },
});
