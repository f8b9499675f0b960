import { type ReactNode, useMemo } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

/** Lowers the highest position of the sheets in `children`, which is measured from the top inset. */
export function SheetInsetProvider({
  extraTop,
  children,
}: {
  extraTop: number;
  children: ReactNode;
}) {
  const insets = useSafeAreaInsets();
  const sheetInsets = useMemo(
    () => ({ ...insets, top: insets.top + extraTop }),
    [extraTop, insets],
  );
  return <SafeAreaInsetsContext value={sheetInsets}>{children}</SafeAreaInsetsContext>;
}
