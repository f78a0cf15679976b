import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createContext, use, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const SetOpenCountContext = createContext(() => {});

/** Shows sheets above `children`, which screen readers cannot reach while one is open. */
export function SheetHost({ children }) {
  const [openCount, setOpenCount] = useState(0);
  return (
    <SetOpenCountContext value={setOpenCount}>
      <BottomSheetModalProvider>
        <View style={styles.fill} aria-hidden={openCount > 0} collapsable={false}>
          {children}
        </View>
      </BottomSheetModalProvider>
    </SetOpenCountContext>
  );
}

export function useRegisterSheet(isOpen) {
  const setOpenCount = use(SetOpenCountContext);
  useEffect(() => {
    if (!isOpen) return;
    setOpenCount((count) => count + 1);
    return () => setOpenCount((count) => count - 1);
  }, [isOpen, setOpenCount]);
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
