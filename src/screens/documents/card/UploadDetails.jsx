import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { Banner, Button, ProgressBar, Text } from '../../../components/common';
import { getErrorMessage } from '../../../constants/errorMessages';
import { selectIsOnline } from '../../../store/appStatusSlice';
import { canRetryFailure } from '../../../store/uploads/retryPolicy';
import { selectUploadProgress } from '../../../store/uploads/uploadActivitySlice';
import { uploadRetried } from '../../../store/uploads/uploadQueueSlice';
import { colors, spacing } from '../../../theme';
import { formatTime } from '../../../utils/formatDate';
import { formatPercent } from '../../../utils/formatNumber';

function UploadProgress({ name }) {
  const progress = useSelector(selectUploadProgress);
  return (
    <View style={styles.progressRow}>
      <ProgressBar
        progress={progress}
        label={`Uploading ${name}`}
        style={styles.progressBar}
      />
      <Text variant="caption" color={colors.primary}>
        {progress < 1 ? formatPercent(progress) : 'Finishing'}
      </Text>
    </View>
  );
}

function UploadFailure({ failureCode, onRetry, onRemove }) {
  return (
    <>
      <Banner
        severity="error"
        isInset
        message={getErrorMessage({ code: failureCode })}
      />
      <View style={styles.buttonRow}>
        {canRetryFailure(failureCode) && (
          <Button
            label="Retry"
            icon="refresh"
            variant="tinted"
            isCompact
            onPress={onRetry}
            style={styles.button}
          />
        )}
        <Button
          label="Remove"
          icon="trash-can-outline"
          variant="destructiveTinted"
          isCompact
          onPress={onRemove}
          style={styles.button}
        />
      </View>
    </>
  );
}

/** The lower part of an unsent document's card: its progress, what it waits for, or why it failed. */
export function UploadDetails({
  item: { name, uploadState, upload },
  onRemove,
}) {
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const retryUpload = () => dispatch(uploadRetried(upload.clientId));

  if (uploadState === 'uploading') {
    return <UploadProgress name={name} />;
  }
  if (uploadState === 'failed') {
    return (
      <UploadFailure
        failureCode={upload.failureCode}
        onRetry={retryUpload}
        onRemove={onRemove}
      />
    );
  }
  if (!isOnline) {
    return (
      <Text variant="caption" color={colors.textSecondary}>
        Saved on this phone. It uploads when you reconnect.
      </Text>
    );
  }
  return (
    upload.nextAttemptAt !== null && (
      <Banner
        severity="warning"
        isInset
        message={`That didn't go through. Next try at ${formatTime(upload.nextAttemptAt)}.`}
        action={{ label: 'Try now', onPress: retryUpload }}
      />
    )
  );
}

const styles = StyleSheet.create({
  progressRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  progressBar: { flex: 1 },
  buttonRow: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
