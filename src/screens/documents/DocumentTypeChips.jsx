import { View } from 'react-native';

import { ChipRow, FilterChip, Text } from '../../components/common';
import { DOCUMENT_TYPES } from '../../constants/labels';

export function DocumentTypeChips({ value, onChange }) {
  return (
    <View>
      <Text variant="label">Document type</Text>
      <ChipRow label="Document type" isWrapping>
        {Object.entries(DOCUMENT_TYPES).map(([type, { label, icon }]) => (
          <FilterChip
            key={type}
            label={label}
            icon={icon}
            isSelected={type === value}
            onPress={() => onChange(type)}
          />
        ))}
      </ChipRow>
    </View>
  );
}
