import { Linking } from 'react-native';

import { DetailRow, useToast } from '../../../components/common';
import { formatPhone, formatPhoneUrl } from '../../../utils/formatPhone';

/** Opens the dialer. Text without a digit, such as "unknown", is not a link. */
export function PhoneRow({ label, phone }) {
  const { showToast } = useToast();
  if (!/\d/.test(phone ?? '')) {
    return <DetailRow label={label} value={phone} />;
  }

  async function openDialer() {
    try {
      await Linking.openURL(formatPhoneUrl(phone));
    } catch {
      showToast({
        severity: 'error',
        message: "This device can't make phone calls.",
      });
    }
  }

  return (
    <DetailRow
      label={label}
      value={formatPhone(phone)}
      actionIcon="phone-outline"
      accessibilityHint="Calls this number"
      onPress={openDialer}
    />
  );
}
