import sumBy from 'lodash/sumBy';
import { useTranslation } from 'react-i18next';

import { useProducts } from '../contexts/AccountContext';
import { formatQuantity } from '../utils/quantity';
import { joinParts } from '../utils/text';

/** Returns functions that describe an order in the current language. */
export function useOrderTexts() {
  const { t, i18n } = useTranslation();
  const products = useProducts();

  function getProductName(productLine) {
    return products.find(({ line }) => line === productLine).displayName[i18n.language];
  }

  function describeProduct({ productLine, spec }) {
    return spec ? `${getProductName(productLine)} ${spec}` : getProductName(productLine);
  }

  /** Returns "Rebar 12 mm · 2 t", or "Rebar 12 mm + 2 more". */
  function describeLines([firstLine, ...otherLines]) {
    const name = describeProduct(firstLine);
    return otherLines.length > 0
      ? t('orders.withOtherLines', { name, otherCount: otherLines.length })
      : joinParts(name, formatQuantity(firstLine.quantityKg));
  }

  /** Returns "Rebar · 2 t", or "3 items · 5 t". */
  function describeTotals({ productLine, lineCount, totalQuantityKg }) {
    const name = lineCount > 1 ? t('orders.itemCount', { lineCount }) : getProductName(productLine);
    return joinParts(name, formatQuantity(totalQuantityKg));
  }

  function describeLineTotals(lines) {
    return describeTotals({
      productLine: lines[0].productLine,
      lineCount: lines.length,
      totalQuantityKg: sumBy(lines, 'quantityKg'),
    });
  }

  function getCounterpartyName(order) {
    return order.counterparty.displayName ?? t('orders.deletedUser');
  }

  return {
    getProductName,
    describeProduct,
    describeLines,
    describeTotals,
    describeLineTotals,
    getCounterpartyName,
  };
}
