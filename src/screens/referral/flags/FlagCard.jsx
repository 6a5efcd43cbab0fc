import { Button, Card, Pill, Text } from '../../../components/common';
import { FLAG_KINDS } from '../../../constants/labels';
import { useAction } from '../../../hooks/useAction';
import { useOfflineProps } from '../../../hooks/useOfflineProps';
import { resolveFlag } from '../../../store/referrals/flagThunks';
import { colors } from '../../../theme';
import { formatDateTime } from '../../../utils/formatDate';
import { CardHeading } from '../CardHeading';
import { cardStyles } from '../cardStyles';
import { useGetMemberName } from '../useGetMemberName';

export function FlagCard({ flag }) {
  const getMemberName = useGetMemberName();
  const { runAction, isPending } = useAction();
  const offlineProps = useOfflineProps("Flags can't be resolved offline");
  const { label, icon, tone } = FLAG_KINDS[flag.kind];
  const formatAuthorship = (userId, at) =>
    `${getMemberName(userId)} · ${formatDateTime(at)}`;

  return (
    <Card role="group" aria-label={label} style={cardStyles.stack}>
      <CardHeading
        icon={icon}
        tone={flag.open ? tone : 'neutral'}
        title={label}
        captions={[formatAuthorship(flag.createdBy, flag.createdAt)]}
        trailing={flag.open && <Pill label="Open" tone="warning" />}
      />
      {flag.note ? <Text selectable>{flag.note}</Text> : null}
      {flag.open ? (
        <Button
          label="Resolve"
          icon="check"
          variant="tinted"
          isCompact
          isPending={isPending}
          onPress={() =>
            runAction(resolveFlag(flag.id), { successMessage: 'Flag resolved' })
          }
          {...offlineProps}
        />
      ) : (
        <Text variant="caption" color={colors.success}>
          {`Resolved by ${formatAuthorship(flag.resolvedBy, flag.resolvedAt)}`}
        </Text>
      )}
    </Card>
  );
}
