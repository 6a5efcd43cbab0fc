import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { Field } from '../../../components/common';
import { MAX_DOCUMENT_NAME_LENGTH } from '../../../constants/documentLimits';
import { DOCUMENT_TYPES } from '../../../constants/labels';
import {
  scanDetailsChanged,
  selectScan,
} from '../../../store/scans/scansSlice';
import { spacing } from '../../../theme';
import { DocumentTypeChips } from '../DocumentTypeChips';

/** The type and name are part of the scan, so they survive whatever its pages survive. */
export function ScanDetailsFields({ referralId }) {
  const dispatch = useDispatch();
  const scan = useSelector(state => selectScan(state, referralId));
  const changeDetails = changes =>
    dispatch(scanDetailsChanged({ referralId, changes }));

  return (
    <View style={styles.fields}>
      <DocumentTypeChips
        value={scan?.type}
        onChange={type => changeDetails({ type })}
      />
      <Field
        label="Name (optional)"
        value={scan?.name ?? ''}
        placeholder={DOCUMENT_TYPES[scan?.type]?.label}
        maxLength={MAX_DOCUMENT_NAME_LENGTH}
        returnKeyType="done"
        onChangeText={name => changeDetails({ name })}
      />
    </View>
  );
}

const styles = StyleSheet.create({ fields: { gap: spacing.md } });
