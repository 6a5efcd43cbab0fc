import fc from 'fast-check';

import {
  completeMention,
  findMentionedIds,
  splitMentions,
  startMention,
  suggestMembers,
} from '../../../src/utils/chat/mentions';

const MEMBERS = [
  { id: 'ann', displayName: 'Ann Lee' },
  { id: 'park', displayName: 'Ann Lee Park' },
  { id: 'jose', displayName: 'José O’Neil (RN)' },
];
const NAMESAKES = [...MEMBERS, { id: 'namesake', displayName: 'Ann Lee' }];

test.each([
  ['@Ann Lee, can you call?', ['ann']],
  ['thanks @ann lee', ['ann']],
  ['@Ann Lee Park', ['park']],
  ['(@José O’Neil (RN)) and @Ann Lee and @Ann Lee', ['jose', 'ann']],
  ['@Ann Leeds', []],
  ['@Ann Le', []],
  ['intake@Ann Lee', []],
])('finds the mentions in %j', (text, expectedIds) => {
  expect(findMentionedIds(text, MEMBERS, [])).toEqual(expectedIds);
});

test('omits a picked member whose name was deleted', () => {
  expect(findMentionedIds('Can you call?', MEMBERS, ['ann'])).toEqual([]);
});

test('mentions only the picked one of two namesakes', () => {
  expect(findMentionedIds('@Ann Lee', NAMESAKES, ['namesake'])).toEqual([
    'namesake',
  ]);
});

test('splitting preserves the text', () => {
  const partArbitrary = fc.oneof(
    fc.constantFrom('@', ' ', '@Ann Lee', ' Park'),
    fc.string({ unit: 'binary' }),
  );
  fc.assert(
    fc.property(fc.array(partArbitrary), parts => {
      const segments = splitMentions(parts.join(''), MEMBERS);

      expect(segments.map(({ text }) => text).join('')).toBe(parts.join(''));
    }),
    { seed: 1 },
  );
});

test.each([
  ['@', ['ann', 'park', 'jose']],
  ['ask @pa', ['park']],
  ['@jose one', ['jose']],
  ['@Ann Lee ', []],
  ['meet @ ', []],
  ['intake@an', []],
  ['Ann', []],
])('suggests members after %j', (text, expectedIds) => {
  expect(suggestMembers(text, MEMBERS).map(({ id }) => id)).toEqual(
    expectedIds,
  );
});

test('completes a mention in the middle of the text', () => {
  expect(completeMention('Hi @an please', 6, MEMBERS[0])).toEqual({
    text: 'Hi @Ann Lee please',
    cursorIndex: 12,
  });
});

test.each([
  ['', '@'],
  ['Hi', 'Hi @'],
  ['Hi ', 'Hi @'],
])('starts a mention after %j', (text, expectedText) => {
  expect(startMention(text, text.length).text).toBe(expectedText);
});
