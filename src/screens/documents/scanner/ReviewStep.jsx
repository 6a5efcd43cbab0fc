import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { Button, useConfirm } from '../../../components/common';
import { deletePage, rotatePage } from '../../../store/scans/pageThunks';
import { pageMoved } from '../../../store/scans/scansSlice';
import { colors, radii, spacing } from '../../../theme';
import { PagePreview } from './PagePreview';
import { ReorderableStrip } from './ReorderableStrip';
import { SaveScanSheet } from './SaveScanSheet';
import { ScannerHeader } from './ScannerHeader';
import { ToolButton } from './ToolButton';
import { usePageAction } from './usePageAction';

export function ReviewStep({
  referralId,
  pages,
  selectedPage,
  onSelectPage,
  onOpenStep,
  onClose,
}) {
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const { runPageAction, isPending } = usePageAction();
  const [isSaveVisible, setIsSaveVisible] = useState(false);
  const index = pages.indexOf(selectedPage);
  const title = `Page ${index + 1} of ${pages.length}`;

  function movePage({ from, to }) {
    onSelectPage(pages[from]);
    dispatch(pageMoved({ referralId, from, to }));
  }

  function rotateSelectedPage() {
    runPageAction(
      rotatePage(referralId, selectedPage),
      "That page wasn't rotated",
    );
  }

  async function deleteSelectedPage() {
    const isConfirmed = await confirm({
      icon: 'trash-can-outline',
      title: `Delete page ${index + 1}?`,
      message: "You'd have to scan it again to get it back.",
      confirmLabel: 'Delete page',
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    const neighbor = pages[index + 1] ?? pages[index - 1];
    if (neighbor) {
      onSelectPage(neighbor);
    } else {
      onOpenStep('capture');
    }
    runPageAction(
      deletePage(referralId, selectedPage.id),
      "That page wasn't deleted",
    );
  }

  const tools = [
    {
      icon: 'camera-plus-outline',
      label: 'Add',
      onPress: () => onOpenStep('capture'),
    },
    { icon: 'crop', label: 'Crop', onPress: () => onOpenStep('crop') },
    { icon: 'rotate-right', label: 'Rotate', onPress: rotateSelectedPage },
    {
      icon: 'camera-retake-outline',
      label: 'Retake',
      onPress: () => onOpenStep('retake'),
    },
    { icon: 'trash-can-outline', label: 'Delete', onPress: deleteSelectedPage },
  ];

  return (
    <>
      <ScannerHeader referralId={referralId} title={title} onClose={onClose} />
      <PagePreview
        key={selectedPage.id}
        page={selectedPage}
        label={title}
        isPending={isPending}
        onSwipe={offset => onSelectPage(pages[index + offset] ?? selectedPage)}
      />
      <ReorderableStrip
        pages={pages}
        selectedIndex={index}
        onSelect={onSelectPage}
        onMove={movePage}
      />
      <View style={styles.footer}>
        <View style={styles.tools}>
          {tools.map(tool => (
            <ToolButton key={tool.label} disabled={isPending} {...tool} />
          ))}
        </View>
        <Button
          label="Continue"
          isPending={isPending}
          onPress={() => setIsSaveVisible(true)}
        />
      </View>
      <SaveScanSheet
        referralId={referralId}
        pages={pages}
        visible={isSaveVisible}
        onClose={() => setIsSaveVisible(false)}
        onSaved={onClose}
      />
    </>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  tools: {
    flexDirection: 'row',
    borderRadius: radii.card,
    backgroundColor: colors.canvasSurface,
  },
});
