import { useState } from 'react';
import { View } from 'react-native';

import {
  Card,
  Divider,
  Icon,
  Pressable,
  Text,
} from '../../../components/common';
import { EMAIL_DIRECTIONS } from '../../../constants/labels';
import { colors } from '../../../theme';
import { formatDateTime } from '../../../utils/formatDate';
import { formatCount } from '../../../utils/formatNumber';
import { CardHeading } from '../CardHeading';
import { cardStyles } from '../cardStyles';
import { EmailAttachments } from './EmailAttachments';
import { EmailBody } from './EmailBody';

function formatDelivery(email) {
  const attachmentCount =
    email.attachmentDocIds.length + email.skippedAttachmentNames.length;
  const parts = [
    EMAIL_DIRECTIONS[email.direction].label,
    formatDateTime(email.sentAt),
    attachmentCount > 0 && formatCount(attachmentCount, 'attachment'),
  ];
  return parts.filter(Boolean).join(' · ');
}

export function EmailCard({
  email,
  documents,
  emailsLoad,
  isInitiallyExpanded,
}) {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const { icon, tone } = EMAIL_DIRECTIONS[email.direction];
  const sender = `From ${email.from || 'an unknown sender'}`;
  const recipients = `To ${email.to.join(', ') || 'undisclosed recipients'}`;
  const [counterpart, agencyAddress] =
    email.direction === 'in' ? [sender, recipients] : [recipients, sender];

  return (
    <Card style={cardStyles.stack}>
      <Pressable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <CardHeading
          icon={icon}
          tone={tone}
          title={email.subject || '(No subject)'}
          captions={[counterpart, formatDelivery(email)]}
          trailing={
            <Icon
              name={isExpanded ? 'chevron-up' : 'chevron-down'}
              color={colors.textSecondary}
            />
          }
        />
      </Pressable>
      {isExpanded && (
        <View style={cardStyles.stack}>
          <Divider />
          <Text selectable variant="caption" color={colors.textSecondary}>
            {agencyAddress}
          </Text>
          <EmailBody email={email} emailsLoad={emailsLoad} />
          <EmailAttachments email={email} documents={documents} />
        </View>
      )}
    </Card>
  );
}
