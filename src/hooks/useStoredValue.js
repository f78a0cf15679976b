import AsyncStorage from '@react-native-async-storage/async-storage';
import { useCallback, useEffect, useState } from 'react';

/**
 * State that is kept in AsyncStorage under `key`.
 * The value is undefined while it loads, and null when nothing is stored.
 */
export function useStoredValue(key) {
  const [value, setValue] = useState(undefined);

  useEffect(() => {
    AsyncStorage.getItem(key).then((json) => setValue(JSON.parse(json)));
  }, [key]);

  const storeValue = useCallback(
    (nextValue) => {
      setValue(nextValue);
      return AsyncStorage.setItem(key, JSON.stringify(nextValue));
    },
    [key],
  );

  return [value, storeValue];
}
