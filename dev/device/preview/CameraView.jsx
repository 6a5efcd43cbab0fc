import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { View } from 'react-native';
import { storeJpeg } from './images';
import { drawPaperwork, FRAME_SIZE } from './paperwork';
import { FILL_STYLE } from './styles';

// Module state, so that numbering continues when the scanner remounts.
let nextPageNumber = 1;

/** @param {import('../../../src/device/types').CameraViewProps} props */
export function CameraView({ ref, isTorchOn, onReady, style }) {
  const canvasRef = useRef(null);
  const [pageNumber, setPageNumber] = useState(nextPageNumber);
  const reportReady = useEffectEvent(() => onReady({ hasTorch: true }));

  useEffect(() => {
    reportReady();
  }, []);

  useEffect(() => {
    drawPaperwork(canvasRef.current.getContext('2d'), {
      pageNumber,
      isTorchOn,
    });
  }, [pageNumber, isTorchOn]);

  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      const frame = { pageNumber: nextPageNumber, isTorchOn };
      nextPageNumber += 1;
      const photo = await storeJpeg(FRAME_SIZE, context =>
        drawPaperwork(context, frame),
      );
      setPageNumber(nextPageNumber);
      return photo.fileName;
    },
  }));

  return (
    <View testID="camera-view" style={style}>
      <canvas ref={canvasRef} {...FRAME_SIZE} style={canvasStyle} />
    </View>
  );
}

const canvasStyle = { ...FILL_STYLE, objectFit: 'contain' };
