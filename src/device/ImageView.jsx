import { useEffect, useEffectEvent, useState } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { Images, NitroImage } from 'react-native-nitro-image';
import { loadUprightImage } from './uprightImage';

// Android crashes when it draws a bitmap of more than 100 MB.
const MAX_BITMAP_DIMENSION = 4096;
const ZOOM_ALLOWANCE = 2;

function getMaxDimension({ width, height }) {
  const pixelCount = PixelRatio.getPixelSizeForLayoutSize(
    Math.max(width, height),
  );
  return Math.min(MAX_BITMAP_DIMENSION, pixelCount * ZOOM_ALLOWANCE);
}

function decodeBytes(buffer) {
  // The other fields are required, but both platforms read them from `buffer`.
  return Images.loadFromEncodedImageDataAsync({
    buffer,
    width: 0,
    height: 0,
    imageFormat: 'jpg',
  });
}

/** @param {import('./types').ImageViewProps} props */
export function ImageView({
  fileName,
  bytes,
  resizeMode = 'cover',
  accessibilityLabel,
  onError,
  style,
}) {
  const [maxDimension, setMaxDimension] = useState(0);
  const [image, setImage] = useState(null);
  const reportError = useEffectEvent(error => onError?.(error));

  useEffect(() => {
    if (maxDimension === 0) {
      return undefined;
    }
    let isCurrent = true;
    const load = bytes
      ? decodeBytes(bytes)
      : loadUprightImage(fileName, maxDimension);
    load.then(
      loadedImage => isCurrent && setImage(loadedImage),
      error => isCurrent && reportError(error),
    );
    return () => {
      isCurrent = false;
    };
  }, [fileName, bytes, maxDimension]);

  return (
    <View
      accessible={Boolean(accessibilityLabel)}
      accessibilityRole="image"
      accessibilityLabel={accessibilityLabel}
      onLayout={event =>
        setMaxDimension(getMaxDimension(event.nativeEvent.layout))
      }
      style={[styles.frame, style]}
    >
      {image && (
        <NitroImage
          image={image}
          resizeMode={resizeMode}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
