import Weight from 'lucide-react-native/icons/weight';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/common/Banner';
import { Button } from '../../../components/common/Button';
import { useChartContext } from '../chartContext';
import { WeightSheet } from '../general/WeightSheet';

/** Asks for the day's weight while the chart has none. */
export function WeightPrompt() {
  const { t } = useTranslation();
  const { chart, isReadOnly } = useChartContext();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  if (chart.weightKg !== null || isReadOnly) {
    return null;
  }
  return (
    <>
      <Banner
        icon={Weight}
        title={t('drugs.weightPrompt')}
        action={
          <Button
            label={t('drugs.setWeight')}
            variant="warning"
            isCompact
            onPress={() => setIsSheetOpen(true)}
          />
        }
      />
      {isSheetOpen && <WeightSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
