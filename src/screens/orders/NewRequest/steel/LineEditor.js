import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';

import { FieldError, FormTextField, SegmentedControl } from '../../../../components';
import { useProducts } from '../../../../contexts/AccountContext';
import { DECIMAL_PLACES_BY_UNIT, estimateBarCount } from '../../../../utils/quantity';
import { joinParts } from '../../../../utils/text';
import { resolveLine } from '../requestValues';
import { ProductGrid } from './ProductGrid';
import { SizeField } from './SizeField';

/** Edits the line at `index`. `children` are its heading. */
export function LineEditor({ index, children }) {
  const { t } = useTranslation();
  const products = useProducts();
  const { values, errors, setFieldValue } = useFormikContext();
  const fieldPath = `lines.${index}`;
  const line = values.lines[index];
  const resolvedLine = resolveLine(line, products);
  const barCount = estimateBarCount(resolvedLine);

  function selectProduct(productId) {
    if (productId !== line.productId) setFieldValue(fieldPath, { ...line, productId, spec: '' });
  }

  return (
    <>
      {children}
      <ProductGrid selectedId={line.productId} onSelect={selectProduct} />
      <FieldError message={errors.lines?.[index]?.productId} />
      <SizeField
        key={line.productId}
        name={`${fieldPath}.spec`}
        productLine={resolvedLine.productLine}
      />
      <FormTextField
        name={`${fieldPath}.quantity`}
        label={t('fields.quantity')}
        inputMode="decimal"
        isFigure
        hint={joinParts(
          resolvedLine.quantityKg > 0 && t('units.kgAmount', { value: resolvedLine.quantityKg }),
          barCount > 0 && t('newRequest.barCount', { count: barCount }),
        )}
        accessory={
          <SegmentedControl
            label={t('fields.unit')}
            options={Object.keys(DECIMAL_PLACES_BY_UNIT).map((unit) => ({
              value: unit,
              label: t(`units.${unit}`),
            }))}
            value={line.unit}
            isInline
            onChange={(unit) => setFieldValue(`${fieldPath}.unit`, unit)}
          />
        }
      />
    </>
  );
}
