import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Text } from '../../../components/common';
import { useDevice } from '../../../contexts/RuntimeContext';
import { useBackHandler } from '../../../hooks/useBackHandler';
import { cropPage } from '../../../store/scans/pageThunks';
import { colors, spacing } from '../../../theme';
import { FULL_CROP, rotateCrop, rotateSize } from '../../../utils/cropGeometry';
import { CropOverlay, HANDLE_RADIUS } from './CropOverlay';
import { FittedFrame } from './FittedFrame';
import { ScannerHeader } from './ScannerHeader';
import { usePageAction } from './usePageAction';

// Keeps the handles clear of Android's back gesture at the screen's edges.
const IMAGE_INSET = HANDLE_RADIUS + spacing.gutter;

/** Shows the whole photo at the page's rotation, so that an earlier crop can be widened again. */
export function CropStep({ referralId, page, onClose }) {
  const { source, rotation } = page;
  const { ImageView } = useDevice();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { runPageAction, isPending } = usePageAction();
  const [rotatedCrop, setRotatedCrop] = useState(() =>
    rotateCrop(page.crop, rotation),
  );
  useBackHandler(onClose, isFocused);

  // iOS would take a drag of a left handle for its swipe back.
  useEffect(() => {
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [navigation]);

  async function applyCrop() {
    const crop = rotateCrop(rotatedCrop, (360 - rotation) % 360);
    const thunk = cropPage(referralId, page, crop);
    if (await runPageAction(thunk, "That page wasn't cropped")) {
      onClose();
    }
  }

  function renderEditor(imageSize) {
    const editorSize = {
      width: imageSize.width + 2 * HANDLE_RADIUS,
      height: imageSize.height + 2 * HANDLE_RADIUS,
    };
    return (
      <View style={[styles.editor, editorSize]}>
        <ImageView
          fileName={source.fileName}
          style={[
            rotateSize(imageSize, rotation),
            { transform: [{ rotate: `${rotation}deg` }] },
          ]}
        />
        <CropOverlay
          crop={rotatedCrop}
          imageSize={imageSize}
          onChange={setRotatedCrop}
        />
      </View>
    );
  }

  return (
    <>
      <ScannerHeader
        referralId={referralId}
        title="Crop page"
        closeLabel="Cancel crop"
        onClose={() => !isPending && onClose()}
      />
      <FittedFrame
        contentSize={rotateSize(source, rotation)}
        inset={IMAGE_INSET}
        renderContent={renderEditor}
      />
      <Text color={colors.textInverse} align="center" style={styles.hint}>
        Drag the corners to the edges of the page.
      </Text>
      <View style={styles.footer}>
        <Button
          label="Reset"
          variant="inverse"
          onPress={() => setRotatedCrop(FULL_CROP)}
          style={styles.button}
        />
        <Button
          label="Apply"
          isPending={isPending}
          onPress={applyCrop}
          style={styles.button}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  editor: { alignItems: 'center', justifyContent: 'center' },
  hint: { paddingHorizontal: spacing.gutter },
  footer: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
  },
  button: { flex: 1 },
});
