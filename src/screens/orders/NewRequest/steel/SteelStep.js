import { useFormikContext } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  FieldError,
  Icon,
  OrderLinesRow,
  SectionHeader,
} from '../../../../components';
import { useProducts, useProgramRules } from '../../../../contexts/AccountContext';
import { createEmptyLine, resolveLine } from '../requestValues';
import { LineEditor } from './LineEditor';
import { OrderAgainList } from './OrderAgainList';

function CollapsedLine({ line, errors = {}, onPress }) {
  const { t } = useTranslation();
  const products = useProducts();
  return (
    <Card onPress={onPress}>
      <OrderLinesRow
        lines={[resolveLine(line, products)]}
        subtitle={t('newRequest.tapToEdit')}
        trailing={<Icon name="pencil-outline" />}
      />
      <FieldError message={Object.values(errors)[0]} />
    </Card>
  );
}

export function SteelStep({ onRepeatOrder }) {
  const { t } = useTranslation();
  const { maxLineCount } = useProgramRules().orders;
  const { values, errors, setFieldValue, validateForm } = useFormikContext();
  const { lines } = values;
  const [openIndex, setOpenIndex] = useState(lines.length - 1);

  async function addLine() {
    if ((await validateForm()).lines) return;
    const { productId, unit } = lines.at(-1);
    setFieldValue('lines', [...lines, createEmptyLine(productId, unit)], false);
    setOpenIndex(lines.length);
  }

  function removeOpenLine() {
    setFieldValue(
      'lines',
      lines.filter((_line, index) => index !== openIndex),
    );
    setOpenIndex(null);
  }

  return (
    <>
      {lines.map((line, index) =>
        index === openIndex ? (
          <LineEditor key={`${index}/${lines.length}`} index={index}>
            {lines.length > 1 ? (
              <SectionHeader
                title={t('newRequest.item', { position: index + 1 })}
                actionLabel={t('common.remove')}
                onAction={removeOpenLine}
              />
            ) : null}
          </LineEditor>
        ) : (
          <CollapsedLine
            key={index}
            line={line}
            errors={errors.lines?.[index]}
            onPress={() => setOpenIndex(index)}
          />
        ),
      )}
      {lines.length < maxLineCount ? (
        <Button variant="outline" icon="plus" label={t('newRequest.addItem')} onPress={addLine} />
      ) : null}
      {/* Repeating an order replaces the lines, so it is offered only until one is typed. */}
      {lines.length === 1 && lines[0].quantity === '' ? (
        <OrderAgainList onSelect={onRepeatOrder} />
      ) : null}
    </>
  );
}
