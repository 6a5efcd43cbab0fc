// Mirrors the server's normalization. Both are tested against fixtures/search-cases.json.

export const MIN_QUERY_LENGTH = 2;
export const MAX_QUERY_LENGTH = 200;

const IGNORED_CHARACTERS = /[\p{Mn}'`\u2018\u2019\u02bc.]/gu;
const SEPARATORS = /[\s,\-\u2010-\u2015]+/;

function normalizeText(text) {
  return text
    .normalize('NFKD')
    .replace(IGNORED_CHARACTERS, '')
    .toLowerCase()
    .replaceAll('ß', 'ss')
    .replaceAll('ς', 'σ');
}

export function tokenizeQuery(query) {
  return normalizeText(query).split(SEPARATORS).filter(Boolean);
}

/** Separators can stay in it: a token contains none, so it never matches across one. */
export function buildSearchText(referral) {
  const { externalId, patientFirst, patientLast, sourceFacility } = referral;
  const diagnoses = (referral.diagnoses ?? []).map(
    ({ code, text }) => `${code} ${text}`,
  );
  return normalizeText(
    [externalId, patientFirst, patientLast, sourceFacility, ...diagnoses].join(
      ' ',
    ),
  );
}

/** The query to search for: empty until `text` is long enough. */
export function getEffectiveQuery(text) {
  const query = text.trim();
  return [...query].length >= MIN_QUERY_LENGTH ? query : '';
}
