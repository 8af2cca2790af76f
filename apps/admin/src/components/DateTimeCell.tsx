import { formatTime, type Instant } from '@pasyal/core/rules/manilaTime';
import type { ReactElement } from 'react';
import { formatDate } from '../formatDates';
import { RecordName } from './RecordName';

export function DateTimeCell({ instant }: { instant: Instant }): ReactElement {
  return <RecordName name={formatDate(instant)} detail={formatTime(instant)} />;
}
