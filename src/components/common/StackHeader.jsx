import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../../theme';
import { HeaderBar } from './HeaderBar';
import { IconButton } from './IconButton';
import { Text } from './Text';

const TITLE_PROPS = { align: 'center', numberOfLines: 1 };

/** An inner screen's header. `children`, such as a SearchField, replace the title. */
export function StackHeader({ title, subtitle, onBack, actions, children }) {
  const [actionsWidth, setActionsWidth] = useState(0);
  const backButton = (
    <IconButton icon="chevron-left" label="Back" size={30} onPress={onBack} />
  );

  if (children) {
    return (
      <HeaderBar>
        {backButton}
        <View style={[styles.content, !actions && styles.lastContent]}>
          {children}
        </View>
        {actions}
      </HeaderBar>
    );
  }
  return (
    <HeaderBar>
      {/* Matching the width of the actions keeps the title centered. */}
      <View style={[styles.back, { width: actionsWidth }]}>{backButton}</View>
      <View style={styles.titles}>
        <Text role="heading" variant="header" {...TITLE_PROPS}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color={colors.textSecondary} {...TITLE_PROPS}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      <View
        style={styles.actions}
        onLayout={event => setActionsWidth(event.nativeEvent.layout.width)}
      >
        {actions}
      </View>
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, paddingVertical: spacing.xs },
  lastContent: { marginRight: spacing.md },
  back: { minWidth: sizes.touchTarget, maxWidth: '25%' },
  titles: { flex: 1 },
  actions: {
    minWidth: sizes.touchTarget,
    maxWidth: '45%',
    flexDirection: 'row',
    justifyContent: 'flex-end',
  },
});
