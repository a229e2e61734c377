import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, hairline, space } from '../../theme';
import AboveKeyboard from './AboveKeyboard';

// Keeps a screen and its footer clear of the keyboard and the home bar. The
// inset lies outside the avoiding view, so it leaves no gap over the keyboard.
export default function Frame({
  role = 'main',
  footer,
  aboveTabBar,
  children,
}) {
  const { bottom, left, right } = useSafeAreaInsets();
  return (
    <View
      role={role}
      style={[
        styles.frame,
        !!footer && styles.footed,
        { paddingLeft: left, paddingRight: right },
        !aboveTabBar && { paddingBottom: bottom },
      ]}
    >
      <AboveKeyboard style={styles.frame}>
        <View style={styles.frame}>{children}</View>
        {!!footer && (
          <View style={[styles.footer, styles.footed]}>{footer}</View>
        )}
      </AboveKeyboard>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: colors.page },
  footed: { backgroundColor: colors.card },
  footer: { ...hairline, gap: space.sm, padding: space.md },
});
