import { StyleSheet, View } from 'react-native';

import { Banner } from '../../../components/common';
import { getErrorMessage } from '../../../constants/errorMessages';
import { spacing } from '../../../theme';

export function RefusedFiles({ refused }) {
  if (refused.length === 0) {
    return null;
  }
  return (
    <View style={styles.list}>
      {refused.map(({ originalName, error }, index) => (
        <Banner
          key={index}
          severity="error"
          isInset
          title={originalName ?? 'Photo'}
          message={getErrorMessage(error)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: spacing.sm } });
