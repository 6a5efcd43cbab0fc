import { StyleSheet, View } from 'react-native';

import { colors } from '../../../theme';

export const CORNERS = [
  ['top', 'left'],
  ['top', 'right'],
  ['bottom', 'left'],
  ['bottom', 'right'],
];

export const MARK_THICKNESS = 4;
const MARK_LENGTH = 24;

/** An angle just outside the corner of its parent where `edges` meet. */
export function CornerMark({ edges }) {
  return <View style={[styles.mark, ...edges.map(edge => styles[edge])]} />;
}

const styles = StyleSheet.create({
  mark: {
    position: 'absolute',
    width: MARK_LENGTH,
    height: MARK_LENGTH,
    borderColor: colors.lantern,
  },
  top: { top: -MARK_THICKNESS, borderTopWidth: MARK_THICKNESS },
  bottom: { bottom: -MARK_THICKNESS, borderBottomWidth: MARK_THICKNESS },
  left: { left: -MARK_THICKNESS, borderLeftWidth: MARK_THICKNESS },
  right: { right: -MARK_THICKNESS, borderRightWidth: MARK_THICKNESS },
});
