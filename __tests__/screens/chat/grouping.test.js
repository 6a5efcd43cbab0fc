import { getGrouping } from '../../../src/screens/chat/thread/grouping';
import { buildMessage } from '../../support/chat';
import { TEAMMATE, USER } from '../../support/factories';

test.each([
  ['4 minutes later', '2026-03-02T23:54', TEAMMATE, false, false],
  ['5 minutes later', '2026-03-02T23:55', TEAMMATE, true, false],
  ['by someone else', '2026-03-02T23:51', USER, true, false],
  ['on the next day', '2026-03-03T00:01', TEAMMATE, true, true],
])('groups a message %s', (_name, createdAt, author, isNewGroup, isNewDay) => {
  const messages = [
    buildMessage(1, { createdAt: '2026-03-02T23:50' }),
    buildMessage(2, { createdAt, authorId: author.id }),
  ];

  expect([getGrouping(messages, 0), getGrouping(messages, 1)]).toEqual([
    { isFirstOfDay: true, isFirstOfGroup: true, isLastOfGroup: isNewGroup },
    { isFirstOfDay: isNewDay, isFirstOfGroup: isNewGroup, isLastOfGroup: true },
  ]);
});
