import { StyleSheet } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';
import { useSelector } from 'react-redux';

import { IconButton } from '../../components/common';
import { selectIsOnline } from '../../store/appStatusSlice';
import { selectDirectory } from '../../store/search/selectDirectory';
import { colors, spacing } from '../../theme';
import { describeSearch } from '../../utils/search/describeSearch';
import { ViewCard } from './ViewCard';

const MOVE_OFFSETS = { moveUp: -1, moveDown: 1 };

export function SavedViewRow({
  view,
  index,
  viewCount,
  isActive,
  onOpen,
  onOpenMenu,
  onMove,
}) {
  const startDrag = useReorderableDrag();
  const directory = useSelector(selectDirectory);
  const isOnline = useSelector(selectIsOnline);
  const moveActions = [
    index > 0 && { name: 'moveUp', label: 'Move up' },
    index < viewCount - 1 && { name: 'moveDown', label: 'Move down' },
  ].filter(Boolean);

  const dragHandle = (
    <IconButton
      icon="drag-vertical"
      label={`Reorder ${view.name}`}
      color={colors.textSecondary}
      disabled={!isOnline}
      onPressIn={startDrag}
      accessibilityActions={moveActions}
      onAccessibilityAction={({ nativeEvent: { actionName } }) =>
        onMove({ from: index, to: index + MOVE_OFFSETS[actionName] })
      }
    />
  );

  return (
    <ViewCard
      name={view.name}
      summary={describeSearch(view, directory)}
      isActive={isActive}
      isDefault={view.isDefault}
      onPress={onOpen}
      leading={dragHandle}
      trailing={
        <IconButton
          icon="dots-vertical"
          label={`Options for ${view.name}`}
          color={colors.textSecondary}
          onPress={onOpenMenu}
        />
      }
      style={styles.card}
    />
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.sm },
});
