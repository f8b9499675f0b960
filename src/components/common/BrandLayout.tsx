import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Keyboard,
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';

import { useIsTablet } from '../../hooks/useIsTablet';
import { colors } from '../../styles/colors';
import { spacing } from '../../styles/metrics';

import { AppText } from './AppText';
import { Stack } from './Layout';
import { Logo } from './Logo';

const WAVEFORM_PERIOD_WIDTH = 98;
const WAVEFORM_PERIOD_PATH =
  'h24c3 0 4-2 4.5-5l4.5-25c.7-4 3-6 7-6.6l33-6c3-.5 4 .8 4.4 3.6l4.6 34c.5 3.5 2 5 5 5h11';
const COMPACT_HEIGHT = 700;

/** The logo on mint above the content, for screens that come before the app opens. */
export function BrandLayout({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const isTablet = useIsTablet();
  const isCompact = height < COMPACT_HEIGHT;
  const scrollRef = useRef<ScrollView>(null);

  useEffect(() => {
    // The field and its button are at the bottom, where the keyboard opens.
    const listener = Keyboard.addListener('keyboardDidShow', () =>
      scrollRef.current?.scrollToEnd(),
    );
    return () => listener.remove();
  }, []);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.scrollContent, { paddingTop: top, paddingBottom: bottom }]}
      >
        <Stack justify="space-evenly" style={styles.brand}>
          <Stack align="center" style={styles.name}>
            <Logo size={isCompact ? 56 : 80} />
            <AppText role="heading" variant={isCompact ? 'number' : 'display'} style={styles.title}>
              {t('common.appName')}
            </AppText>
            <AppText variant="detail" color="muted" align="center">
              {t('common.tagline')}
            </AppText>
          </Stack>
          {!isCompact && (
            <Svg width={width} height={50}>
              <Path
                d={`M0 47${WAVEFORM_PERIOD_PATH.repeat(Math.ceil(width / WAVEFORM_PERIOD_WIDTH))}`}
                fill="none"
                stroke={colors.brandFaint}
                strokeWidth={2.5}
              />
            </Svg>
          )}
        </Stack>
        <Stack gap="lg" style={[styles.content, isTablet && styles.tabletContent]}>
          {children}
        </Stack>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.primaryTint },
  scrollContent: { flexGrow: 1 },
  brand: { flexGrow: 1 },
  name: { paddingTop: spacing.xl, paddingBottom: spacing.sm, paddingHorizontal: spacing.lg },
  title: { marginTop: spacing.sm },
  content: {
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
    padding: spacing.lg,
    paddingBottom: spacing.xl,
  },
  tabletContent: { flexGrow: 1 },
});
