import Share from 'lucide-react-native/icons/share';

import { IconTile } from '../../components/common/IconTile';
import { ListRow } from '../../components/common/ListRow';
import { useFileExport } from '../../hooks/useFileExport';
import type { DownloadSource } from '../../services/api/downloads';

export function ExportRow({
  title,
  subtitle,
  source,
}: {
  title: string;
  subtitle?: string;
  source: DownloadSource;
}) {
  const { exportFile, isExporting, progressText } = useFileExport();
  return (
    <ListRow
      leading={<IconTile icon={Share} />}
      title={title}
      subtitle={progressText ?? subtitle}
      onPress={isExporting ? undefined : () => exportFile(source)}
    />
  );
}
