import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { View } from 'react-native';

// Each view passes its props to a host View, so that a test can read them and
// call their handlers with fireEvent.

export function createCameraView(addFile) {
  return function CameraView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ capturePhoto: async () => addFile() }));
    const reportReady = useEffectEvent(() => props.onReady({ hasTorch: true }));
    useEffect(() => {
      reportReady();
    }, []);
    return <View testID="camera-view" {...props} />;
  };
}

export function PdfView({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ goToPage: props.onPageChange }));
  return <View testID="pdf-view" {...props} />;
}

export function ImageView(props) {
  return <View testID="image-view" {...props} />;
}

export function BlurView(props) {
  return <View testID="blur-view" {...props} />;
}

export function DatePicker(props) {
  return <View testID="date-picker" {...props} />;
}
