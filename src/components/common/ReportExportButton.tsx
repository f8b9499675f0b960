import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFileExport } from '../../hooks/useFileExport';
import type { DownloadSource } from '../../services/api/downloads';

import { IconButton } from './IconButton';
import { IconTile } from './IconTile';
import { ListRow, RowList } from './ListRow';
import { Sheet } from './Sheet';

const FORMATS = ['pdf', 'csv'] as const;
const FORMAT_ICONS = { pdf: FileText, csv: FileSpreadsheet };

type ReportFormat = (typeof FORMATS)[number];

interface ReportExportButtonProps {
  title: string;
  subtitle: string;
  getSource: (format: ReportFormat) => DownloadSource;
}

/** A header button that shares a report as PDF or CSV. */
export function ReportExportButton({ title, subtitle, getSource }: ReportExportButtonProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { exportFile, isExporting } = useFileExport();

  function exportReport(format: ReportFormat) {
    setIsOpen(false);
    exportFile(getSource(format));
  }

  return (
    <>
      <IconButton
        icon={Share}
        color="primary"
        label={title}
        isLoading={isExporting}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={title} subtitle={subtitle} onClose={() => setIsOpen(false)}>
          <RowList>
            {FORMATS.map(format => (
              <ListRow
                key={format}
                title={format.toUpperCase()}
                subtitle={t(`substances.exportFormats.${format}`)}
                leading={<IconTile icon={FORMAT_ICONS[format]} />}
                onPress={() => exportReport(format)}
              />
            ))}
          </RowList>
        </Sheet>
      )}
    </>
  );
}
