import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/common/IconButton';
import { IconTile } from '../../components/common/IconTile';
import { ListRow, RowList } from '../../components/common/ListRow';
import { Sheet } from '../../components/common/Sheet';
import type { ProductionFilter } from '../../domain/production';
import { useFileExport } from '../../hooks/useFileExport';
import { getProductionSource } from '../../services/api/production';

const FORMATS = [
  { format: 'pdf', icon: FileText },
  { format: 'csv', icon: FileSpreadsheet },
] as const;

export function ExportButton({
  filter,
  rangeText,
}: {
  filter: ProductionFilter;
  rangeText: string;
}) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { exportFile, isExporting } = useFileExport();
  const title = t('production.export.title');

  return (
    <>
      <IconButton
        icon={Share}
        label={title}
        color="primary"
        isLoading={isExporting}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={title} subtitle={rangeText} onClose={() => setIsOpen(false)}>
          <RowList>
            {FORMATS.map(({ format, icon }) => (
              <ListRow
                key={format}
                leading={<IconTile icon={icon} />}
                title={t(`production.export.${format}.title`)}
                subtitle={t(`production.export.${format}.description`)}
                onPress={() => {
                  setIsOpen(false);
                  exportFile(getProductionSource(filter, format));
                }}
              />
            ))}
          </RowList>
        </Sheet>
      )}
    </>
  );
}
