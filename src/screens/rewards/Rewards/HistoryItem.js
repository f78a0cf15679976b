import { View } from 'react-native';

import { AppText, Divider, TransactionRow } from '../../../components';
import { formatMonth } from '../../../utils/dates';
import { styles } from './styles';

/** One row of a month's card. `newer` and `older` are its neighbours in the list, if any. */
export function HistoryItem({ transaction, newer, older }) {
  const month = formatMonth(transaction.createdAt);
  const isFirstOfMonth = !newer || formatMonth(newer.createdAt) !== month;
  const isLastOfMonth = !older || formatMonth(older.createdAt) !== month;

  return (
    <>
      {isFirstOfMonth ? (
        <AppText variant="heading" role="heading" style={styles.month}>
          {month}
        </AppText>
      ) : null}
      <View
        style={[
          styles.historyRow,
          isFirstOfMonth && styles.firstRow,
          isLastOfMonth && styles.lastRow,
        ]}
      >
        <TransactionRow transaction={transaction} />
        {isLastOfMonth ? null : <Divider />}
      </View>
    </>
  );
}
