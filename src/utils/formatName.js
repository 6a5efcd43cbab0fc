function getInitial(name) {
  // Array.from splits by code point, so a surrogate pair stays whole.
  const [firstCharacter = ''] = Array.from(name.trim().normalize('NFC'));
  return firstCharacter.toUpperCase();
}

/** "Margaret Okafor" */
export function formatPatientName({ patientFirst, patientLast }) {
  return `${patientFirst} ${patientLast}`.trim();
}

/** "MO", also when either name has several words. */
export function formatPatientInitials({ patientFirst, patientLast }) {
  return getInitial(patientFirst) + getInitial(patientLast);
}

/** Initials of the first and last word, ignoring credentials: "Dana Lee Reyes, RN" gives "DR". */
export function formatInitials(displayName) {
  const [name] = displayName.split(',');
  const [firstWord, ...otherWords] = name.trim().split(/\s+/);
  return getInitial(firstWord) + getInitial(otherWords.pop() ?? '');
}
