import { REFERRAL_CHANNELS } from '../../../constants/labels';

/** "By fax", or null when the platform sent no `channel`. */
export const formatChannel = channel =>
  channel ? `By ${REFERRAL_CHANNELS[channel].label.toLowerCase()}` : null;
