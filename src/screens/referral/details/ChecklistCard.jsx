import { useState } from 'react';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';

import {
  Button,
  DividedList,
  Pill,
  ProgressBar,
  SectionCard,
} from '../../../components/common';
import { draftAppended } from '../../../store/chat/unsentSlice';
import { ChecklistItemSheet } from './ChecklistItemSheet';
import { ChecklistRow } from './ChecklistRow';
import { formatMissingItemsRequest } from './checklistText';

export function ChecklistCard({ record: { referral, checklist }, onOpenChat }) {
  const dispatch = useDispatch();
  const [selectedItem, setSelectedItem] = useState(null);
  const { items, completedCount, totalCount } = checklist;
  const missingItems = items.filter(item => item.state === 'missing');
  const isComplete = missingItems.length === 0;
  const tone = isComplete ? 'success' : 'primary';

  function requestMissingItems() {
    const text = formatMissingItemsRequest(missingItems);
    dispatch(draftAppended({ referralId: referral.id, text }));
    onOpenChat();
  }

  return (
    <SectionCard
      title="Admission checklist"
      icon="clipboard-check-outline"
      trailing={
        <Pill label={`${completedCount} of ${totalCount}`} tone={tone} />
      }
    >
      <ProgressBar
        label="Checklist progress"
        progress={isComplete ? 1 : completedCount / totalCount}
        tone={tone}
      />
      <View>
        <DividedList>
          {items.map(item => (
            <ChecklistRow
              key={item.key}
              item={item}
              onPress={() => setSelectedItem(item)}
            />
          ))}
        </DividedList>
      </View>
      {!isComplete && (
        <Button
          label="Request missing items"
          icon="message-text-outline"
          variant="tinted"
          isCompact
          onPress={requestMissingItems}
        />
      )}
      <ChecklistItemSheet
        referralId={referral.id}
        item={selectedItem}
        onClose={() => setSelectedItem(null)}
      />
    </SectionCard>
  );
}
