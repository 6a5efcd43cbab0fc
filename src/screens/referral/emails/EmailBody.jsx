import { useSelector } from 'react-redux';

import {
  Banner,
  Skeleton,
  SkeletonBlock,
  Text,
} from '../../../components/common';
import { selectIsOnline } from '../../../store/appStatusSlice';
import { selectEmailBody } from '../../../store/referrals/emailBodiesSlice';
import { colors } from '../../../theme';
import { cardStyles } from '../cardStyles';

export function EmailBody({ email, emailsLoad }) {
  const bodyText = useSelector(state => selectEmailBody(state, email));
  const isOnline = useSelector(selectIsOnline);

  if (bodyText !== undefined) {
    return bodyText.trim() ? (
      <Text selectable>{bodyText.trim()}</Text>
    ) : (
      <Text color={colors.textSecondary}>This email has no text.</Text>
    );
  }
  if (!isOnline) {
    return (
      <Banner
        isInset
        severity="offline"
        message="This email's text isn't saved on this phone. It will load when you reconnect."
      />
    );
  }
  if (emailsLoad.error) {
    return (
      <Banner
        isInset
        severity="error"
        message="This email couldn't be loaded."
        action={{ label: 'Retry', onPress: emailsLoad.reload }}
      />
    );
  }
  return (
    <Skeleton label="Loading email" style={cardStyles.stack}>
      <SkeletonBlock width="100%" height={12} />
      <SkeletonBlock width="90%" height={12} />
      <SkeletonBlock width="55%" height={12} />
    </Skeleton>
  );
}
