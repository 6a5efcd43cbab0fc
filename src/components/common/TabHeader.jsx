import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../theme';
import { HeaderBar } from './HeaderBar';
import { Icon } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';

/** A tab screen's header. `onTitlePress` turns the title into a switcher named `titleLabel`. */
export function TabHeader({
  title,
  subtitle,
  onTitlePress,
  titleLabel,
  actions,
}) {
  const titleText = (
    <Text
      role="heading"
      variant="title"
      numberOfLines={1}

      style={styles.title}
    >
      {title}
    </Text>
  );
  return (
    <HeaderBar style={styles.bar}>
      <View style={styles.titles}>
        {onTitlePress ? (
          <Pressable
            aria-label={titleLabel}
            onPress={onTitlePress}
            style={styles.switcher}
          >
            {titleText}
            <Icon name="chevron-down" size={24} color={colors.primary} />
          </Pressable>
        ) : (
          titleText
        )}
        {subtitle ? (
          <Text
            variant="caption"
            color={colors.textSecondary}
            numberOfLines={1}
          >
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions}
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  bar: { paddingLeft: spacing.gutter, paddingRight: 6 },
  titles: { flex: 1, paddingVertical: 6 },
  switcher: {
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
  },
  title: { flexShrink: 1 },
});
