import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import ActionSheet from 'react-native-actions-sheet';
import { COMPACT_MAX_FONT_SCALE, colors, radii, spacing } from '../../theme';
import { IconButton } from './IconButton';
import { SheetBody } from './SheetBody';
import { Text } from './Text';

// CloseRequestType.BACK_PRESS, which react-native-actions-sheet does not export.
const BACK_PRESS_REQUEST_TYPE = 1;
const BACKDROP_PROPS = { 'aria-hidden': true, tabIndex: -1 };

/** The content of a Sheet: a title, a scrolling body and a `footer` pinned above the keyboard. */
export function SheetPanel({
  isOpen,
  title,
  subtitle,
  footer,
  onClose,
  onHidden,
  children,
}) {
  const sheetRef = useRef(null);

  // ActionSheet's pan gesture keeps the callbacks of its first render.
  const onCloseRef = useRef(onClose);
  useEffect(() => {
    onCloseRef.current = onClose;
  }, [onClose]);

  useEffect(() => {
    if (isOpen) {
      sheetRef.current.show();
    } else {
      sheetRef.current.hide();
    }
  }, [isOpen]);

  // Returning false leaves closing to `isOpen`. Portal handles the back button,
  // because ActionSheet's listener outlives an unmounted sheet.
  function handleCloseRequest(requestType) {
    if (requestType !== BACK_PRESS_REQUEST_TYPE) {
      onCloseRef.current();
    }
    return false;
  }

  return (
    <ActionSheet
      ref={sheetRef}
      isModal={false}
      gestureEnabled
      disableElevation
      overlayColor={colors.backdrop}
      defaultOverlayOpacity={1}
      backdropProps={BACKDROP_PROPS}
      containerStyle={styles.container}
      indicatorStyle={styles.handle}
      onRequestClose={handleCloseRequest}
      onClose={onHidden}
    >
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={() => onClose()}
        style={styles.dialog}
      >
        <View style={styles.header}>
          <View style={styles.titles}>
            <Text
              role="heading"
              variant="header"
              numberOfLines={2}
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            >
              {title}
            </Text>
            {subtitle ? (
              <Text
                variant="caption"
                color={colors.textSecondary}
                numberOfLines={2}
                maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
              >
                {subtitle}
              </Text>
            ) : null}
          </View>
          <IconButton
            icon="close"
            label="Close"
            size={22}
            color={colors.textSecondary}
            onPress={() => onClose()}
          />
        </View>
        <SheetBody>{children}</SheetBody>
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </ActionSheet>
  );
}

const styles = StyleSheet.create({
  container: {
    maxWidth: 640,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  handle: {
    width: 40,
    height: 4,
    marginTop: 10,
    marginBottom: 2,
    backgroundColor: colors.divider,
  },
  dialog: { flexShrink: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: 10,
    paddingVertical: spacing.xs,
  },
  titles: { flex: 1 },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.divider,
  },
});
