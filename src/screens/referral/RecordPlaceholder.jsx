import { LoadErrorState } from '../../components/app/LoadErrorState';
import { SectionSkeleton } from '../../components/common';

/** Stands in for the parts of a record that are not in the store. */
export function RecordPlaceholder({ recordLoad }) {
  return recordLoad.isLoading ? (
    <SectionSkeleton label="Loading referral" />
  ) : (
    <LoadErrorState
      error={recordLoad.error}
      onRetry={recordLoad.reload}
      offlineMessage="These details aren't saved on this phone. They will load when you reconnect."
    />
  );
}
