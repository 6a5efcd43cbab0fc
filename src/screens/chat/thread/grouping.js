import { differenceInMinutes, isSameDay } from 'date-fns';

import { parseDate } from '../../../utils/formatDate';

const MAX_GROUP_INTERVAL_MINUTES = 5;

const getDate = message => parseDate(message.createdAt);

function isSameGroup(earlier, later) {
  return (
    earlier?.authorId === later?.authorId &&
    isSameDay(getDate(earlier), getDate(later)) &&
    differenceInMinutes(getDate(later), getDate(earlier)) <
      MAX_GROUP_INTERVAL_MINUTES
  );
}

/** How the message at `index` relates to its neighbors. A group is one author's run of messages. */
export function getGrouping(messages, index) {
  const previous = messages[index - 1];
  const message = messages[index];
  return {
    isFirstOfDay: !previous || !isSameDay(getDate(previous), getDate(message)),
    isFirstOfGroup: !isSameGroup(previous, message),
    isLastOfGroup: !isSameGroup(message, messages[index + 1]),
  };
}
