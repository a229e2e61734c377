import { Pressable, StyleSheet, View } from 'react-native';
import { colors, hairline, radius, space, touch } from '../../theme';
import Text from '../text/Text';

export default function TabBar({ state, descriptors, navigation, insets }) {
  function open(route) {
    const press = navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    if (!press.defaultPrevented) {
      navigation.navigate(route.name, route.params);
    }
  }

  return (
    <View
      role="navigation"
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const { title = route.name, icon: Icon } =
            descriptors[route.key].options;
          const selected = index === state.index;
          return (
            <Pressable
              key={route.key}
              role="tab"
              aria-selected={selected}
              onPress={() => open(route)}
              style={({ pressed }) => [styles.tab, pressed && styles.tinted]}
            >
              <View style={[styles.icon, selected && styles.tinted]}>
                <Icon size={22} color={selected ? colors.navy : colors.label} />
              </View>
              <Text
                variant="label"
                tone={selected ? 'brand' : 'muted'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.15}
                style={selected && styles.selected}
              >
                {title}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { ...hairline, backgroundColor: colors.card },
  tabs: { flexDirection: 'row' },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    minHeight: touch.oneHanded,
    paddingVertical: 6,
  },
  icon: {
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.round,
    overflow: 'hidden',
  },
  tinted: { backgroundColor: colors.tint },
  selected: { fontWeight: '700' },
});
