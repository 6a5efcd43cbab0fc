import { useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Text } from '../../../components/common';
import { colors, spacing } from '../../../theme';
import { PageThumbnail, THUMBNAIL_SIZE } from './PageThumbnail';

/** The pages taken so far, scrolled to the newest. Shows `hint` while there are none. */
export function CapturedStrip({ pages, hint, disabled, onPressPage }) {
  const scrollRef = useRef(null);
  return (
    <View style={styles.strip}>
      {pages.length === 0 ? (
        <Text color={colors.textInverse} align="center" style={styles.hint}>
          {hint}
        </Text>
      ) : (
        <ScrollView
          ref={scrollRef}
          horizontal
          showsHorizontalScrollIndicator={false}
          onContentSizeChange={() => scrollRef.current?.scrollToEnd()}
          contentContainerStyle={styles.pages}
        >
          {pages.map((page, index) => (
            <PageThumbnail
              key={page.id}
              page={page}
              index={index}
              disabled={disabled}
              onPress={() => onPressPage(page)}
            />
          ))}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    minHeight: THUMBNAIL_SIZE.height,
    justifyContent: 'center',
    marginTop: spacing.sm,
  },
  hint: { paddingHorizontal: spacing.xl },
  pages: { paddingHorizontal: spacing.md },
});
