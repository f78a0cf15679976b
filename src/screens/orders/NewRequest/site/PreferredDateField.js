import { useField } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PickerField } from '../../../../components';
import { useProgramRules } from '../../../../contexts/AccountContext';
import { useAdapters } from '../../../../contexts/AdaptersContext';
import { formatDay, getIsoDateFromToday } from '../../../../utils/dates';
import { styles } from '../styles';

export function PreferredDateField() {
  const { t } = useTranslation();
  const { DatePicker } = useAdapters();
  const { maxPreferredDateDays } = useProgramRules().orders;
  const [{ value }, { error }, { setValue }] = useField('preferredDate');
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function selectDate(isoDate) {
    setIsPickerOpen(false);
    setValue(isoDate);
  }

  return (
    <>
      <PickerField
        label={t('fields.preferredDate')}
        icon="calendar"
        valueText={formatDay(value)}
        error={error}
        style={styles.dateField}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen ? (
        <DatePicker
          title={t('fields.preferredDate')}
          value={value}
          minimumDate={getIsoDateFromToday(0)}
          maximumDate={getIsoDateFromToday(maxPreferredDateDays)}
          onSelect={selectDate}
          onClose={() => setIsPickerOpen(false)}
        />
      ) : null}
    </>
  );
}
