import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { Icon, Pressable, Text } from '../../../components/common';
import { selectReferral } from '../../../store/referrals/recordsSlice';
import { colors, radii, shadows, spacing } from '../../../theme';
import { formatCount } from '../../../utils/formatNumber';
import { AboveKeyboard } from '../AboveKeyboard';

/** Returns to the end of the thread, and counts the messages that are waiting there. */
export function LatestButton({ referralId, onPress }) {
  const unreadCount = useSelector(
    state => selectReferral(state, referralId)?.unreadCount,
  );
  const unreadText = unreadCount > 0 && formatCount(unreadCount, 'new message');
  return (
    <AboveKeyboard style={styles.anchor}>
      <Pressable
        aria-label={unreadText || 'Go to the latest message'}
        onPress={onPress}
        style={styles.button}
      >
        {unreadText && (
          <Text variant="label" color={colors.primary} style={styles.label}>
            {unreadText}
          </Text>
        )}
        <Icon name="chevron-down" size={24} color={colors.primary} />
      </Pressable>
    </AboveKeyboard>
  );
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute', right: spacing.md, bottom: spacing.md },
  button: {
    ...shadows.raised,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: 9,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  label: { paddingLeft: 6 },
});
