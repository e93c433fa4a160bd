import { createContext, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

/** Holds `registerDialog()`, which marks a dialog as open and returns the function that undoes it. */
export const DialogHostContext = createContext(null);

/** Hides the screens from screen readers while a dialog is open, since aria-modal is iOS-only. */
export function DialogHost({ children }) {
  const [openDialogCount, setOpenDialogCount] = useState(0);
  const registerDialog = useCallback(() => {
    setOpenDialogCount((count) => count + 1);
    return () => setOpenDialogCount((count) => count - 1);
  }, []);
  return (
    <DialogHostContext value={registerDialog}>
      <View aria-hidden={openDialogCount > 0} collapsable={false} style={styles.screens}>
        {children}
      </View>
    </DialogHostContext>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
});
