import Download from 'lucide-react-native/icons/download';
import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';

import { formatFileDetails, isImage, type PatientFile } from '../../domain/patientFiles';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useFileExport } from '../../hooks/useFileExport';
import { useToastMutation } from '../../hooks/useToastMutation';
import { deleteFile, getFileSource, getPatientFilesQuery } from '../../services/api/files';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { Row } from '../common/Layout';
import { Sheet } from '../common/Sheet';

import { ImagePreview } from './ImagePreview';

export function FileSheet({ file, onClose }: { file: PatientFile; onClose: () => void }) {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const { exportFile, isExporting, progressText } = useFileExport();
  const { queryKey } = getPatientFilesQuery(file.patientId);
  const deletion = useToastMutation(deleteFile, queryKey, t('files.removed'));

  async function removeFile() {
    const isConfirmed = await requestConfirmation({
      title: t('files.removeTitle'),
      message: t('files.removeMessage', { name: file.name }),
      confirmLabel: t('files.remove'),
      isDestructive: true,
    });
    if (isConfirmed && (await deletion.runMutation(file.id))) {
      onClose();
    }
  }

  return (
    <Sheet
      title={file.name}
      subtitle={formatFileDetails(file)}
      onClose={onClose}
      footer={
        <Row>
          {file.isDeletable && (
            <Button
              label={t('files.remove')}
              variant="dangerTinted"
              isLoading={deletion.isPending}
              onPress={removeFile}
            />
          )}
          <Button
            label={progressText ?? t('files.download')}
            icon={Download}
            fill
            isLoading={isExporting}
            onPress={() => exportFile(getFileSource(file.id))}
          />
        </Row>
      }
    >
      {isImage(file) ? (
        <ImagePreview file={file} />
      ) : (
        <EmptyState icon={FileText} title={t('files.pdf')} message={t('files.openElsewhere')} />
      )}
    </Sheet>
  );
}
