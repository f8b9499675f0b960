import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { Row } from '../../components/common/Layout';
import { ScreenFooter } from '../../components/common/Screen';

import type { KioskForm } from './useKioskForm';

export function KioskFooter({ form }: { form: KioskForm }) {
  const { t } = useTranslation();
  const { step } = form.intake;

  return (
    <ScreenFooter>
      {form.hasSaveFailed && <Banner tone="danger" title={t('kiosk.saveFailed')} />}
      <Row>
        {step !== 'signer' && (
          <Button
            label={t('kiosk.back')}
            variant="outline"
            isDisabled={form.isSubmitting}
            onPress={form.showPreviousStep}
            style={styles.back}
          />
        )}
        <Button
          label={t(step === 'review' ? 'kiosk.submit' : 'kiosk.next')}
          fill
          isLoading={form.isSubmitting}
          onPress={form.submitStep}
        />
      </Row>
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  back: { minWidth: '30%' },
});
