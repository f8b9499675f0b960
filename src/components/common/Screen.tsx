import { type ReactNode, type Ref, useState } from 'react';
import {
  KeyboardAvoidingView,
  RefreshControl,
  type RefreshControlProps,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '../../styles/colors';
import { spacing } from '../../styles/metrics';

import { layoutStyles, Stack } from './Layout';

interface ScreenProps {
  header?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({ header, footer, children }: ScreenProps) {
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {header}
      <Stack fill>{children}</Stack>
      {footer}
    </KeyboardAvoidingView>
  );
}

interface ScreenContentProps {
  onRefresh?: () => Promise<unknown>;
  scrollRef?: Ref<ScrollView>;
  contentRef?: Ref<View>;
  children: ReactNode;
}

/** A screen's scrolling body: a centered column of cards. */
export function ScreenContent({ onRefresh, scrollRef, contentRef, children }: ScreenContentProps) {
  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.scrollContainer}
      refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
    >
      <View ref={contentRef} collapsable={false} style={layoutStyles.scrollContent}>
        {children}
      </View>
    </ScrollView>
  );
}

/** The white bar that holds a screen's main action. */
export function ScreenFooter({ children }: { children: ReactNode }) {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.md);
  return (
    <View style={[styles.footer, { paddingBottom }]}>
      <Stack gap="sm" style={[layoutStyles.centeredColumn, styles.footerContent]}>
        {children}
      </Stack>
    </View>
  );
}

type PullToRefreshProps = Omit<RefreshControlProps, 'refreshing' | 'onRefresh'> & {
  onRefresh: () => Promise<unknown>;
};

/** A `refreshControl` that spins only for a refresh that the user started. */
export function PullToRefresh({ onRefresh, ...controlProps }: PullToRefreshProps) {
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function runRefresh() {
    setIsRefreshing(true);
    await onRefresh();
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      {...controlProps}
      refreshing={isRefreshing}
      onRefresh={runRefresh}
      tintColor={colors.brand}
      colors={[colors.brand]}
    />
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  scrollContainer: { flexGrow: 1 },
  footer: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
  footerContent: { paddingTop: spacing.md, paddingHorizontal: spacing.lg },
});
