import { SERVICE_LINES } from '../../constants/labels';
import { Pill } from '../common';

export function ServiceLineChip({ serviceLine, style }) {
  return <Pill {...SERVICE_LINES[serviceLine]} style={style} />;
}
