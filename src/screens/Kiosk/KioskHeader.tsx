import Languages from 'lucide-react-native/icons/languages';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { IconButton } from '../../components/common/IconButton';
import { layoutStyles, Row, Stack } from '../../components/common/Layout';
import { HeaderSurface } from '../../components/common/ScreenHeader';
import { useIsKeyboardVisible } from '../../components/common/useIsKeyboardVisible';
import { INTAKE_STEPS, type IntakeLanguage, type LocalIntake } from '../../domain/intake/types';
import { spacing } from '../../styles/metrics';

import { Stepper } from './Stepper';

interface KioskHeaderProps {
  intake: LocalIntake;
  onLanguageChange: (language: IntakeLanguage) => void;
  onExit: () => void;
}

export function KioskHeader({ intake, onLanguageChange, onExit }: KioskHeaderProps) {
  const { t } = useTranslation();
  const isKeyboardVisible = useIsKeyboardVisible();
  const otherLanguage = intake.language === 'en' ? 'es' : 'en';
  const stepIndex = INTAKE_STEPS.indexOf(intake.step);

  return (
    <HeaderSurface>
      <Stack style={layoutStyles.centeredColumn}>
        <Row gap="xs" style={styles.titleRow}>
          <IconButton icon={X} label={t('kiosk.exit.action')} onPress={onExit} />
          <Stack fill>
            <AppText variant="strong" numberOfLines={2} isDense>
              {intake.patient.name}
            </AppText>
            <AppText variant="detail" color="muted">
              {t('kiosk.progress', { number: stepIndex + 1, total: INTAKE_STEPS.length })}
            </AppText>
          </Stack>
          <Button
            label={t('kiosk.languageName', { lng: otherLanguage })}
            icon={Languages}
            variant="tinted"
            isCompact
            onPress={() => onLanguageChange(otherLanguage)}
          />
        </Row>
        {/* A small phone needs this space for the field being typed in. */}
        {!isKeyboardVisible && <Stepper stepCount={INTAKE_STEPS.length} currentIndex={stepIndex} />}
      </Stack>
    </HeaderSurface>
  );
}

const styles = StyleSheet.create({
  titleRow: { paddingVertical: spacing.sm, paddingLeft: spacing.xs, paddingRight: spacing.lg },
});
