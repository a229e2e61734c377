import { Children } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { colors, hairline, radius, shadows, space, tones } from '../../theme';
import Text from '../text/Text';

export default function Card({
  title,
  detail,
  right,
  rail,
  onPress,
  style,
  children,
  ...props
}) {
  const look = [
    styles.card,
    rail && { borderLeftWidth: 5, borderLeftColor: tones[rail].ink },
    style,
  ];
  const hasBody = Children.toArray(children).length > 0;
  const content = (
    <>
      {!!title && (
        <View style={styles.head}>
          <View style={styles.titleLine}>
            <Text
              variant="heading"
              {...(!onPress && { role: 'heading', 'aria-level': 2 })}
            >
              {title}
            </Text>
            {right}
          </View>
          {!!detail && <Text variant="detail">{detail}</Text>}
        </View>
      )}
      {hasBody && (
        <View style={[styles.body, !!title && styles.ruled]}>{children}</View>
      )}
    </>
  );

  return onPress ? (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [look, pressed && styles.pressed]}
      {...props}
    >
      {content}
    </Pressable>
  ) : (
    <View style={look} {...props}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    ...shadows.card,
    paddingHorizontal: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  pressed: { backgroundColor: colors.tint },
  head: { gap: 2, paddingTop: 14, paddingBottom: space.md },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
    rowGap: 2,
  },
  body: { gap: space.md, paddingVertical: space.md },
  ruled: hairline,
});
