import { useEffect, useRef, useState } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  useWindowDimensions,
} from 'react-native';
import {
  COMPACT_MAX_FONT_SCALE,
  colors,
  radii,
  sizes,
  spacing,
} from '../../theme';
import { CountBadge } from './CountBadge';
import { Pressable } from './Pressable';
import { Text } from './Text';

function formatTabLabel({ label, count, isUnread }) {
  if (!count) {
    return label;
  }
  return isUnread ? `${label}, ${count} unread` : `${label}, ${count}`;
}

/** `tabs` is `[{key, label, count, isUnread}]`. The selected tab scrolls to the center. */
export function ScrollableTabs({ tabs, selectedKey, onSelect }) {
  const scrollViewRef = useRef(null);
  const { width: windowWidth } = useWindowDimensions();
  const [centersByKey, setCentersByKey] = useState({});
  const selectedCenter = centersByKey[selectedKey] ?? 0;

  useEffect(() => {
    scrollViewRef.current.scrollTo({
      x: Math.max(0, selectedCenter - windowWidth / 2),
    });
  }, [selectedCenter, windowWidth]);

  function storeCenter(key, { x, width }) {
    setCentersByKey(centers => ({ ...centers, [key]: x + width / 2 }));
  }

  return (
    <View style={styles.bar}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        <View role="tablist" style={styles.tabs}>
          {tabs.map(tab => {
            const isSelected = tab.key === selectedKey;
            return (
              <Pressable
                key={tab.key}
                role="tab"
                aria-selected={isSelected}
                aria-label={formatTabLabel(tab)}
                onPress={() => onSelect(tab.key)}
                onLayout={event =>
                  storeCenter(tab.key, event.nativeEvent.layout)
                }
                style={styles.tab}
              >
                <Text
                  variant="bodyStrong"
                  maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
                  color={isSelected ? colors.primary : colors.textSecondary}
                >
                  {tab.label}
                </Text>
                <CountBadge
                  count={tab.count}
                  variant={tab.isUnread ? 'alert' : 'neutral'}
                />
                {isSelected && <View style={styles.indicator} />}
              </Pressable>
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.divider,
    backgroundColor: colors.surface,
  },
  tabs: { flexDirection: 'row', paddingHorizontal: spacing.xs },
  tab: {
    minHeight: sizes.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
  },
  indicator: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    bottom: 0,
    height: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
});
