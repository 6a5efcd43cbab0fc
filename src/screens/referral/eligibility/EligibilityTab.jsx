import {
  Card,
  DetailRow,
  EmptyState,
  SectionCard,
  Text,
  useToast,
} from '../../../components/common';
import { ELIGIBILITY_RESULTS, PAYER_TYPES } from '../../../constants/labels';
import { useDevice } from '../../../contexts/RuntimeContext';
import { tones } from '../../../theme';
import { formatDateTime } from '../../../utils/formatDate';
import { CardHeading } from '../CardHeading';
import { cardStyles } from '../cardStyles';

export function EligibilityTab({ eligibility }) {
  const { clipboard } = useDevice();
  const { showToast } = useToast();
  if (!eligibility) {
    return (
      <EmptyState
        icon="shield-search"
        title="Not checked yet"
        message="The result appears here when your agency's platform checks this patient's coverage."
      />
    );
  }
  const { payer, payerType, memberId, result, detail, checkedAt } = eligibility;
  const { label, icon, tone } = ELIGIBILITY_RESULTS[result];

  function copyMemberId() {
    clipboard.setText(memberId);
    showToast({ severity: 'success', message: 'Member ID copied' });
  }

  return (
    <>
      <Card style={cardStyles.stack}>
        <CardHeading
          icon={icon}
          tone={tone}
          title={label}
          titleColor={tones[tone].foreground}
          captions={[`Checked: ${formatDateTime(checkedAt)}`]}
        />
        {detail ? <Text selectable>{detail}</Text> : null}
      </Card>
      <SectionCard title="Coverage" icon="credit-card-outline" isDivided>
        <DetailRow
          label="Payer"
          value={payer}
          caption={PAYER_TYPES[payerType]?.label}
        />
        <DetailRow
          label="Member ID"
          value={memberId}
          actionIcon="content-copy"
          accessibilityHint="Copies the member ID"
          onPress={memberId ? copyMemberId : undefined}
        />
      </SectionCard>
    </>
  );
}
