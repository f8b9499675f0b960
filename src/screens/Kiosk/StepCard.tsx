import type { LucideIcon } from 'lucide-react-native';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import IdCard from 'lucide-react-native/icons/id-card';
import Pill from 'lucide-react-native/icons/pill';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Signature from 'lucide-react-native/icons/signature';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import { type ComponentType, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Banner } from '../../components/common/Banner';
import { Card } from '../../components/common/Card';
import { IconTile } from '../../components/common/IconTile';
import { layoutStyles, Row, Stack } from '../../components/common/Layout';
import type { IntakeStep } from '../../domain/intake/types';

import { useKiosk } from './kioskContext';
import { AllergiesStep } from './steps/AllergiesStep';
import { ConsentsStep } from './steps/ConsentsStep';
import { DetailsStep } from './steps/DetailsStep';
import { HistoryStep } from './steps/HistoryStep';
import { MedicationsStep } from './steps/MedicationsStep';
import { PhotosStep } from './steps/PhotosStep';
import { ReviewStep } from './steps/ReviewStep';
import { SignerStep } from './steps/SignerStep';

const STEP_PARTS: Record<IntakeStep, { icon: LucideIcon; Fields: ComponentType }> = {
  signer: { icon: Users, Fields: SignerStep },
  details: { icon: User, Fields: DetailsStep },
  history: { icon: HeartPulse, Fields: HistoryStep },
  medications: { icon: Pill, Fields: MedicationsStep },
  allergies: { icon: ShieldAlert, Fields: AllergiesStep },
  photos: { icon: IdCard, Fields: PhotosStep },
  consents: { icon: Signature, Fields: ConsentsStep },
  review: { icon: ClipboardCheck, Fields: ReviewStep },
};

export function StepCard() {
  const { t } = useTranslation();
  const { step, isReturningPatient } = useKiosk().intake;
  const { icon, Fields } = STEP_PARTS[step];
  const title = t(`kiosk.${step}.title`);

  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  return (
    <Card gap="lg">
      <Stack gap="sm">
        <Row gap="md">
          <IconTile icon={icon} size={44} />
          <AppText role="heading" variant="title" style={layoutStyles.fill}>
            {title}
          </AppText>
        </Row>
        <AppText color="muted">{t(`kiosk.${step}.intro`)}</AppText>
      </Stack>
      {isReturningPatient && step === 'history' && (
        <Banner
          tone="info"
          title={t('kiosk.returning.title')}
          message={t('kiosk.returning.message')}
        />
      )}
      <Fields />
    </Card>
  );
}
