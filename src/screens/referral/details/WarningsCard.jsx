import { Card, DividedList } from '../../../components/common';
import { cardStyles } from '../cardStyles';
import { WarningRow } from './WarningRow';

export function WarningsCard({ record }) {
  if (record.warnings.length === 0) {
    return null;
  }
  return (
    <Card style={cardStyles.stack}>
      <DividedList>
        {record.warnings.map(warning => (
          <WarningRow
            key={warning.matchedReferral?.id ?? warning.kind}
            warning={warning}
            record={record}
          />
        ))}
      </DividedList>
    </Card>
  );
}
