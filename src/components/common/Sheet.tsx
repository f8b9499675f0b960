import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { createContext, type ReactNode, useContext, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackButton } from '../../hooks/useBackButton';
import { ToastContext } from '../../hooks/useToast';
import { colors } from '../../styles/colors';
import { radii, sizes, spacing } from '../../styles/metrics';

import { AppText } from './AppText';
import { layoutStyles, Stack } from './Layout';

// Keeps the patient's name and allergies in view above the tallest sheet.
const VISIBLE_HEADER_HEIGHT = 62;
const HANDLE_HEIGHT = 20;

export const IsInSheetContext = createContext(false);
/** Lowers the top of the tallest sheet, below a header that has more than its usual lines. */
export const ExtraHeaderHeightContext = createContext(0);

interface SheetProps {
  title: string;
  subtitle?: string;
  /** Replaces the title and subtitle, and stays in view while the content scrolls. Screen readers still announce `title`. */
  header?: ReactNode;
  /** Stays at the bottom while the content scrolls. */
  footer?: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

/** A bottom sheet that is open while it is mounted, and as tall as its content. */
export function Sheet({ title, subtitle, header, footer, onClose, children }: SheetProps) {
  const modalRef = useRef<BottomSheetModal>(null);
  const isMounted = useRef(false);
  const [footerHeight, setFooterHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const [isScrolled, setIsScrolled] = useState(false);
  const showToast = useContext(ToastContext);
  const insets = useSafeAreaInsets();
  const windowSize = useWindowDimensions();
  const extraHeaderHeight = useContext(ExtraHeaderHeightContext);
  const topInset = insets.top + VISIBLE_HEADER_HEIGHT + extraHeaderHeight;
  // The library pushes an open sheet's footer off screen when its `topInset` grows.
  const [initialTopInset] = useState(topInset);
  const maxHeight = windowSize.height - Math.max(topInset, initialTopInset);
  const isScrollable = contentHeight > maxHeight - HANDLE_HEIGHT;
  const marginHorizontal = Math.max(0, (windowSize.width - sizes.sheetMaxWidth) / 2);
  const bottomPadding = Math.max(insets.bottom, spacing.lg);

  useBackButton(onClose);
  // An Undo button left above the sheet's controls could remove an entry by accident.
  useEffect(() => showToast?.(null), [showToast]);
  useEffect(() => {
    const modal = modalRef.current;
    Keyboard.dismiss();
    modal?.present();
    isMounted.current = true;
    return () => {
      isMounted.current = false;
      // The library leaves a sheet on screen if it is unmounted before its opening animation starts.
      modal?.dismiss();
    };
  }, []);

  return (
    <BottomSheetModal
      ref={modalRef}
      // The library also reports the dismissal that follows unmounting, when another sheet may be open.
      onDismiss={() => isMounted.current && onClose()}
      stackBehavior="push"
      topInset={initialTopInset}
      maxDynamicContentSize={maxHeight}
      keyboardBlurBehavior="restore"
      // Dragging the content would conflict with time wheels, and discard input by accident.
      enableContentPanningGesture={false}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      style={{ marginHorizontal }}
    >
      <IsInSheetContext value>
        {/* A sheet renders in a portal, so a nested sheet would not get the screen's value. */}
        <ExtraHeaderHeightContext value={extraHeaderHeight}>
          <View
            role="dialog"
            aria-modal
            aria-label={title}
            onAccessibilityEscape={onClose}
            style={layoutStyles.fill}
          >
            <BottomSheetScrollView
              keyboardShouldPersistTaps="handled"
              stickyHeaderIndices={header ? [0] : undefined}
              onScroll={
                header ? event => setIsScrolled(event.nativeEvent.contentOffset.y > 0) : undefined
              }
              onContentSizeChange={(_, height) => setContentHeight(height)}
            >
              <View style={[styles.header, isScrolled && styles.dividedHeader]}>
                {header ?? <SheetTitle title={title} subtitle={subtitle} />}
              </View>
              <Stack
                gap="md"
                style={[styles.content, { paddingBottom: footer ? footerHeight : bottomPadding }]}
              >
                {children}
              </Stack>
            </BottomSheetScrollView>
            {!!footer && (
              <Stack
                gap="sm"
                onLayout={event => setFooterHeight(event.nativeEvent.layout.height + spacing.xs)}
                style={[
                  styles.footer,
                  isScrollable && styles.dividedFooter,
                  { paddingBottom: bottomPadding },
                ]}
              >
                {footer}
              </Stack>
            )}
          </View>
        </ExtraHeaderHeightContext>
      </IsInSheetContext>
    </BottomSheetModal>
  );
}

export function SheetTitle({ title, subtitle }: Pick<SheetProps, 'title' | 'subtitle'>) {
  return (
    <Stack style={styles.title}>
      <AppText role="heading" variant="title" isDense>
        {title}
      </AppText>
      {!!subtitle && (
        <AppText variant="detail" color="muted">
          {subtitle}
        </AppText>
      )}
    </Stack>
  );
}

function SheetBackdrop(backdropProps: BottomSheetBackdropProps) {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      accessibilityLabel={t('common.close')}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.6}
      style={[backdropProps.style, styles.backdrop]}
    />
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, styles.background]} />;
}

function SheetHandle() {
  return <View style={styles.handle} />;
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.text },
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: HANDLE_HEIGHT - 2 * spacing.sm,
    marginVertical: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: colors.borderStrong,
  },
  header: {
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.surface,
  },
  dividedHeader: { boxShadow: `0 1px 0 ${colors.border}` },
  content: { paddingTop: spacing.xs, paddingHorizontal: spacing.lg },
  title: { flexGrow: 1, flexShrink: 1 },
  footer: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.surface,
  },
  dividedFooter: { boxShadow: `0 -1px 0 ${colors.border}` },
});
