import { useField } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Badge,
  Button,
  FieldError,
  HelplineButton,
  Notice,
  OptionCard,
  QueryPlaceholder,
  Row,
} from '../../../../components';
import { useCurrentUser } from '../../../../contexts/AccountContext';
import { useDealerList } from '../../../../hooks/useCatalog';
import { ROLE_ICONS } from '../../../../utils/roles';
import { joinParts } from '../../../../utils/text';

const DEALER_BATCH_SIZE = 5;

function DealerOption({ dealer, isSelected, onSelect }) {
  const { t } = useTranslation();
  return (
    <OptionCard
      icon={ROLE_ICONS.dealer}
      title={dealer.businessName}
      subtitle={joinParts(dealer.city, dealer.pinCode)}
      isSelected={isSelected}
      onPress={() => onSelect(dealer)}
    >
      {dealer.isVerified ? (
        <Row>
          <Badge icon="check-decagram" tone="success" label={t('dealers.verified')} />
        </Row>
      ) : null}
    </OptionCard>
  );
}

function DealerOptions({ query, selectedDealer, onSelect }) {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(DEALER_BATCH_SIZE);
  const dealers = query.data ?? [];
  const visibleDealers = dealers.slice(0, visibleCount);
  // The dealer of a repeated order can be further down the list, or not loaded.
  if (selectedDealer && !visibleDealers.some(({ id }) => id === selectedDealer.id)) {
    visibleDealers.unshift(selectedDealer);
  }

  function showMoreDealers() {
    setVisibleCount(visibleCount + DEALER_BATCH_SIZE);
    if (visibleCount >= dealers.length) query.fetchNextPage();
  }

  return (
    <>
      {visibleDealers.map((dealer) => (
        <DealerOption
          key={dealer.id}
          dealer={dealer}
          isSelected={dealer.id === selectedDealer?.id}
          onSelect={onSelect}
        />
      ))}
      {dealers.length > visibleCount || query.hasNextPage ? (
        <Button
          variant="text"
          isCompact
          label={t('dealers.showMore')}
          isLoading={query.isFetchingNextPage}
          onPress={showMoreDealers}
        />
      ) : null}
    </>
  );
}

export function DealerField({ sitePinCode }) {
  const { t } = useTranslation();
  const { pinCode: homePinCode } = useCurrentUser();
  const [{ value }, { error }, { setValue }] = useField('dealer');
  const siteQuery = useDealerList(sitePinCode);
  const homeQuery = useDealerList(homePinCode);
  const usesHomeList = !siteQuery.data && siteQuery.isPaused && homeQuery.data?.length > 0;
  const query = usesHomeList ? homeQuery : siteQuery;

  return (
    <>
      <FieldError message={error} />
      {usesHomeList ? (
        <Notice
          icon="cloud-off-outline"
          message={t('dealers.offlineList', { pinCode: homePinCode })}
        />
      ) : null}
      <DealerOptions query={query} selectedDealer={value} onSelect={setValue} />
      {query.data ? null : <QueryPlaceholder query={query} />}
      {query.data?.length === 0 ? (
        <Notice
          icon="store-off-outline"
          tone="warning"
          title={t('dealers.noneTitle', { pinCode: sitePinCode })}
          message={t('dealers.noneMessage')}
        >
          <HelplineButton />
        </Notice>
      ) : null}
    </>
  );
}
