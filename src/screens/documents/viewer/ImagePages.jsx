import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useDevice } from '../../../contexts/RuntimeContext';
import { PageControls } from './PageControls';
import { CorruptFileMessage } from './ViewerMessage';
import { MIN_ZOOM } from './zoom';
import { ZoomableView } from './ZoomableView';

/** One photo, or the pages of a queued scan. */
export function ImagePages({ name, fileNames, pageNumber, onPageChange }) {
  const { ImageView } = useDevice();
  const [zoom, setZoom] = useState(MIN_ZOOM);
  const [corruptFileName, setCorruptFileName] = useState(null);
  const fileName = fileNames[pageNumber - 1];

  function goToPage(targetPageNumber) {
    if (targetPageNumber >= 1 && targetPageNumber <= fileNames.length) {
      setZoom(MIN_ZOOM);
      onPageChange(targetPageNumber);
    }
  }

  return (
    <>
      {fileName === corruptFileName ? (
        <CorruptFileMessage />
      ) : (
        <ZoomableView
          key={fileName}
          zoom={zoom}
          onZoomChange={setZoom}
          onSwipe={pageOffset => goToPage(pageNumber + pageOffset)}
        >
          <ImageView
            fileName={fileName}
            resizeMode="contain"
            accessibilityLabel={`${name}, page ${pageNumber}`}
            onError={() => setCorruptFileName(fileName)}
            style={StyleSheet.absoluteFill}
          />
        </ZoomableView>
      )}
      <PageControls
        pageNumber={pageNumber}
        pageCount={fileNames.length}
        zoom={zoom}
        onPageChange={goToPage}
        onZoomChange={setZoom}
      />
    </>
  );
}
