import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { View } from 'react-native';
import { PdfPage } from './PdfPage';
import { FILL_STYLE } from './styles';
import { usePdfDocument } from './usePdfDocument';

const DOUBLE_CLICK_ZOOM = 2;
const MIN_SWIPE_DISTANCE = 40;
const PAGE_OFFSET_BY_KEY = { ArrowLeft: -1, ArrowRight: 1 };

/** @param {import('../../../src/device/types').PdfViewProps} props */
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
  const pdfDocument = usePdfDocument({ fileName, password, onLoad, onError });
  const [layout, setLayout] = useState(null);
  const [pageNumber, setPageNumber] = useState(1);
  const [currentZoom, setCurrentZoom] = useState(zoom);
  const swipeStartX = useRef(0);

  useEffect(() => setCurrentZoom(zoom), [zoom]);
  useImperativeHandle(ref, () => ({ goToPage }));

  function goToPage(targetPageNumber) {
    if (targetPageNumber >= 1 && targetPageNumber <= pdfDocument?.numPages) {
      setPageNumber(targetPageNumber);
      onPageChange(targetPageNumber);
    }
  }

  function handlePointerDown({ clientX }) {
    swipeStartX.current = clientX;
  }

  function handlePointerUp({ clientX }) {
    const distance = swipeStartX.current - clientX;
    if (Math.abs(distance) >= MIN_SWIPE_DISTANCE) {
      goToPage(pageNumber + Math.sign(distance));
    }
  }

  function handleKeyDown({ key }) {
    if (key in PAGE_OFFSET_BY_KEY) {
      goToPage(pageNumber + PAGE_OFFSET_BY_KEY[key]);
    }
  }

  return (
    <View style={style} onLayout={event => setLayout(event.nativeEvent.layout)}>
      <div
        data-testid="pdf-view"
        role="document"
        aria-label={`Page ${pageNumber}`}
        tabIndex={0}
        style={currentZoom === 1 ? fittedStyle : zoomedStyle}
        onPointerDown={handlePointerDown}
        onPointerUp={handlePointerUp}
        onKeyDown={handleKeyDown}
        onDoubleClick={() =>
          setCurrentZoom(currentZoom === 1 ? DOUBLE_CLICK_ZOOM : 1)
        }
      >
        {pdfDocument && layout && (
          <PdfPage
            pdfDocument={pdfDocument}
            pageNumber={pageNumber}
            zoom={currentZoom}
            width={layout.width}
            height={layout.height}
            onError={onError}
          />
        )}
      </div>
    </View>
  );
}

const zoomedStyle = {
  ...FILL_STYLE,
  display: 'flex',
  overflow: 'auto',
  userSelect: 'none',
  outline: 'none',
};
const fittedStyle = { ...zoomedStyle, touchAction: 'none' };
