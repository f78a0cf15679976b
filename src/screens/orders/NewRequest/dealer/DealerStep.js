import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  Card,
  Divider,
  FormTextField,
  MapPreview,
  OrderLinesCard,
  SectionHeader,
  ValueRow,
} from '../../../../components';
import { useProducts } from '../../../../contexts/AccountContext';
import { formatDay } from '../../../../utils/dates';
import { parsePinCode } from '../../../../utils/identifiers';
import { CopiedPinWarning } from '../CopiedPinWarning';
import { resolveLine } from '../requestValues';
import { DealerField } from './DealerField';

export function DealerStep({ onEditSteel, onEditSite }) {
  const { t } = useTranslation();
  const products = useProducts();
  const { values } = useFormikContext();
  const pinCode = parsePinCode(values.pinCode);

  return (
    <>
      <CopiedPinWarning />
      <SectionHeader title={t('dealers.title')} />
      <DealerField sitePinCode={pinCode} />
      <SectionHeader
        title={t('orderDetail.items')}
        actionLabel={t('common.change')}
        onAction={onEditSteel}
      />
      <OrderLinesCard lines={values.lines.map((line) => resolveLine(line, products))} />
      <SectionHeader
        title={t('orderDetail.site')}
        actionLabel={t('common.change')}
        onAction={onEditSite}
      />
      <Card>
        <MapPreview sitePin={values.site.pin} />
        <AppText variant="label">{values.address}</AppText>
        <Divider />
        <ValueRow label={t('fields.pinCode')} value={pinCode} />
        <ValueRow label={t('fields.preferredDate')} value={formatDay(values.preferredDate)} />
        {values.projectName ? (
          <ValueRow label={t('projects.project')} value={values.projectName} />
        ) : null}
      </Card>
      <FormTextField name="note" label={t('fields.requestNote')} multiline />
    </>
  );
}
