import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Button, SectionCard } from '../../components/common';
import { BarRow } from './BarRow';
import { formatConversion, formatRate } from './formatConversion';

const COLLAPSED_SOURCE_COUNT = 5;

/** A source opens its referrals that arrived between the dates `from` and `to`. */
export function SourcesCard({ sources, from, to }) {
  const navigation = useNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleSources = isExpanded
    ? sources
    : sources.slice(0, COLLAPSED_SOURCE_COUNT);

  return (
    <SectionCard title="Conversion by source" icon="hospital-building">
      {visibleSources.map(({ sourceFacility, ...conversion }) => (
        <BarRow
          key={sourceFacility}
          label={sourceFacility}
          caption={formatConversion(conversion)}
          value={formatRate(conversion.conversionRate)}
          ratio={conversion.conversionRate ?? 0}
          tone="success"
          onPress={() =>
            navigation.navigate('Search', {
              filters: { sourceFacility, from, to },
            })
          }
        />
      ))}
      {visibleSources.length < sources.length && (
        <Button
          label={`Show all ${sources.length} sources`}
          variant="tinted"
          isCompact
          onPress={() => setIsExpanded(true)}
        />
      )}
    </SectionCard>
  );
}
