import { useImperativeHandle, useRef } from 'react';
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

  useImperativeHandle(ref, () => ({
    goToPage: pageNumber => pdfRef.current.setPage(pageNumber),
  }));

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
        scale={zoom}
        maxScale={MAX_ZOOM}
        renderActivityIndicator={() => null}
        onLoadComplete={pageCount => onLoad({ pageCount })}
        onPageChanged={pageNumber => onPageChange(pageNumber)}
        onError={error => onError({ kind: getErrorKind(error) })}
        style={styles.pdf}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pdf: { flex: 1, backgroundColor: 'transparent' },
});
