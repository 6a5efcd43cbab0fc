import { StyleSheet, View } from 'react-native';

import { IconTile, Text } from '../../components/common';
import { colors, spacing } from '../../theme';

/** The first row of a card: an icon tile, a title and lines of `captions`. Empty lines are skipped. */
export function CardHeading({
  icon,
  tone,
  title,
  titleColor,
  captions = [],
  trailing,
}) {
  return (
    <View style={styles.row}>
      <IconTile icon={icon} tone={tone} />
      <View accessible style={styles.text}>
        <Text variant="rowTitle" color={titleColor}>
          {title}
        </Text>
        {captions.filter(Boolean).map(caption => (
          <Text key={caption} variant="caption" color={colors.textSecondary}>
            {caption}
          </Text>
        ))}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  text: { flex: 1, minHeight: 40, justifyContent: 'center', gap: 1 },
});
