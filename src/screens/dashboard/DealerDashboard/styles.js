import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  orderSummary: { flex: 1 },
});
