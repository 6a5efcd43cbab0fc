import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { Screen } from '../../../components/common';
import { selectReferral } from '../../../store/referrals/recordsSlice';
import { selectScan } from '../../../store/scans/scansSlice';
import { colors } from '../../../theme';
import { CanvasStatusBar } from '../CanvasStatusBar';
import { ViewerMessage } from '../viewer/ViewerMessage';
import { CaptureStep } from './CaptureStep';
import { CropStep } from './CropStep';
import { LeaveScanDialog } from './LeaveScanDialog';
import { ReviewStep } from './ReviewStep';

const NO_PAGES = [];

export function ScannerScreen({ navigation, route }) {
  const { referralId } = route.params;
  const scan = useSelector(state => selectScan(state, referralId));
  const isReferralKnown = useSelector(state =>
    Boolean(selectReferral(state, referralId)),
  );
  const [wasReferralKnown] = useState(isReferralKnown);
  /** @type {['capture' | 'review' | 'crop' | 'retake', Function]} */
  const [step, setStep] = useState(scan ? 'review' : 'capture');
  const [selectedPageId, setSelectedPageId] = useState(null);

  const pages = scan?.pages ?? NO_PAGES;
  const selectedPage =
    pages.find(page => page.id === selectedPageId) ?? pages[0];
  const openReview = () => setStep('review');

  function reviewPage(page) {
    setSelectedPageId(page.id);
    openReview();
  }

  function renderStep() {
    if (wasReferralKnown && !isReferralKnown) {
      return (
        <ViewerMessage
          icon="lock-outline"
          title="This referral is no longer available"
          message="It may have moved to another branch, so this scan can't be saved."
          action={{ label: 'Close', onPress: () => navigation.goBack() }}
        />
      );
    }
    if (step === 'capture' || (step === 'retake' && selectedPage)) {
      return (
        <CaptureStep
          referralId={referralId}
          pages={pages}
          replacedPage={step === 'retake' ? selectedPage : undefined}
          onReview={reviewPage}
          onClose={navigation.goBack}
        />
      );
    }
    // Saving and discarding remove the pages just before the screen closes.
    if (!selectedPage) {
      return null;
    }
    return step === 'crop' ? (
      <CropStep
        referralId={referralId}
        page={selectedPage}
        onClose={openReview}
      />
    ) : (
      <ReviewStep
        referralId={referralId}
        pages={pages}
        selectedPage={selectedPage}
        onSelectPage={reviewPage}
        onOpenStep={setStep}
        onClose={navigation.goBack}
      />
    );
  }

  return (
    <Screen edges={['top', 'bottom']} style={styles.screen}>
      <CanvasStatusBar />
      {renderStep()}
      <LeaveScanDialog referralId={referralId} pageCount={pages.length} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.canvas },
});
