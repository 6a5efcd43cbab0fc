import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes } from '../../../theme';
import { getCropRectangle } from '../../../utils/cropGeometry';
import { CornerMark, CORNERS, MARK_THICKNESS } from './CornerMark';
import { CropHandle } from './CropHandle';

/** The overlay extends this far past the image, because Android ignores touches outside a parent. */
export const HANDLE_RADIUS = sizes.touchTarget / 2;

const EDGE_MARK_LENGTH = 28;
const EDGES = ['left', 'top', 'right', 'bottom'];
// Later handles are on top, so a corner wins where a small crop makes them overlap.
const HANDLE_EDGES = [...EDGES.map(edge => [edge]), ...CORNERS];

function getHandleLabel(edges) {
  return `Crop ${edges.join(' ')} ${edges.length === 1 ? 'edge' : 'corner'}`;
}

/** The position of a handle on one axis: at its edge, or midway if it moves neither. */
function getHandleFraction(crop, edges, [startEdge, endEdge]) {
  const edge = [startEdge, endEdge].find(name => edges.includes(name));
  return edge ? crop[edge] : (crop[startEdge] + crop[endEdge]) / 2;
}

/** Dims what `crop` leaves out of an image of `imageSize`, and provides its handles. */
export function CropOverlay({ crop, imageSize, onChange }) {
  const { x, y, width, height } = getCropRectangle(crop, imageSize);
  const areaStyle = {
    left: HANDLE_RADIUS + x,
    top: HANDLE_RADIUS + y,
    width,
    height,
  };
  const scrimStyle = {
    ...imageSize,
    borderLeftWidth: x,
    borderTopWidth: y,
    borderRightWidth: Math.max(imageSize.width - x - width, 0),
    borderBottomWidth: Math.max(imageSize.height - y - height, 0),
  };
  const handleProps = { crop, imageSize, onChange };

  return (
    <View style={StyleSheet.absoluteFill}>
      <View style={[styles.scrim, scrimStyle]} />
      <View style={[styles.area, areaStyle]}>
        {CORNERS.map(edges => (
          <CornerMark key={edges.join()} edges={edges} />
        ))}
        {EDGES.map(edge => (
          <View key={edge} style={[styles.edgeMark, styles[edge]]} />
        ))}
      </View>
      <CropHandle
        label="Crop area"
        edges={EDGES}
        style={areaStyle}
        {...handleProps}
      />
      {HANDLE_EDGES.map(edges => (
        <CropHandle
          key={edges.join()}
          label={getHandleLabel(edges)}
          edges={edges}
          style={{
            left:
              getHandleFraction(crop, edges, ['left', 'right']) *
              imageSize.width,
            top:
              getHandleFraction(crop, edges, ['top', 'bottom']) *
              imageSize.height,
            width: sizes.touchTarget,
            height: sizes.touchTarget,
          }}
          {...handleProps}
        />
      ))}
    </View>
  );
}

const verticalMark = {
  top: '50%',
  width: MARK_THICKNESS,
  height: EDGE_MARK_LENGTH,
  marginTop: -EDGE_MARK_LENGTH / 2,
};
const horizontalMark = {
  left: '50%',
  width: EDGE_MARK_LENGTH,
  height: MARK_THICKNESS,
  marginLeft: -EDGE_MARK_LENGTH / 2,
};

const styles = StyleSheet.create({
  scrim: { margin: HANDLE_RADIUS, borderColor: colors.canvasScrim },
  area: { position: 'absolute', borderWidth: 1, borderColor: colors.lantern },
  edgeMark: {
    position: 'absolute',
    borderRadius: radii.pill,
    backgroundColor: colors.lantern,
  },
  left: { ...verticalMark, left: -MARK_THICKNESS },
  right: { ...verticalMark, right: -MARK_THICKNESS },
  top: { ...horizontalMark, top: -MARK_THICKNESS },
  bottom: { ...horizontalMark, bottom: -MARK_THICKNESS },
});
