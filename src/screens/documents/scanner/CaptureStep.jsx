import { useIsFocused } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner, Button, IconButton, Text } from '../../../components/common';
import { useBackHandler } from '../../../hooks/useBackHandler';
import { addPage, retakePage } from '../../../store/scans/pageThunks';
import { MAX_SCAN_PAGES } from '../../../store/scans/scansSlice';
import { colors, spacing } from '../../../theme';
import { formatCount } from '../../../utils/formatNumber';
import { CapturedStrip } from './CapturedStrip';
import { ScannerHeader } from './ScannerHeader';
import { Shutter } from './Shutter';
import { usePageAction } from './usePageAction';
import { Viewfinder } from './Viewfinder';

const FAILURE_MESSAGE = "That page wasn't captured";

/** Adds pages, or takes one photo for `replacedPage` and returns to it. */
export function CaptureStep({
  referralId,
  pages,
  replacedPage,
  onReview,
  onClose,
}) {
  const cameraRef = useRef(null);
  const isFocused = useIsFocused();
  const [capabilities, setCapabilities] = useState(null);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const { runPageAction, isPending } = usePageAction();

  const isRetake = replacedPage !== undefined;
  const listedPages = isRetake ? [] : pages;
  const isFull = listedPages.length >= MAX_SCAN_PAGES;
  const capturePhoto = () => cameraRef.current.capturePhoto();
  const closeRetake = () => onReview(replacedPage);
  useBackHandler(closeRetake, isRetake && isFocused);

  async function handleShutter() {
    const thunk = isRetake
      ? retakePage(referralId, replacedPage.id, capturePhoto)
      : addPage(referralId, capturePhoto);
    if ((await runPageAction(thunk, FAILURE_MESSAGE)) && isRetake) {
      closeRetake();
    }
  }

  const headerProps = isRetake
    ? {
        title: `Retake page ${pages.indexOf(replacedPage) + 1}`,
        closeLabel: 'Cancel retake',
        onClose: closeRetake,
      }
    : { title: 'Scan paperwork', onClose };
  const torchButton = capabilities?.hasTorch && (
    <IconButton
      variant="canvas"
      icon={isTorchOn ? 'flashlight' : 'flashlight-off'}
      label={isTorchOn ? 'Turn flashlight off' : 'Turn flashlight on'}
      color={isTorchOn ? colors.lantern : undefined}
      onPress={() => setIsTorchOn(!isTorchOn)}
    />
  );

  return (
    <>
      <ScannerHeader
        referralId={referralId}
        action={torchButton}
        {...headerProps}
      />
      <Viewfinder
        cameraRef={cameraRef}
        isTorchOn={isTorchOn}
        onCapabilitiesChange={setCapabilities}
      />
      {isFull && (
        <Banner
          isInset
          severity="warning"
          message={`A scan can have up to ${MAX_SCAN_PAGES} pages. Save this one, then start another.`}
          style={styles.banner}
        />
      )}
      <CapturedStrip
        pages={listedPages}
        hint={capabilities && 'Fit the whole page in the frame.'}
        disabled={isPending}
        onPressPage={onReview}
      />
      <View style={styles.controls}>
        <View style={styles.side}>
          {listedPages.length > 0 && (
            <Text
              aria-live="polite"
              variant="bodyStrong"
              color={colors.textInverse}
            >
              {formatCount(pages.length, 'page')}
            </Text>
          )}
        </View>
        <Shutter
          isPending={isPending}
          disabled={!capabilities || isFull}
          onPress={handleShutter}
        />
        <View style={[styles.side, styles.trailingSide]}>
          {listedPages.length > 0 && (
            <Button
              isCompact
              label="Review"
              disabled={isPending}
              variant="inverse"
              onPress={() => onReview(pages[pages.length - 1])}
            />
          )}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.gutter, marginTop: spacing.sm },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
  },
  side: { flex: 1 },
  trailingSide: { alignItems: 'flex-end' },
});
