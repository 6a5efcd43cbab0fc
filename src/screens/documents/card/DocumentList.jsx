import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../theme';
import { ChangeTypeSheet } from './ChangeTypeSheet';
import { DocumentCard } from './DocumentCard';

/** @param {{items: import('../../../store/documents/documentSelectors').DocumentItem[]}} props */
export function DocumentList({ items }) {
  const [editedItem, setEditedItem] = useState(null);
  return (
    <View style={styles.list}>
      {items.map(item => (
        <DocumentCard
          // The key stays the same when a queued document is uploaded.
          key={item.clientId ?? item.id}
          item={item}
          onChangeType={() => setEditedItem(item)}
        />
      ))}
      <ChangeTypeSheet item={editedItem} onClose={() => setEditedItem(null)} />
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: spacing.sm } });
