import { ActivityIndicator } from 'react-native';
import { colors } from '../../theme';
import { ListRow } from './ListRow';

/** One command in a menu sheet. */
export function ActionRow({
  tone,
  isDestructive = false,
  isPending = false,
  disabled = false,
  disabledReason,
  ...props
}) {
  return (
    <ListRow
      aria-busy={isPending}
      tone={isDestructive ? 'error' : tone}
      labelColor={isDestructive ? colors.error : colors.text}
      disabled={disabled || isPending}
      disabledReason={disabled ? disabledReason : undefined}
      trailing={
        isPending && <ActivityIndicator aria-hidden color={colors.primary} />
      }
      {...props}
    />
  );
}
