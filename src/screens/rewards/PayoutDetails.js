import { useTranslation } from 'react-i18next';

import { ValueRow } from '../../components';
import { formatPhone, maskAccountNumber } from '../../utils/identifiers';
import { DETAIL_FIELDS_BY_KIND } from '../../utils/redemptions';

const FORMATTERS = { phone: formatPhone, accountNumber: maskAccountNumber };

/** The rows that say where a redemption is paid to. */
export function PayoutDetails({ redemption: { kind, details } }) {
  const { t } = useTranslation();
  return DETAIL_FIELDS_BY_KIND[kind].map((field) => (
    <ValueRow
      key={field}
      label={t(`fields.${field}`)}
      value={FORMATTERS[field]?.(details[field]) ?? details[field]}
    />
  ));
}
