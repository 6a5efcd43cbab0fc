import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { readBlob } from './files';
import { FILL_STYLE } from './styles';

/** @param {import('../../../src/device/types').ImageViewProps} props */
export function ImageView({
  fileName,
  bytes,
  resizeMode = 'cover',
  accessibilityLabel = '',
  onError,
  style,
}) {
  const [objectUrl, setObjectUrl] = useState(null);
  const reportError = useEffectEvent(error => onError?.(error));

  useEffect(() => {
    let isCurrent = true;
    const blobPromise = bytes
      ? Promise.resolve(new Blob([bytes]))
      : readBlob(fileName);
    blobPromise.then(
      blob => isCurrent && setObjectUrl(URL.createObjectURL(blob)),
      error => isCurrent && reportError(error),
    );
    return () => {
      isCurrent = false;
    };
  }, [fileName, bytes]);

  useEffect(() => () => URL.revokeObjectURL(objectUrl), [objectUrl]);

  return (
    <View testID="image-view" style={[styles.frame, style]}>
      {objectUrl && (
        <img
          src={objectUrl}
          alt={accessibilityLabel}
          draggable={false}
          style={{ ...FILL_STYLE, objectFit: resizeMode }}
          onError={() => onError?.(new Error('The image cannot be decoded'))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
