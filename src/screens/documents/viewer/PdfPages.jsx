import { useEffect, useRef, useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useDevice } from '../../../contexts/RuntimeContext';
import { colors, sizes, spacing } from '../../../theme';
import { PageControls } from './PageControls';
import { PasswordPrompt } from './PasswordPrompt';
import { CorruptFileMessage } from './ViewerMessage';
import { MIN_ZOOM } from './zoom';

export function PdfPages({ fileName, pageNumber, onPageChange }) {
  const { PdfView } = useDevice();
  const pdfRef = useRef(null);
  const [initialPageNumber] = useState(pageNumber);
  const [pageCount, setPageCount] = useState(null);
  const [zoom, setZoom] = useState(MIN_ZOOM);
  const [password, setPassword] = useState(undefined);
  const [errorKind, setErrorKind] = useState(null);
  const isLoaded = pageCount !== null;

  useEffect(() => {
    if (isLoaded && initialPageNumber > 1) {
      pdfRef.current.goToPage(initialPageNumber);
    }
  }, [isLoaded, initialPageNumber]);

  function openWithPassword(nextPassword) {
    setPassword(nextPassword);
    setErrorKind(null);
  }

  if (errorKind === 'password') {
    return (
      <PasswordPrompt
        wasRejected={password !== undefined}
        onSubmit={openWithPassword}
      />
    );
  }
  if (errorKind) {
    return <CorruptFileMessage />;
  }
  return (
    <>
      <PdfView
        ref={pdfRef}
        fileName={fileName}
        password={password}
        zoom={zoom}
        onLoad={loaded => setPageCount(loaded.pageCount)}
        onPageChange={onPageChange}
        onError={error => setErrorKind(error.kind)}
        style={styles.pdf}
      />
      {isLoaded ? (
        <PageControls
          pageNumber={pageNumber}
          pageCount={pageCount}
          zoom={zoom}
          onPageChange={target => pdfRef.current.goToPage(target)}
          onZoomChange={setZoom}
        />
      ) : (
        <ActivityIndicator
          aria-label="Opening"
          color={colors.textInverse}
          style={styles.spinner}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pdf: { flex: 1 },
  // As high as the controls that replace it, so that the page does not move.
  spinner: { height: sizes.touchTarget + spacing.md * 2 },
});
