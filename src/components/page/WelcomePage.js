import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Gradient from '../../assets/Gradient';
import Mark from '../../assets/Mark';
import { colors, space } from '../../theme';
import Text from '../text/Text';
import Frame from './Frame';
import Scroller from './Scroller';

const CURVED_EDGE = 'M0 0H100V86C84 104 16 104 0 86z';

export default function WelcomePage({ title, bottom, children }) {
  const { top } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  return (
    <Frame>
      <View style={[styles.statusBar, { height: top }]} />
      <Scroller flush bounces={false}>
        <View style={[styles.picture, { minHeight: height * 0.34 }]}>
          <Gradient from={colors.gloss} outline={CURVED_EDGE} />
          <View>
            <Mark size={height * 0.1} />
          </View>
          <Text
            variant="display"
            tone="inverse"
            maxFontSizeMultiplier={1.3}
            centered
          >
            Cargo Tracker
          </Text>
          <Text tone="inverse" maxFontSizeMultiplier={1.3} centered>
            Receipts, tracking and dispatch
          </Text>
        </View>
        <View style={styles.form}>
          <Text variant="figure" tone="brand" role="heading">
            {title}
          </Text>
          {children}
        </View>
        <View style={styles.bottom}>{bottom}</View>
      </Scroller>
    </Frame>
  );
}

const styles = StyleSheet.create({
  statusBar: { backgroundColor: colors.gloss },
  picture: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.xl,
    paddingBottom: 36,
  },
  form: { flexGrow: 1, gap: space.md, padding: space.xl },
  bottom: { alignItems: 'center', padding: space.sm },
});
