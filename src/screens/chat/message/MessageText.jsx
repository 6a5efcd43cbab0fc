import { useSelector } from 'react-redux';

import { Text } from '../../../components/common';
import { selectMembersById } from '../../../store/membersSlice';
import { selectUserId } from '../../../store/session/sessionSlice';
import { colors, tones } from '../../../theme';
import { splitMentions } from '../../../utils/chat/mentions';

const ON_GRADIENT_TONE = {
  foreground: colors.lanternGlow,
  background: colors.gradientStart,
};

/** The text as it was typed, with the members whom it notified highlighted. */
export function MessageText({ message, isOwn }) {
  const membersById = useSelector(selectMembersById);
  const userId = useSelector(selectUserId);
  const members = message.mentions.flatMap(id => membersById[id] ?? []);

  function renderSegment({ text, memberIds }, index) {
    if (memberIds.length === 0) {
      return text;
    }
    const tone = memberIds.includes(userId) ? tones.warning : tones.primary;
    const { foreground, background } = isOwn ? ON_GRADIENT_TONE : tone;
    return (
      <Text
        key={index}
        testID="mention"
        variant="bodyStrong"
        color={foreground}
        style={{ backgroundColor: background }}
      >
        {text}
      </Text>
    );
  }

  return (
    <Text color={isOwn ? colors.textInverse : colors.text}>
      {splitMentions(message.text, members).map(renderSegment)}
    </Text>
  );
}
