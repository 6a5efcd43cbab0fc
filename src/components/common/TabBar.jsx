import { StyleSheet, View } from 'react-native';
import { COMPACT_MAX_FONT_SCALE, colors, radii, sizes } from '../../theme';
import { CountBadge } from './CountBadge';
import { Pressable } from './Pressable';
import { Text } from './Text';

const ICON_SIZE = 24;

/** The `tabBar` of a bottom-tabs navigator. Reads the options `title`, `tabBarIcon` and `tabBarBadge`. */
export function TabBar({ state, descriptors, navigation, insets }) {
  function selectRoute(route, isFocused) {
    const event = navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    if (!isFocused && !event.defaultPrevented) {
      navigation.navigate(route.name, route.params);
    }
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const {
          title = route.name,
          tabBarIcon,
          tabBarBadge,
        } = descriptors[route.key].options;
        const isFocused = index === state.index;
        const color = isFocused ? colors.primary : colors.textSecondary;
        return (
          <Pressable
            key={route.key}
            role="tab"
            aria-selected={isFocused}
            aria-label={tabBarBadge ? `${title}, ${tabBarBadge} unread` : title}
            onPress={() => selectRoute(route, isFocused)}
            style={styles.tab}
          >
            <View style={[styles.icon, isFocused && styles.focusedIcon]}>
              {tabBarIcon({ focused: isFocused, color, size: ICON_SIZE })}
              <CountBadge count={tabBarBadge} style={styles.badge} />
            </View>
            <Text
              variant="badge"
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            >
              {title}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
  tab: {
    flex: 1,
    minHeight: sizes.tabBar,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
  },
  icon: {
    width: 56,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  focusedIcon: { backgroundColor: colors.primaryTint },
  badge: { position: 'absolute', top: -3, left: 30 },
});
