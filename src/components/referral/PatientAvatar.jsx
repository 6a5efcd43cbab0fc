import { SERVICE_LINES } from '../../constants/labels';
import { formatPatientInitials } from '../../utils/formatName';
import { Avatar } from '../common';

/** The patient's initials, tinted by service line. */
export function PatientAvatar({ referral, size, style }) {
  return (
    <Avatar
      initials={formatPatientInitials(referral)}
      tone={SERVICE_LINES[referral.serviceLine].tone}
      size={size}
      style={style}
    />
  );
}
