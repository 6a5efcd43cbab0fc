import { useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Pdf from 'react-native-pdf';
import { getFilePath } from './fileDirectory';

const MAX_ZOOM = 4;

// The library has no error codes. Both platforms send this message.
const PASSWORD_ERROR_MESSAGE = 'Password required or incorrect password.';

function getErrorKind({ message }) {
  return message === PASSWORD_ERROR_MESSAGE ? 'password' : 'corrupt';
}

/** @param {import('./types').PdfViewProps} props */
export function PdfView({
  ref,
  fileName,
  password,
  zoom = 1,
  onLoad,
  onPageChange,
  onError,
  style,
}) {
  const pdfRef = useRef(null);
  // Both platforms reload the file when a native prop changes, and iOS then returns to `page`.
  // So `page` is set to the visible page when `zoom` changes, and at no other time.
  const [visiblePage, setVisiblePage] = useState(1);
  const [viewport, setViewport] = useState({ zoom, page: 1 });
  if (zoom !== viewport.zoom) {
    setViewport({ zoom, page: visiblePage });
  }

  useImperativeHandle(ref, () => ({
    goToPage: pageNumber => pdfRef.current.setPage(pageNumber),
  }));

  function handlePageChange(pageNumber) {
    setVisiblePage(pageNumber);
    onPageChange(pageNumber);
  }

  return (
    <View style={style}>
      <Pdf
        // iOS reads `password` only when it opens the file.
        key={password}
        ref={pdfRef}
        source={{ uri: `file://${getFilePath(fileName)}` }}
        password={password ?? ''}
        trustAllCerts={false}
        horizontal
        enablePaging
        page={viewport.page}
        scale={viewport.zoom}
        maxScale={MAX_ZOOM}
        renderActivityIndicator={() => null}
        onLoadComplete={pageCount => onLoad({ pageCount })}
        onPageChanged={handlePageChange}
        onError={error => onError({ kind: getErrorKind(error) })}
        style={styles.pdf}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pdf: { flex: 1, backgroundColor: 'transparent' },
});
