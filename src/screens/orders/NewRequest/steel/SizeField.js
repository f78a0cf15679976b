import { useField } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup, Field, FormTextField } from '../../../../components';

const RIBBED_BAR_SIZES = [8, 10, 12, 16, 20, 25, 32].map((diameter) => `${diameter} mm`);
const PLAIN_BAR_SIZES = [8, 10, 12, 16, 20].map((width) => `${width} mm`);

const PRESETS_BY_LINE = {
  rebar: RIBBED_BAR_SIZES,
  premium_bar: RIBBED_BAR_SIZES,
  wires: [16, 18, 20, 22].map((gauge) => `${gauge} SWG`),
  round: PLAIN_BAR_SIZES,
  square: PLAIN_BAR_SIZES,
  angles: ['25×25×3', '40×40×5', '50×50×6', '75×75×6'],
  channels: [75, 100, 125, 150, 200].map((depth) => `ISMC ${depth}`),
  girders: [100, 150, 200, 250, 300].map((depth) => `ISMB ${depth}`),
};

const CUSTOM_SIZE = Symbol('custom size');

export function SizeField({ name, productLine }) {
  const { t } = useTranslation();
  const [{ value: spec }, { error }, { setValue }] = useField(name);
  const presets = PRESETS_BY_LINE[productLine];
  const [isCustom, setIsCustom] = useState(spec !== '' && !presets.includes(spec));

  function selectSize(size) {
    setIsCustom(size === CUSTOM_SIZE);
    if (size !== CUSTOM_SIZE) setValue(size);
    else if (!isCustom) setValue('');
  }

  return (
    <>
      <Field label={t('fields.size')} error={isCustom ? undefined : error}>
        <ChipGroup
          label={t('fields.size')}
          options={[
            ...presets.map((preset) => ({ value: preset, label: preset })),
            { value: CUSTOM_SIZE, label: t('common.other') },
          ]}
          value={isCustom ? CUSTOM_SIZE : spec}
          onChange={selectSize}
        />
      </Field>
      {isCustom ? (
        <FormTextField
          name={name}
          label={t('fields.customSize')}
          placeholder={t('newRequest.customSizeExample')}
          autoFocus={spec === ''}
        />
      ) : null}
    </>
  );
}
