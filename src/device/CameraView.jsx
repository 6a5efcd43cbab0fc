import { useImperativeHandle, useRef, useState } from 'react';
import { Camera, usePhotoOutput } from 'react-native-vision-camera';
import { importFile } from './fileDirectory';

/** @param {import('./types').CameraViewProps} props */
export function CameraView({
  ref,
  isActive,
  isTorchOn,
  onReady,
  onError,
  style,
}) {
  const cameraRef = useRef(null);
  const photoOutput = usePhotoOutput({ containerFormat: 'jpeg' });
  // Setting `torchMode` fails on a camera that is stopped or has no torch.
  const [isTorchAvailable, setIsTorchAvailable] = useState(false);
  const torchMode = isTorchOn ? 'on' : 'off';

  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      const { filePath } = await photoOutput.capturePhotoToFile(
        { flashMode: 'off' },
        {},
      );
      return importFile(filePath);
    },
  }));

  function handleStarted() {
    const hasTorch = cameraRef.current?.controller?.device.hasTorch ?? false;
    setIsTorchAvailable(hasTorch);
    onReady({ hasTorch });
  }

  return (
    <Camera
      ref={cameraRef}
      device="back"
      outputs={[photoOutput]}
      isActive={isActive}
      torchMode={isActive && isTorchAvailable ? torchMode : undefined}
      // The accelerometer gives no orientation while the phone is held flat over a page.
      orientationSource="interface"
      resizeMode="contain"
      enableNativeTapToFocusGesture
      onStarted={handleStarted}
      onStopped={() => setIsTorchAvailable(false)}
      onError={onError}
      style={style}
    />
  );
}
