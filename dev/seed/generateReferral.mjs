import { addDays, format } from 'date-fns';
import {
  CITIES_BY_BRANCH,
  FIRST_NAMES,
  LAST_NAMES,
  PHYSICIANS,
  PRIMARY_DIAGNOSES,
  SECONDARY_DIAGNOSES,
  SOURCES,
  STREETS,
} from './catalog.mjs';

const MBI_LETTERS = [...'ACDEFGHJKMNPQRTUVWXY'];

// Repeated entries are drawn more often.
const { mercy, stAnne, maplewood, riverside, oncology } = SOURCES;
const SOURCES_BY_SERVICE_LINE = {
  home_health: [mercy, mercy, mercy, stAnne, stAnne, maplewood, riverside],
  hospice: [oncology, oncology, mercy, stAnne],
};
const SERVICE_LINES = ['home_health', 'home_health', 'hospice'];
const BRANCH_CODES = ['north', 'north', 'central', 'central', 'valley'];

export const formatDate = date => format(date, 'yyyy-MM-dd');

/** Returns the body of a platform referral. `fields` needs `externalId` and `receivedAt`, and overrides the rest. */
export function generateReferral(random, fields) {
  const { getInteger, pickItem } = random;
  const serviceLine = fields.serviceLine ?? pickItem(SERVICE_LINES);
  const branchCode = fields.branchCode ?? pickItem(BRANCH_CODES);
  const birthDate = new Date(getInteger(1932, 1956), 0, getInteger(1, 365));

  return {
    branchCode,
    serviceLine,
    patientFirst: pickItem(FIRST_NAMES),
    patientLast: pickItem(LAST_NAMES),
    dob: formatDate(birthDate),
    patientPhone: `(847) 555-01${getInteger(10, 99)}`,
    patientAddress: `${getInteger(100, 2999)} ${pickItem(STREETS)}, ${CITIES_BY_BRANCH[branchCode]}`,
    diagnoses: [
      pickItem(PRIMARY_DIAGNOSES[serviceLine]),
      pickItem(SECONDARY_DIAGNOSES),
    ],
    requestedStart: formatDate(addDays(fields.receivedAt, getInteger(1, 3))),
    ...pickItem(SOURCES_BY_SERVICE_LINE[serviceLine]),
    ...pickItem(PHYSICIANS),
    ...fields,
  };
}

function generateMbi({ getInteger, pickItem }) {
  return [...'NAAN-AAN-AANN']
    .map(
      symbol =>
        ({ N: getInteger(1, 9), A: pickItem(MBI_LETTERS) })[symbol] ?? symbol,
    )
    .join('');
}

/** Returns the body of an eligibility check that found active coverage. */
export function generateEligibility(random, checkedAt) {
  const medicare = {
    payer: 'Medicare Part A',
    payerType: 'medicare',
    memberId: generateMbi(random),
    detail: 'Parts A and B are active. No other agency has an open episode.',
  };
  const medicareAdvantage = {
    payer: 'Prairie Health Advantage',
    payerType: 'medicare_advantage',
    memberId: `PH${random.getInteger(10000000, 99999999)}`,
    detail:
      'In network. Prior authorization is required after the first five visits.',
  };
  return {
    ...random.pickItem([medicare, medicare, medicareAdvantage]),
    result: 'eligible',
    checkedAt,
  };
}
