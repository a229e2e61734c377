import { Modal, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, shadows, space, tones } from '../../theme';
import AboveKeyboard from '../page/AboveKeyboard';
import { WHOLE_SCREEN } from '../page/wholeScreen';
import Text from '../text/Text';

export default function Dialog({
  title,
  tone = 'brand',
  footer,
  onClose,
  children,
}) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      aria-label={title}
      // iOS drops a dialog that opens while the last one is still fading.
      animationType={Platform.OS === 'ios' ? 'none' : 'fade'}
      {...WHOLE_SCREEN}
      onRequestClose={onClose}
    >
      <AboveKeyboard style={styles.scrim}>
        <View
          style={[
            styles.dialog,
            { marginTop: top + space.lg, marginBottom: bottom + space.lg },
          ]}
        >
          <View style={[styles.band, { backgroundColor: tones[tone].ground }]}>
            <Text variant="title" tone={tone} role="heading">
              {title}
            </Text>
          </View>
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.body}
          >
            {children}
          </ScrollView>
          <View style={styles.footer}>{footer}</View>
        </View>
      </AboveKeyboard>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    backgroundColor: colors.scrim,
  },
  dialog: {
    ...shadows.floating,
    flexShrink: 1,
    width: '100%',
    maxWidth: 420,
    borderRadius: radius.tile,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  band: { padding: space.lg },
  body: { gap: space.md, padding: space.lg },
  footer: { gap: space.sm, padding: space.lg, paddingTop: space.xs },
});
