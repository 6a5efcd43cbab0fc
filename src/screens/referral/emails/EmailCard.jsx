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
import { CardHeading } from '../CardHeading';
import { cardStyles } from '../cardStyles';
import { EmailAttachments } from './EmailAttachments';
import { EmailBody } from './EmailBody';
import {
  formatAddresses,
  formatCounterpart,
  formatDelivery,
} from './emailText';

export function EmailCard({
  email,
  documents,
  emailsLoad,
  isInitiallyExpanded,
}) {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const { icon, tone } = EMAIL_DIRECTIONS[email.direction];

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
          captions={[formatCounterpart(email), formatDelivery(email)]}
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
            {formatAddresses(email)}
          </Text>
          <EmailBody email={email} emailsLoad={emailsLoad} />
          <EmailAttachments email={email} documents={documents} />
        </View>
      )}
    </Card>
  );
}
