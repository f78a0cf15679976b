import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';

import {
  EmptyState,
  ListSection,
  OrderList,
  Screen,
  ScreenHeader,
  TextField,
} from '../../../components';
import { useOrderList } from '../../../hooks/useOrders';

const SEARCH_DELAY_MS = 300;

export function OrderSearchScreen({ navigation }) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [search] = useDebounce(text.trim(), SEARCH_DELAY_MS);
  const query = useOrderList(search ? { search } : {});

  return (
    <Screen>
      <ScreenHeader title={t('orderSearch.title')} query={query} onBack={navigation.goBack} />
      <ListSection>
        <TextField
          label={t('orderSearch.label')}
          value={text}
          enterKeyHint="search"
          autoFocus
          autoCorrect={false}
          onChangeText={setText}
        />
      </ListSection>
      <OrderList
        key={search}
        query={query}
        emptyState={
          <EmptyState
            icon="magnify"
            title={t('orderSearch.emptyTitle')}
            message={t('orderSearch.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
