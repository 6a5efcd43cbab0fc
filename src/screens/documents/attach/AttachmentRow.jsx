import { StyleSheet, View } from 'react-native';

import { Field } from '../../../components/common';
import { MAX_DOCUMENT_NAME_LENGTH } from '../../../constants/documentLimits';
import { spacing } from '../../../theme';
import { PDF } from '../../../utils/detectMimeType';
import { formatFileSize } from '../../../utils/formatNumber';
import { FileThumbnail } from '../card/Thumbnail';

/** A picked file with its name field. Other props go to the field. */
export function AttachmentRow({ file, ...fieldProps }) {
  const formatLabel = file.mimeType === PDF ? 'PDF' : 'Photo';
  return (
    <View style={styles.row}>
      <FileThumbnail file={file} />
      <Field
        hint={`${formatLabel} · ${formatFileSize(file.sizeBytes)}`}
        maxLength={MAX_DOCUMENT_NAME_LENGTH}
        autoCorrect={false}
        returnKeyType="done"
        style={styles.field}
        {...fieldProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  field: { flex: 1 },
});
