import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ConfirmationProvider } from '../../components/common/ConfirmationProvider';
import { layoutStyles } from '../../components/common/Layout';
import { Screen, ScreenContent } from '../../components/common/Screen';
import { useContentScrolling } from '../../components/common/useContentScrolling';
import type { LocalIntake } from '../../domain/intake/types';
import { useBackButtonOverride } from '../../hooks/useBackButton';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useRuntime } from '../../hooks/useRuntime';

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

function KioskContent({ form, isCovered }: { form: KioskForm; isCovered: boolean }) {
  const { t } = useTranslation();
  const { kiosk } = useRuntime();
  const requestConfirmation = useConfirmation();
  const photos = usePhotoCapture(form);
  const { scrollRef, contentRef, scrollToTopmostView } = useContentScrolling();
  const { intake } = form;
  const { cameraSlot } = photos;
  const scrollToField = (field: View) => scrollToTopmostView([field]);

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

  useBackButtonOverride(() => {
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
          <ScreenContent key={intake.step} scrollRef={scrollRef} contentRef={contentRef}>
            <StepCard />
          </ScreenContent>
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
