import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Sheet } from '../components/feedback/Sheet';
import { COLORS } from '../theme';
import { formatIsoDate, parseIsoDate } from '../utils/dates';

function buildPickerOptions({ value, minimumDate, maximumDate, onSelect }) {
  return {
    mode: 'date',
    value: parseIsoDate(value),
    minimumDate: parseIsoDate(minimumDate),
    maximumDate: parseIsoDate(maximumDate),
    onValueChange: (_event, date) => onSelect(formatIsoDate(date)),
  };
}

function AndroidDatePicker(props) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({ ...buildPickerOptions(props), onDismiss: props.onClose }),
  );
  useEffect(() => {
    openDialog();
  }, []);
  return null;
}

function IosDatePicker(props) {
  const { i18n } = useTranslation();
  return (
    <Sheet title={props.title} onClose={props.onClose}>
      <DateTimePicker
        {...buildPickerOptions(props)}
        display="inline"
        locale={`${i18n.language}-IN`}
        accentColor={COLORS.primary}
      />
    </Sheet>
  );
}

/**
 * Shows the system calendar while mounted. Its props are `title`, `value`, `minimumDate`,
 * `maximumDate`, `onSelect` and `onClose`. Dates are YYYY-MM-DD strings.
 */
export const DatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;
