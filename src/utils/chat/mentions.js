import { tokenizeQuery } from '../search/searchText';

const WORD_CHARACTER = /[\p{L}\p{N}]/u;

const isWordCharacter = (character = '') => WORD_CHARACTER.test(character);

/** The "@" of an email address starts no mention. */
const isMentionStart = (text, index) =>
  text[index] === '@' && !isWordCharacter(text[index - 1]);

function isNamedAt(text, startIndex, { displayName }) {
  const endIndex = startIndex + displayName.length;
  const name = text.slice(startIndex, endIndex);
  return (
    name.toLowerCase() === displayName.toLowerCase() &&
    !isWordCharacter(text[endIndex])
  );
}

/** The members with the longest name that follows `index`: several only when they share it. */
function findMembersAt(text, index, members) {
  if (!isMentionStart(text, index)) {
    return [];
  }
  const matches = members.filter(member => isNamedAt(text, index + 1, member));
  const maxLength = Math.max(...matches.map(match => match.displayName.length));
  return matches.filter(match => match.displayName.length === maxLength);
}

/**
 * Splits `text` around each "@Full Name" of `members`.
 *
 * @returns {{text: string, memberIds: string[]}[]} `memberIds` is empty for plain text.
 */
export function splitMentions(text, members) {
  const segments = [];
  let plainIndex = 0;
  for (const { index } of text.matchAll(/@/g)) {
    const matches = findMembersAt(text, index, members);
    if (matches.length > 0 && index >= plainIndex) {
      const endIndex = index + 1 + matches[0].displayName.length;
      const memberIds = matches.map(match => match.id);
      segments.push(
        { text: text.slice(plainIndex, index), memberIds: [] },
        { text: text.slice(index, endIndex), memberIds },
      );
      plainIndex = endIndex;
    }
  }
  segments.push({ text: text.slice(plainIndex), memberIds: [] });
  return segments.filter(segment => segment.text !== '');
}

/** The members whom `text` mentions. Among namesakes, those in `pickedIds` win. */
export function findMentionedIds(text, members, pickedIds) {
  const ids = splitMentions(text, members).flatMap(({ memberIds }) => {
    const picked = memberIds.filter(id => pickedIds.includes(id));
    return picked.length > 0 ? picked : memberIds;
  });
  return [...new Set(ids)];
}

/** The members who match the unfinished mention that `textBeforeCursor` ends with. */
export function suggestMembers(textBeforeCursor, members) {
  const index = textBeforeCursor.lastIndexOf('@');
  const query = textBeforeCursor.slice(index + 1);
  if (!isMentionStart(textBeforeCursor, index) || /^\s|\n/.test(query)) {
    return [];
  }
  const [named] = findMembersAt(textBeforeCursor, index, members);
  if (named && query.length > named.displayName.length) {
    return [];
  }
  const queryTokens = tokenizeQuery(query);
  return members.filter(member => {
    const nameTokens = tokenizeQuery(member.displayName);
    return queryTokens.every(queryToken =>
      nameTokens.some(nameToken => nameToken.startsWith(queryToken)),
    );
  });
}

/** Completes the mention before `cursorIndex`. Returns the new text and cursor index. */
export function completeMention(text, cursorIndex, { displayName }) {
  const index = text.slice(0, cursorIndex).lastIndexOf('@');
  const prefix = `${text.slice(0, index)}@${displayName} `;
  const suffix = text.slice(cursorIndex).replace(/^ /, '');
  return { text: prefix + suffix, cursorIndex: prefix.length };
}

/** Inserts "@" at `cursorIndex`, after a space where it needs one. */
export function startMention(text, cursorIndex) {
  const separator = isWordCharacter(text[cursorIndex - 1]) ? ' ' : '';
  const prefix = `${text.slice(0, cursorIndex)}${separator}@`;
  return { text: prefix + text.slice(cursorIndex), cursorIndex: prefix.length };
}
