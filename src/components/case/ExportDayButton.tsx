import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';

import type { LocalDate } from '../../domain/dates';
import { useDayExport } from '../../hooks/useChartExport';
import { Button, type ButtonProps } from '../common/Button';

type ExportDayButtonProps = Pick<ButtonProps, 'variant' | 'isCompact' | 'fill'> & {
  date: LocalDate;
};

export function ExportDayButton({ date, ...buttonProps }: ExportDayButtonProps) {
  const { t } = useTranslation();
  const { startExport, isExporting, progressText } = useDayExport(date);
  return (
    <Button
      label={progressText ?? t('send.exportDayZip')}
      icon={Share}
      isLoading={isExporting}
      onPress={startExport}
      {...buttonProps}
    />
  );
}
