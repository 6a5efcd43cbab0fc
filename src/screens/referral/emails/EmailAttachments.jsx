import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Divider, Icon, ListRow } from '../../../components/common';
import { colors } from '../../../theme';
import { formatFileSize } from '../../../utils/formatNumber';

/** Names every attachment. Those that became documents open in the viewer. */
export function EmailAttachments({ email, documents }) {
  const navigation = useNavigation();
  const { referralId, attachmentDocIds, skippedAttachmentNames } = email;
  const attachedDocuments = documents.filter(({ id }) =>
    attachmentDocIds.includes(id),
  );
  if (attachedDocuments.length + skippedAttachmentNames.length === 0) {
    return null;
  }
  return (
    <View role="group" aria-label="Attachments">
      <Divider />
      {attachedDocuments.map(({ id, name, sizeBytes }) => (
        <ListRow
          key={id}
          icon="paperclip"
          label={name}
          subtitle={formatFileSize(sizeBytes)}
          trailing={<Icon name="chevron-right" color={colors.fieldBorder} />}
          onPress={() =>
            navigation.navigate('DocumentViewer', {
              referralId,
              documentId: id,
            })
          }
        />
      ))}
      {skippedAttachmentNames.map((name, index) => (
        <ListRow
          key={index}
          icon="file-cancel-outline"
          tone="neutral"
          label={name}
          subtitle="Can't be opened in Porchlight"
        />
      ))}
    </View>
  );
}
