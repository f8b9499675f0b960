import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '../../styles/colors';
import { sizes, spacing } from '../../styles/metrics';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { layoutStyles, Row, Stack } from './Layout';

/** The white area under the status bar, for a header with its own layout. */
export function HeaderSurface({ children }: { children: ReactNode }) {
  return <View style={[styles.surface, { paddingTop: useSafeAreaInsets().top }]}>{children}</View>;
}

export function BackButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return <IconButton icon={ChevronLeft} label={t('common.back')} onPress={navigation.goBack} />;
}

interface HeaderProps {
  title: string;
  subtitle?: string;
  action?: ReactNode;
}

/** The header of a pushed screen: back button, centered title and an optional icon button. */
export function ScreenHeader({ title, subtitle, action }: HeaderProps) {
  return (
    <HeaderSurface>
      <Row style={styles.pushedRow}>
        <BackButton />
        <Stack fill>
          <AppText role="heading" variant="heading" align="center" numberOfLines={1} isDense>
            {title}
          </AppText>
          {!!subtitle && (
            <AppText variant="caption" color="muted" align="center" numberOfLines={2}>
              {subtitle}
            </AppText>
          )}
        </Stack>
        <View style={styles.action}>{action}</View>
      </Row>
    </HeaderSurface>
  );
}

/** The header of a tab's screen: a title at the left, actions at the right, and controls below. */
export function TabHeader({
  title,
  action,
  children,
}: Omit<HeaderProps, 'subtitle'> & { children?: ReactNode }) {
  return (
    <HeaderSurface>
      <Stack gap="sm" style={[layoutStyles.centeredColumn, styles.tabContent]}>
        <Row style={styles.tabRow}>
          <AppText role="heading" variant="title" numberOfLines={1} isDense style={styles.tabTitle}>
            {title}
          </AppText>
          {action}
        </Row>
        {children}
      </Stack>
    </HeaderSurface>
  );
}

const styles = StyleSheet.create({
  surface: {
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  pushedRow: { minHeight: 56, padding: spacing.xs },
  action: { minWidth: sizes.touchTarget },
  tabContent: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  tabRow: { minHeight: sizes.touchTarget },
  tabTitle: { flexGrow: 1 },
});
