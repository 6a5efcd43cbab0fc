import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/common';
import { spacing } from '../../../theme';
import { AttachSheet } from './AttachSheet';
import { useAttachments } from './useAttachments';

const PICKER_BUTTONS = {
  pickPhotos: { label: 'Photo', icon: 'image-outline' },
  pickFiles: { label: 'File', icon: 'paperclip' },
};

/** Scan, Photo and File. None of them needs a connection. */
export function AddDocumentBar({ referralId }) {
  const navigation = useNavigation();
  const { selection, pendingPickerName, openPicker, clearSelection } =
    useAttachments();

  return (
    <View style={styles.row}>
      <Button
        label="Scan"
        icon="line-scan"
        isCompact
        onPress={() => navigation.navigate('Scanner', { referralId })}
        style={styles.button}
      />
      {Object.entries(PICKER_BUTTONS).map(([pickerName, buttonProps]) => (
        <Button
          key={pickerName}
          {...buttonProps}
          variant="inverse"
          isCompact
          isPending={pendingPickerName === pickerName}
          onPress={() => openPicker(pickerName)}
          style={styles.button}
        />
      ))}
      <AttachSheet
        referralId={referralId}
        selection={selection}
        onClose={clearSelection}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
