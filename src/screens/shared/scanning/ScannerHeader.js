import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import ImageIcon from 'lucide-react-native/icons/image';
import KeyboardIcon from 'lucide-react-native/icons/keyboard';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { DarkHeader, IconButton } from '../../../components';
import { colors } from '../../../theme';

function ScannerHeader({
  title,
  onClose,
  onPicture,
  hasCamera,
  typing,
  onTyping,
  torch,
  onTorch,
}) {
  return (
    <View style={styles.header}>
      <DarkHeader title={title} onClose={onClose}>
        {onPicture && (
          <IconButton
            icon={ImageIcon}
            label="Read a picture"
            tone="inverse"
            onPress={onPicture}
          />
        )}
        {hasCamera && (
          <>
            <IconButton
              icon={KeyboardIcon}
              label={typing ? 'Stop typing' : 'Type instead'}
              tone="inverse"
              active={typing}
              onPress={() => onTyping(!typing)}
            />
            <IconButton
              icon={torch ? FlashlightOff : Flashlight}
              label={torch ? 'Turn the torch off' : 'Turn the torch on'}
              tone="inverse"
              active={torch}
              onPress={() => onTorch(!torch)}
            />
          </>
        )}
      </DarkHeader>
    </View>
  );
}

// A verdict draws nothing but itself, so that it comes quickly on a slow phone.
export default memo(ScannerHeader);

const styles = StyleSheet.create({
  header: { backgroundColor: colors.scrim },
});
