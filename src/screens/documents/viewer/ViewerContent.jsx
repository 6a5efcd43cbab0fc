import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { ProgressBar, Text } from '../../../components/common';
import { getErrorMessage } from '../../../constants/errorMessages';
import { selectIsOnline } from '../../../store/appStatusSlice';
import { getFileNames } from '../../../store/uploads/uploadSelectors';
import { colors, spacing } from '../../../theme';
import { PDF } from '../../../utils/detectMimeType';
import { formatFileSize, formatPercent } from '../../../utils/formatNumber';
import { ImagePages } from './ImagePages';
import { PdfPages } from './PdfPages';
import { useDownload } from './useDownload';
import { CorruptFileMessage, ViewerMessage } from './ViewerMessage';

function Pages({ item, fileNames, ...pageProps }) {
  return item.mime === PDF ? (
    <PdfPages fileName={fileNames[0]} {...pageProps} />
  ) : (
    <ImagePages name={item.name} fileNames={fileNames} {...pageProps} />
  );
}

function DownloadedPages({ item, ...pageProps }) {
  const isOnline = useSelector(selectIsOnline);
  const { fileName, progress, error, retryDownload } = useDownload(item.id);

  if (fileName) {
    return <Pages item={item} fileNames={[fileName]} {...pageProps} />;
  }
  if (!isOnline) {
    return (
      <ViewerMessage
        icon="cloud-off-outline"
        title="You're offline"
        message="Uploaded documents aren't kept on this phone. This one opens when you reconnect."
      />
    );
  }
  if (error) {
    return (
      <ViewerMessage
        icon="cloud-alert-outline"
        title="Couldn't download this document"
        message={getErrorMessage(error)}
        action={{ label: 'Retry', icon: 'refresh', onPress: retryDownload }}
      />
    );
  }
  return (
    <ViewerMessage icon="file-download-outline" title="Downloading">
      <View style={styles.progress}>
        <ProgressBar progress={progress} label="Downloading" tone="canvas" />
        <Text variant="caption" color={colors.textInverse} align="center">
          {`${formatPercent(progress)} of ${formatFileSize(item.sizeBytes)}`}
        </Text>
      </View>
    </ViewerMessage>
  );
}

/** Chooses what the viewer shows for `item`, which is undefined if the document is gone. */
export function ViewerContent({ item }) {
  // Kept here, so that the page stays when a queued document is uploaded while it is open.
  const [pageNumber, setPageNumber] = useState(1);
  const pageProps = { item, pageNumber, onPageChange: setPageNumber };

  if (!item) {
    return (
      <ViewerMessage
        icon="file-hidden"
        title="Document not available"
        message="It was removed, or you no longer have access to its referral."
      />
    );
  }
  if (item.upload) {
    return <Pages fileNames={getFileNames(item.upload)} {...pageProps} />;
  }
  if (item.pages === 0 && !item.isPasswordProtected) {
    return <CorruptFileMessage />;
  }
  return <DownloadedPages {...pageProps} />;
}

const styles = StyleSheet.create({
  progress: { width: 220, gap: spacing.sm },
});
