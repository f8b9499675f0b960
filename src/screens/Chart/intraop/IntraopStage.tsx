import Syringe from 'lucide-react-native/icons/syringe';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/common/Button';
import { Row } from '../../../components/common/Layout';
import { ScreenFooter } from '../../../components/common/Screen';
import { useChartContext } from '../chartContext';
import { VitalsGrid } from '../grid/VitalsGrid';
import { NextStepButton } from '../NextStepButton';

export function IntraopStage() {
  const { t } = useTranslation();
  const { isReadOnly, openSheet } = useChartContext();
  return (
    <>
      <VitalsGrid />
      <ScreenFooter>
        {isReadOnly ? (
          <NextStepButton />
        ) : (
          <Row>
            <Button
              label={t('drugs.action')}
              icon={Syringe}
              fill
              onPress={() => openSheet({ name: 'drugPicker' })}
            />
            <NextStepButton variant="outline" hasShortLabel fill />
          </Row>
        )}
      </ScreenFooter>
    </>
  );
}
