import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { IconButton, Screen, Text } from '../../../components/common';
import { DOCUMENT_TYPES, UPLOAD_STATES } from '../../../constants/labels';
import { selectDocument } from '../../../store/documents/documentSelectors';
import { selectReferral } from '../../../store/referrals/recordsSlice';
import { colors, COMPACT_MAX_FONT_SCALE, sizes, spacing } from '../../../theme';
import { formatPatientName } from '../../../utils/formatName';
import { CanvasStatusBar } from '../CanvasStatusBar';
import { ViewerContent } from './ViewerContent';

const TITLE_PROPS = {
  color: colors.textInverse,
  align: 'center',
  numberOfLines: 1,
  maxFontSizeMultiplier: COMPACT_MAX_FONT_SCALE,
};

function formatSubtitle({ type, upload, uploadState }, referral) {
  return [
    referral && formatPatientName(referral),
    upload ? UPLOAD_STATES[uploadState].label : DOCUMENT_TYPES[type].label,
  ]
    .filter(Boolean)
    .join(' · ');
}

export function DocumentViewerScreen({ navigation, route }) {
  const item = useSelector(state => selectDocument(state, route.params));
  const referral = useSelector(state =>
    selectReferral(state, route.params.referralId),
  );

  return (
    <Screen edges={['top', 'bottom']} style={styles.screen}>
      <CanvasStatusBar />
      <View style={styles.header}>
        <IconButton
          icon="close"
          label="Close"
          variant="canvas"
          onPress={navigation.goBack}
        />
        {item && (
          <View style={styles.titles}>
            <Text role="heading" variant="rowTitle" {...TITLE_PROPS}>
              {item.name}
            </Text>
            <Text variant="caption" {...TITLE_PROPS} style={styles.subtitle}>
              {formatSubtitle(item, referral)}
            </Text>
          </View>
        )}
      </View>
      <ViewerContent item={item} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.canvas },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  // The margin mirrors the close button, which keeps the title centered.
  titles: { flex: 1, marginRight: sizes.touchTarget + spacing.sm },
  subtitle: { opacity: 0.75 },
});
