import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { ScrollView } from 'react-native';

import { ChipGroup, Sheet } from '../../src/components';
import { formatDay, formatIsoDate, parseIsoDate } from '../../src/utils/dates';

/** Lists the selectable days in a sheet. */
export function DatePicker({ title, value, minimumDate, maximumDate, onSelect, onClose }) {
  const options = eachDayOfInterval({
    start: parseIsoDate(minimumDate),
    end: parseIsoDate(maximumDate),
  })
    .map(formatIsoDate)
    .map((isoDate) => ({ value: isoDate, label: formatDay(isoDate) }));

  return (
    <Sheet title={title} onClose={onClose}>
      <ScrollView style={{ maxHeight: 300 }}>
        <ChipGroup label={title} options={options} value={value} onChange={onSelect} />
      </ScrollView>
    </Sheet>
  );
}
