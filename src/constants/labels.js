// Each map is keyed by API enum value, in display order. `icon` is a Material
// Design Icons name and `tone` is a key of the theme's `tones`.

export const REFERRAL_STATUSES = {
  new: { label: 'New', icon: 'inbox-arrow-down-outline', tone: 'blue' },
  in_review: { label: 'In review', icon: 'eye-outline', tone: 'violet' },
  pending_info: { label: 'Pending info', icon: 'timer-sand', tone: 'warning' },
  accepted: { label: 'Accepted', icon: 'check-circle-outline', tone: 'teal' },
  scheduled: {
    label: 'Scheduled',
    icon: 'calendar-check-outline',
    tone: 'sky',
  },
  admitted: { label: 'Admitted', icon: 'home-heart', tone: 'green' },
  declined: { label: 'Declined', icon: 'close-circle-outline', tone: 'error' },
  cancelled: { label: 'Cancelled', icon: 'cancel', tone: 'neutral' },
};

export const SERVICE_LINES = {
  home_health: {
    label: 'Home health',
    icon: 'home-plus-outline',
    tone: 'primary',
  },
  hospice: { label: 'Hospice', icon: 'hand-heart-outline', tone: 'hospice' },
};

export const USER_ROLES = {
  coordinator: { label: 'Intake coordinator' },
  marketer: { label: 'Marketer' },
  branch: { label: 'Branch staff' },
};

export const REFERRAL_CHANNELS = {
  fax: { label: 'Fax', icon: 'fax' },
  portal: { label: 'E-referral portal', icon: 'web' },
  email: { label: 'Email', icon: 'email-outline' },
  phone: { label: 'Phone', icon: 'phone-outline' },
};

export const REASON_CODES = {
  staffing: { label: 'Staffing' },
  out_of_area: { label: 'Out of area' },
  payer: { label: 'Payer' },
  clinical: { label: 'Clinical' },
  not_homebound: { label: 'Not homebound' },
  chose_another_agency: { label: 'Chose another agency' },
  patient_refused: { label: 'Patient refused' },
  died: { label: 'Died' },
  duplicate: { label: 'Duplicate' },
  other: { label: 'Other' },
};

export const REFERRAL_SORTS = {
  newest: { label: 'Newest first' },
  oldest: { label: 'Oldest first' },
  start_date: { label: 'Start date' },
};

export const ELIGIBILITY_RESULTS = {
  eligible: {
    label: 'Eligible',
    icon: 'shield-check-outline',
    tone: 'success',
  },
  ineligible: {
    label: 'Not eligible',
    icon: 'shield-off-outline',
    tone: 'error',
  },
  unknown: { label: 'Unknown', icon: 'help-circle-outline', tone: 'neutral' },
  pending: { label: 'Pending', icon: 'timer-sand', tone: 'warning' },
};

export const PAYER_TYPES = {
  medicare: { label: 'Medicare' },
  medicare_advantage: { label: 'Medicare Advantage' },
  medicaid: { label: 'Medicaid' },
  commercial: { label: 'Commercial' },
  other: { label: 'Other' },
};

export const FLAG_KINDS = {
  missing_docs: {
    label: 'Missing documents',
    icon: 'file-alert-outline',
    tone: 'warning',
  },
  payer_issue: {
    label: 'Payer issue',
    icon: 'shield-alert-outline',
    tone: 'violet',
  },
  clinical: { label: 'Clinical', icon: 'stethoscope', tone: 'error' },
  other: { label: 'Other', icon: 'flag-outline', tone: 'neutral' },
};

export const DOCUMENT_TYPES = {
  face_sheet: {
    label: 'Face sheet',
    icon: 'card-account-details-outline',
    tone: 'primary',
  },
  orders: { label: 'Orders', icon: 'file-sign', tone: 'violet' },
  h_and_p: {
    label: 'History and physical',
    icon: 'clipboard-pulse-outline',
    tone: 'teal',
  },
  insurance_card: {
    label: 'Insurance card',
    icon: 'credit-card-outline',
    tone: 'sky',
  },
  other: { label: 'Other', icon: 'file-document-outline', tone: 'neutral' },
};

export const UPLOAD_STATES = {
  queued: { label: 'Queued', icon: 'clock-outline', tone: 'warning' },
  uploading: {
    label: 'Uploading',
    icon: 'cloud-upload-outline',
    tone: 'primary',
  },
  uploaded: { label: 'Uploaded', icon: 'check', tone: 'success' },
  failed: { label: 'Failed', icon: 'alert-circle-outline', tone: 'error' },
};

export const EMAIL_DIRECTIONS = {
  in: { label: 'Received', icon: 'email-arrow-left-outline', tone: 'primary' },
  out: { label: 'Sent', icon: 'email-arrow-right-outline', tone: 'teal' },
};

export const NOTIFICATION_KINDS = {
  new_referral: {
    label: 'New referral',
    icon: 'inbox-arrow-down-outline',
    tone: 'primary',
  },
  reply: { label: 'Reply', icon: 'reply-outline', tone: 'teal' },
  mention: { label: 'Mention', icon: 'at', tone: 'violet' },
  status: { label: 'Status change', icon: 'swap-horizontal', tone: 'sky' },
};

export const RESPONSE_TIMER_STATES = {
  ok: { label: 'On time', icon: 'timer-outline', tone: 'neutral' },
  warning: { label: 'Respond soon', icon: 'timer-outline', tone: 'warning' },
  overdue: {
    label: 'Response overdue',
    icon: 'timer-alert-outline',
    tone: 'error',
  },
};

export const DEADLINE_BASES = {
  ordered_start: { label: 'Physician-ordered start date' },
  received: { label: '48 hours after the referral arrived' },
  discharge: { label: '48 hours after discharge' },
};

export const CHECKLIST_ITEMS = {
  patient_contact: { label: 'Patient contact' },
  eligible_payer: { label: 'Eligible payer' },
  face_sheet: { label: 'Face sheet' },
  orders: { label: 'Orders' },
  h_and_p: { label: 'History and physical' },
  face_to_face: { label: 'Face-to-face encounter' },
  terminal_illness_certification: {
    label: 'Certification of terminal illness',
  },
  election_statement: { label: 'Election statement' },
};

export const CHECKLIST_STATES = {
  missing: { label: 'Missing', icon: 'circle-outline', tone: 'warning' },
  received: { label: 'Received', icon: 'check-circle', tone: 'success' },
  not_applicable: {
    label: 'Not applicable',
    icon: 'minus-circle-outline',
    tone: 'neutral',
  },
};

export const INTAKE_WARNING_KINDS = {
  invalid_npi: {
    label: 'Physician NPI is not valid',
    icon: 'doctor',
    tone: 'warning',
  },
  invalid_mbi: {
    label: 'Medicare ID is not valid',
    icon: 'shield-alert-outline',
    tone: 'warning',
  },
  possible_duplicate: {
    label: 'Possible duplicate',
    icon: 'content-duplicate',
    tone: 'warning',
  },
  previous_patient: {
    label: 'Previous patient',
    icon: 'history',
    tone: 'primary',
  },
};

export const TIMELINE_EVENT_KINDS = {
  arrived: {
    label: 'Referral arrived',
    icon: 'inbox-arrow-down-outline',
    tone: 'primary',
  },
  assigned: { label: 'Assigned', icon: 'account-check-outline', tone: 'sky' },
  status_changed: {
    label: 'Status changed',
    icon: 'swap-horizontal',
    tone: 'violet',
  },
  flag_opened: { label: 'Flag added', icon: 'flag-outline', tone: 'warning' },
  flag_resolved: {
    label: 'Flag resolved',
    icon: 'flag-checkered',
    tone: 'success',
  },
  document_added: {
    label: 'Document added',
    icon: 'file-document-outline',
    tone: 'teal',
  },
};
