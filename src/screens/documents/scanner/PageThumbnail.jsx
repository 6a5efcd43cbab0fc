import { StyleSheet, View } from 'react-native';

import { Pressable, Text } from '../../../components/common';
import { useDevice } from '../../../contexts/RuntimeContext';
import { COMPACT_MAX_FONT_SCALE, colors, radii, spacing } from '../../../theme';

export const THUMBNAIL_SIZE = { width: 52, height: 66 };

/** The width that a thumbnail takes in a list, with its margins. */
export const THUMBNAIL_STRIDE = THUMBNAIL_SIZE.width + spacing.sm;

export function PageThumbnail({ page, index, isSelected, ...pressableProps }) {
  const { ImageView } = useDevice();
  return (
    <Pressable
      aria-label={`Page ${index + 1}`}
      style={[styles.thumbnail, isSelected && styles.selected]}
      {...pressableProps}
    >
      <ImageView
        fileName={page.thumbnail.fileName}
        resizeMode="contain"
        style={styles.image}
      />
      <View style={[styles.number, isSelected && styles.selectedNumber]}>
        <Text
          variant="badge"
          color={isSelected ? colors.text : colors.textInverse}
          align="center"
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          {index + 1}
        </Text>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    ...THUMBNAIL_SIZE,
    marginHorizontal: spacing.xs,
    borderWidth: 2,
    borderColor: colors.canvasSurface,
    borderRadius: radii.small,
    backgroundColor: colors.canvasSurface,
    overflow: 'hidden',
  },
  selected: { borderColor: colors.lantern },
  image: { flex: 1 },
  number: {
    position: 'absolute',
    bottom: 0,
    left: 0,
    minWidth: 18,
    paddingHorizontal: spacing.xs,
    borderTopRightRadius: radii.small,
    backgroundColor: colors.canvasSurface,
  },
  selectedNumber: { backgroundColor: colors.lantern },
});
