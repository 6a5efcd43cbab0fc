import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import {
  Card,
  IconButton,
  Pill,
  Pressable,
  Text,
} from '../../../components/common';
import { DOCUMENT_TYPES, UPLOAD_STATES } from '../../../constants/labels';
import { selectMemberName } from '../../../store/membersSlice';
import { colors, sizes, spacing } from '../../../theme';
import { formatDateTime } from '../../../utils/formatDate';
import { formatCount, formatFileSize } from '../../../utils/formatNumber';
import { DocumentThumbnail } from './Thumbnail';
import { UploadDetails } from './UploadDetails';
import { useConfirmRemoval } from './useConfirmRemoval';

function formatContents({ type, pages, sizeBytes }) {
  return [
    DOCUMENT_TYPES[type].label,
    pages ? formatCount(pages, 'page') : formatFileSize(sizeBytes),
  ].join(' · ');
}

function getContentWarning({ pages, isPasswordProtected }) {
  if (isPasswordProtected) {
    return { label: 'Password protected', icon: 'lock-outline' };
  }
  return pages === 0
    ? { label: 'Unreadable', icon: 'alert-outline', tone: 'error' }
    : null;
}

export function DocumentCard({ item, onChangeType }) {
  const navigation = useNavigation();
  const { id, clientId, referralId, name, uploadState, uploadedBy } = item;
  const uploaderName = useSelector(state =>
    uploadedBy ? selectMemberName(state, uploadedBy) : 'Received',
  );
  const confirmRemoval = useConfirmRemoval(item);
  const warning = getContentWarning(item);

  function openViewer() {
    const target = id ? { documentId: id } : { clientId };
    navigation.navigate('DocumentViewer', { referralId, ...target });
  }

  return (
    <Card role="group" aria-label={name} style={styles.card}>
      <View>
        <Pressable onPress={openViewer} style={styles.summary}>
          <DocumentThumbnail item={item} />
          <View style={styles.text}>
            <Text variant="rowTitle" numberOfLines={2} style={styles.name}>
              {name}
            </Text>
            <Text variant="caption" color={colors.textSecondary}>
              {formatContents(item)}
            </Text>
            <Text variant="caption" color={colors.textSecondary}>
              {`${uploaderName} · ${formatDateTime(item.createdAt)}`}
            </Text>
            <View style={styles.pills}>
              <Pill {...UPLOAD_STATES[uploadState]} />
              {warning && <Pill {...warning} />}
            </View>
          </View>
        </Pressable>
        {uploadState !== 'failed' && (
          <IconButton
            icon={id ? 'pencil-outline' : 'trash-can-outline'}
            label={id ? `Change type of ${name}` : `Remove ${name}`}
            size={20}
            color={colors.textSecondary}
            onPress={id ? onChangeType : confirmRemoval}
            style={styles.action}
          />
        )}
      </View>
      {item.upload && <UploadDetails item={item} onRemove={confirmRemoval} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  summary: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1, gap: 1 },
  name: { marginRight: sizes.touchTarget - spacing.md },
  pills: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    marginTop: spacing.xs,
  },
  action: { position: 'absolute', top: -spacing.md, right: -spacing.md },
});
