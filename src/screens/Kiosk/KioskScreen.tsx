import LogOut from 'lucide-react-native/icons/log-out';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, ScrollView, StyleSheet, View } from 'react-native';

import { ConfirmationProvider } from '../../components/common/ConfirmationProvider';
import { layoutStyles } from '../../components/common/Layout';
import { Screen } from '../../components/common/Screen';
import type { LocalIntake } from '../../domain/intake/types';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useRuntime } from '../../hooks/useRuntime';
import { spacing } from '../../styles/metrics';

import { CameraView } from './CameraView';
import { KioskContext } from './kioskContext';
import { KioskFooter } from './KioskFooter';
import { KioskHeader } from './KioskHeader';
import { KioskLanguageProvider } from './KioskLanguageProvider';
import { StepCard } from './StepCard';
import { type KioskForm, useKioskForm } from './useKioskForm';
import { usePhotoCapture } from './usePhotoCapture';

interface KioskScreenProps {
  initialDraft: LocalIntake;
  /** True beneath the lock and in the background. */
  isCovered: boolean;
}

/** The forms that a patient or parent fills in. It is outside the navigator, so it reaches no route. */
export function KioskScreen({ initialDraft, isCovered }: KioskScreenProps) {
  const form = useKioskForm(initialDraft);
  const { language } = form.intake;

  return (
    <View aria-hidden={isCovered} accessibilityLanguage={language} style={StyleSheet.absoluteFill}>
      <KioskLanguageProvider language={language}>
        <ConfirmationProvider isHidden={isCovered}>
          <KioskContent form={form} isCovered={isCovered} />
        </ConfirmationProvider>
      </KioskLanguageProvider>
    </View>
  );
}

/** Keeps Android's back button from reaching the staff screens beneath the kiosk. */
function useKioskBackButton(onPress: () => void): void {
  const handlePress = useEffectEvent(() => {
    onPress();
    return true;
  });
  useEffect(() => {
    if (Platform.OS === 'android') {
      return BackHandler.addEventListener('hardwareBackPress', () => handlePress()).remove;
    }
  }, []);
}

function KioskContent({ form, isCovered }: { form: KioskForm; isCovered: boolean }) {
  const { t } = useTranslation();
  const { kiosk } = useRuntime();
  const requestConfirmation = useConfirmation();
  const photos = usePhotoCapture(form);
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const { intake } = form;
  const { cameraSlot } = photos;

  async function confirmExit() {
    const isConfirmed = await requestConfirmation({
      icon: LogOut,
      title: t('kiosk.exit.title'),
      message: t('kiosk.exit.message'),
      confirmLabel: t('kiosk.exit.confirm'),
      cancelLabel: t('kiosk.exit.cancel'),
    });
    if (isConfirmed) {
      kiosk.close();
    }
  }

  function scrollToField(field: View) {
    if (contentRef.current) {
      field.measureLayout(contentRef.current, (_left, top) =>
        scrollRef.current?.scrollTo({ y: top - spacing.lg }),
      );
    }
  }

  useKioskBackButton(() => {
    if (cameraSlot) {
      photos.closeCamera();
    } else if (intake.step === 'signer') {
      void confirmExit();
    } else if (!form.isSubmitting) {
      form.showPreviousStep();
    }
  });

  return (
    <KioskContext value={{ ...form, ...photos, values: intake.values, scrollToField }}>
      <View aria-hidden={cameraSlot !== null} style={layoutStyles.fill}>
        <Screen
          header={
            <KioskHeader intake={intake} onLanguageChange={form.setLanguage} onExit={confirmExit} />
          }
          footer={<KioskFooter form={form} />}
        >
          <ScrollView key={intake.step} ref={scrollRef} keyboardShouldPersistTaps="handled">
            <View ref={contentRef} collapsable={false} style={layoutStyles.scrollContent}>
              <StepCard />
            </View>
          </ScrollView>
        </Screen>
      </View>
      {cameraSlot && !isCovered && (
        <CameraView
          title={t(`kiosk.photos.slots.${cameraSlot}`)}
          onAccept={base64 => photos.storePhoto(cameraSlot, base64)}
          onPickFile={() => photos.pickPhoto(cameraSlot)}
          onClose={photos.closeCamera}
        />
      )}
    </KioskContext>
  );
}
