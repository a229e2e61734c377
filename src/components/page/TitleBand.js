import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, space, touch } from '../../theme';
import Text from '../text/Text';

export default function TitleBand({ title, detail, above, left, right, dark }) {
  const { top } = useSafeAreaInsets();
  return (
    <View style={[{ paddingTop: top }, !dark && styles.navy]}>
      {above}
      <View style={[styles.band, dark ? styles.dark : styles.slate]}>
        {left}
        <View style={[styles.words, !left && styles.indented]}>
          <Text
            variant="title"
            tone="inverse"
            // An empty heading would be read out while the title loads.
            role={title ? 'heading' : undefined}
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}
          >
            {title}
          </Text>
          {!!detail && (
            <Text variant="label" tone="inverse" maxFontSizeMultiplier={1.4}>
              {detail}
            </Text>
          )}
        </View>
        {right}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  navy: { backgroundColor: colors.navy },
  band: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: touch.normal + space.xs,
    paddingHorizontal: space.xs,
  },
  slate: { backgroundColor: colors.slate },
  dark: { minHeight: touch.oneHanded + space.sm },
  words: { flex: 1, paddingVertical: space.xs, paddingRight: space.xs },
  indented: { paddingLeft: space.md },
});
