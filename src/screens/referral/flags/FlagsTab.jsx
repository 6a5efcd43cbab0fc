import { useState } from 'react';

import { Button, EmptyState, SectionLabel } from '../../../components/common';
import { AddFlagSheet } from '../../../components/referral';
import { useOfflineProps } from '../../../hooks/useOfflineProps';
import { FlagCard } from './FlagCard';

function FlagSection({ title, flags }) {
  if (flags.length === 0) {
    return null;
  }
  const newestFirst = [...flags].sort(
    (left, right) => Date.parse(right.createdAt) - Date.parse(left.createdAt),
  );
  return (
    <>
      <SectionLabel>{`${title} · ${flags.length}`}</SectionLabel>
      {newestFirst.map(flag => (
        <FlagCard key={flag.id} flag={flag} />
      ))}
    </>
  );
}

export function FlagsTab({ record: { referral, flags } }) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const addButtonProps = {
    label: 'Add flag',
    icon: 'flag-plus-outline',
    onPress: () => setIsSheetVisible(true),
    ...useOfflineProps("Flags can't be added offline"),
  };

  return (
    <>
      {flags.length === 0 ? (
        <EmptyState
          icon="flag-outline"
          title="No flags"
          message="Flag missing documents, a payer issue or a clinical concern for the team."
          action={addButtonProps}
        />
      ) : (
        <Button variant="tinted" isCompact {...addButtonProps} />
      )}
      <FlagSection title="Open" flags={flags.filter(flag => flag.open)} />
      <FlagSection title="Resolved" flags={flags.filter(flag => !flag.open)} />
      <AddFlagSheet
        referral={referral}
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
