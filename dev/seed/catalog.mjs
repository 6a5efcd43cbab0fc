export const FIRST_NAMES =
  'Alice Bernard Carmen Clifford Dolores Edwin Frances Gloria Hector Irene Joyce Kenneth Lorraine Mei Norman Odessa Phyllis Raymond Shirley Stanley Thelma Vernon Wanda Yusuf'.split(
    ' ',
  );

export const LAST_NAMES =
  "Abbott Baptiste Bergstrom Calloway Chen Delgado Dombrowski Ellison Fitzgerald Gallagher Greenberg Haddad Hollis Iverson Jablonski Kaminski Kapoor Lombardi McAllister Mendoza Nakamura Novak O'Connell Park Petrakis Quinlan Ramírez Rosenthal Schaefer Sokolov Thibodeaux Tran Underwood Vandenberg Washington Yoder Zielinski".split(
    ' ',
  );

export const STREETS = [
  'Alder Court',
  'Birchwood Lane',
  'Harbor View Road',
  'Linden Avenue',
  'Prairie Street',
  'Willow Bend Drive',
];

export const CITIES_BY_BRANCH = {
  north: 'Evanston, IL 60201',
  central: 'Chicago, IL 60614',
  valley: 'Geneva, IL 60134',
};

export const SOURCES = {
  mercy: {
    sourceFacility: 'Mercy General Hospital',
    sourceContactName: 'Renee Carter',
    sourceContactPhone: '(312) 555-0142',
    channel: 'portal',
  },
  stAnne: {
    sourceFacility: "St. Anne's Medical Center",
    sourceContactName: 'Paul Lindgren',
    sourceContactPhone: '(847) 555-0118',
    channel: 'fax',
  },
  maplewood: {
    sourceFacility: 'Maplewood Rehab',
    sourceContactName: 'Tasha Greene',
    sourceContactPhone: '(847) 555-0163',
    channel: 'email',
  },
  riverside: {
    sourceFacility: 'Riverside Family Medicine',
    sourceContactName: 'Gina Russo',
    sourceContactPhone: '(630) 555-0129',
    channel: 'phone',
  },
  oncology: {
    sourceFacility: 'Harborview Oncology',
    sourceContactName: 'Samuel Ortiz',
    sourceContactPhone: '(312) 555-0177',
    channel: 'fax',
  },
};

// Each NPI passes the check digit test.
export const PHYSICIANS = [
  { orderingPhysician: 'Dr. Alan Reyes', orderingPhysicianNpi: '1234567893' },
  { orderingPhysician: 'Dr. Miriam Adler', orderingPhysicianNpi: '1555010127' },
  { orderingPhysician: 'Dr. Sunil Mehta', orderingPhysicianNpi: '1555010473' },
  {
    orderingPhysician: 'Dr. Grace Oyelaran',
    orderingPhysicianNpi: '1555010838',
  },
];

export const PRIMARY_DIAGNOSES = {
  home_health: [
    { code: 'I50.32', text: 'Chronic diastolic heart failure' },
    { code: 'J44.1', text: 'COPD with acute exacerbation' },
    { code: 'Z47.1', text: 'Aftercare following joint replacement' },
    { code: 'I69.354', text: 'Left hemiplegia following cerebral infarction' },
    { code: 'E11.621', text: 'Type 2 diabetes with foot ulcer' },
    { code: 'L89.153', text: 'Pressure ulcer of sacral region, stage 3' },
  ],
  hospice: [
    { code: 'C34.90', text: 'Malignant neoplasm of lung' },
    { code: 'G30.1', text: "Alzheimer's disease with late onset" },
    { code: 'I50.84', text: 'End stage heart failure' },
    { code: 'C25.9', text: 'Malignant neoplasm of pancreas' },
  ],
};

export const SECONDARY_DIAGNOSES = [
  { code: 'I48.91', text: 'Atrial fibrillation' },
  { code: 'E78.5', text: 'Hyperlipidemia' },
  { code: 'Z91.81', text: 'History of falling' },
  { code: 'N18.31', text: 'Chronic kidney disease, stage 3a' },
];

export const DECLINE_REASONS = [
  {
    reasonCode: 'staffing',
    reason: 'No nurse available in that area this week',
  },
  { reasonCode: 'payer', reason: 'Plan is out of network' },
  { reasonCode: 'staffing', reason: 'No wound care nurse available' },
  {
    reasonCode: 'out_of_area',
    reason: 'Patient is staying with family outside our area',
  },
  { reasonCode: 'clinical', reason: 'Needs a higher level of care' },
];

export const CANCEL_REASONS = [
  { reasonCode: 'chose_another_agency', reason: 'Family chose another agency' },
  { reasonCode: 'patient_refused', reason: 'Patient refused the first visit' },
];
