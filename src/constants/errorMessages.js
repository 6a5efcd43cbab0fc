const DEFAULT_MESSAGE = 'Something went wrong. Please try again.';

const MESSAGES_BY_CODE = {
  // Connection
  network_error: "Can't reach Porchlight. Check your connection and try again.",
  timeout: 'The server took too long to answer. Please try again.',
  service_unavailable: 'Porchlight is unavailable right now. Try again soon.',
  rate_limited: 'Too many attempts. Wait a few minutes and try again.',

  // Sign-in
  agency_not_found: "This email isn't linked to an agency account.",
  access_ended: 'Your agency access has ended.',
  session_expired: 'Your session has ended. Sign in again.',
  mail_unavailable: "We couldn't send your code. Please try again.",
  invalid_code: "That code isn't right.",
  code_expired: 'That code has expired. Request a new code.',
  attempts_exhausted: 'Too many wrong codes. Request a new code.',
  resend_too_soon: 'A code was just sent. Wait a moment to request another.',

  // Referrals
  not_found: 'This is no longer available to you.',
  version_conflict: 'Updated by a teammate',
  invalid_transition: "This referral can't move to that status.",
  reason_required: 'Enter a reason of at least 3 characters.',
  validation_error: "Something you entered can't be saved. Check it and retry.",
  saved_view_limit: 'You can keep up to 50 views. Delete one to save another.',

  // Documents
  payload_too_large: 'This is larger than the 25 MB limit for a document.',
  image_too_large: 'This image is larger than the 100 megapixel limit.',
  too_many_pages: 'A scan can have up to 30 pages.',
  unsupported_media_type: "This file is damaged, or isn't a PDF, JPEG or PNG.",
  file_type_not_accepted: 'Only PDF, JPEG, PNG and HEIC files can be added.',
  file_empty: 'This file is empty.',
  file_missing: 'This file is no longer on your phone. Add it again.',
  heic_conversion_failed: "This HEIC photo couldn't be converted to JPEG.",
  picker_failed: "That couldn't be copied into Porchlight. Please try again.",
  phone_storage_unavailable:
    "Couldn't save on this phone. Free up some space and try again.",
  storage_unavailable: 'Documents are unavailable right now. Try again soon.',
  referral_unavailable: 'You no longer have access to this referral.',
  upload_refused: "The server didn't accept this upload.",
  upload_attempts_exhausted:
    "This didn't upload after 20 tries. It's still on your phone.",
};

/** The text that the user sees for anything with a `code`. */
export function getErrorMessage(error) {
  return MESSAGES_BY_CODE[error?.code] ?? DEFAULT_MESSAGE;
}

const SEND_MESSAGES_BY_CODE = {
  timeout: "The server didn't answer.",
  service_unavailable: 'Porchlight is unavailable.',
  rate_limited: 'Too many messages. Wait a minute.',
  invalid_mention: "Someone you mentioned can't see this referral.",
  invalid_reply: "The message you replied to isn't available.",
};

/** Why a chat message was not sent. */
export function getSendErrorMessage(code) {
  return SEND_MESSAGES_BY_CODE[code] ?? getErrorMessage({ code });
}
