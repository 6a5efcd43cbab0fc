import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { Icon } from '../../../components/common';
import { useDevice } from '../../../contexts/RuntimeContext';
import { useLoad } from '../../../hooks/useLoad';
import {
  fetchThumbnail,
  selectThumbnail,
} from '../../../store/documents/thumbnailsSlice';
import { colors, radii, tones } from '../../../theme';
import { PDF } from '../../../utils/detectMimeType';

const getFormatIcon = mimeType =>
  mimeType === PDF ? 'file-document-outline' : 'image-outline';

/** A small page that shows `image` ({fileName} or {bytes}), or `icon` while there is none to show. */
function PageFrame({ icon, tone = 'primary', image }) {
  const { ImageView } = useDevice();
  const [isUnreadable, setIsUnreadable] = useState(false);
  const { foreground, background } = tones[tone];
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: background }]}>
      {image && !isUnreadable ? (
        <ImageView
          {...image}
          resizeMode="cover"
          onError={() => setIsUnreadable(true)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name={icon} size={26} color={foreground} />
      )}
    </View>
  );
}

function ServerThumbnail({ item: { id, referralId, mime } }) {
  const bytes = useSelector(state => selectThumbnail(state, referralId, id));
  useLoad(
    useCallback(
      options => fetchThumbnail(referralId, id, options),
      [referralId, id],
    ),
  );
  return <PageFrame icon={getFormatIcon(mime)} image={bytes && { bytes }} />;
}

export function FileThumbnail({ file: { fileName, mimeType } }) {
  return (
    <PageFrame
      icon={getFormatIcon(mimeType)}
      image={mimeType !== PDF && { fileName }}
    />
  );
}

export function DocumentThumbnail({ item }) {
  if (item.upload) {
    return <FileThumbnail file={item.upload.files[0]} />;
  }
  if (item.isPasswordProtected) {
    return <PageFrame icon="file-lock-outline" tone="neutral" />;
  }
  if (item.pages === 0) {
    return <PageFrame icon="file-alert-outline" tone="error" />;
  }
  return item.hasThumbnail ? (
    <ServerThumbnail item={item} />
  ) : (
    <PageFrame icon={getFormatIcon(item.mime)} />
  );
}

const styles = StyleSheet.create({
  frame: {
    width: 56,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.small,
    overflow: 'hidden',
  },
});
