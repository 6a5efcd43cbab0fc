import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { IconButton, Text } from '../../../components/common';
import { selectReferral } from '../../../store/referrals/recordsSlice';
import { COMPACT_MAX_FONT_SCALE, colors, sizes, spacing } from '../../../theme';
import { formatPatientName } from '../../../utils/formatName';

const TEXT_PROPS = {
  color: colors.textInverse,
  align: 'center',
  numberOfLines: 1,
  maxFontSizeMultiplier: COMPACT_MAX_FONT_SCALE,
};

/** Names the patient on every step, so that pages do not end up on the wrong referral. */
export function ScannerHeader({
  referralId,
  title,
  closeLabel = 'Close scanner',
  onClose,
  action,
}) {
  const referral = useSelector(state => selectReferral(state, referralId));
  return (
    <View style={styles.header}>
      <IconButton
        variant="canvas"
        icon="close"
        label={closeLabel}
        onPress={() => onClose()}
      />
      <View style={styles.titles}>
        <Text role="heading" variant="header" {...TEXT_PROPS}>
          {title}
        </Text>
        {referral && (
          <Text variant="caption" style={styles.subtitle} {...TEXT_PROPS}>
            {formatPatientName(referral)}
          </Text>
        )}
      </View>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  titles: { flex: 1 },
  subtitle: { opacity: 0.75 },
  action: { width: sizes.touchTarget },
});
