import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

import { moveCropEdges } from '../../../utils/cropGeometry';

const STEP_FRACTION = 0.05;
const MOVE_ACTIONS = [
  { name: 'moveLeft', label: 'Move left', x: -STEP_FRACTION, y: 0 },
  { name: 'moveRight', label: 'Move right', x: STEP_FRACTION, y: 0 },
  { name: 'moveUp', label: 'Move up', x: 0, y: -STEP_FRACTION },
  { name: 'moveDown', label: 'Move down', x: 0, y: STEP_FRACTION },
];

function listMoveActions(edges) {
  const isHorizontal = edges.includes('left') || edges.includes('right');
  const isVertical = edges.includes('top') || edges.includes('bottom');
  return MOVE_ACTIONS.filter(({ x }) => (x === 0 ? isVertical : isHorizontal));
}

/** An invisible target that moves `edges` of `crop`, by a drag or by an accessibility action. */
export function CropHandle({ label, edges, crop, imageSize, onChange, style }) {
  const startCropRef = useRef(crop);
  const moveActions = listMoveActions(edges);
  const gesture = usePanGesture({
    testID: label,
    runOnJS: true,
    minDistance: 0,
    onBegin: () => {
      startCropRef.current = crop;
    },
    onUpdate: ({ translationX, translationY }) =>
      onChange(
        moveCropEdges(startCropRef.current, edges, {
          x: translationX / imageSize.width,
          y: translationY / imageSize.height,
        }),
      ),
  });

  function handleAction({ nativeEvent: { actionName } }) {
    const offset = moveActions.find(action => action.name === actionName);
    onChange(moveCropEdges(crop, edges, offset));
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="button"
        aria-label={label}
        accessibilityValue={{
          text: edges
            .map(edge => `${edge} at ${Math.round(crop[edge] * 100)}%`)
            .join(', '),
        }}
        accessibilityActions={moveActions.map(action => ({
          name: action.name,
          label: action.label,
        }))}
        onAccessibilityAction={handleAction}
        style={[styles.handle, style]}
      />
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ handle: { position: 'absolute' } });
