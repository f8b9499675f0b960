import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { PatientFile } from '../../domain/patientFiles';
import { useFileExport } from '../../hooks/useFileExport';
import { useFileUpload } from '../../hooks/useFileUpload';
import { usePatientFiles } from '../../hooks/usePatientFiles';
import { getPatientZipSource } from '../../services/api/files';
import { spacing } from '../../styles/metrics';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { CardPlaceholder } from '../common/CardPlaceholder';
import { Divider, Row, Stack } from '../common/Layout';
import { RowList } from '../common/ListRow';

import { FileRow } from './FileRow';
import { FileSheet } from './FileSheet';
import { TransferProgress } from './TransferProgress';

const COLLAPSED_ROW_COUNT = 8;

export function FilesCard({ patientId, isOutlined }: { patientId: string; isOutlined?: boolean }) {
  const { t } = useTranslation();
  const filesQuery = usePatientFiles(patientId);
  const upload = useFileUpload(patientId);
  const zipExport = useFileExport();
  const [openFile, setOpenFile] = useState<PatientFile | null>(null);
  const [rowLimit, setRowLimit] = useState(COLLAPSED_ROW_COUNT);
  const files = filesQuery.data;

  if (files === undefined) {
    return (
      <Card title={t('files.title')} isOutlined={isOutlined}>
        <CardPlaceholder query={filesQuery} />
      </Card>
    );
  }
  return (
    <Card
      title={t('files.title')}
      isOutlined={isOutlined}
      accessory={
        files.length > 0 && (
          <Button
            label={t('files.downloadAll')}
            variant="link"
            isCompact
            isLoading={zipExport.isExporting}
            onPress={() => zipExport.exportFile(getPatientZipSource(patientId))}
            style={styles.downloadAll}
          />
        )
      }
    >
      {zipExport.progressText !== undefined && (
        <TransferProgress
          name={t('files.archiveName')}
          progressText={zipExport.progressText}
          fraction={zipExport.fraction}
        />
      )}
      {files.length === 0 ? (
        <AppText variant="detail" color="muted">
          {t('files.empty')}
        </AppText>
      ) : (
        <Stack>
          <Divider />
          <RowList>
            {files.slice(0, rowLimit).map(file => (
              <FileRow key={file.id} file={file} onPress={() => setOpenFile(file)} />
            ))}
          </RowList>
        </Stack>
      )}
      {upload.fileName !== null && (
        <TransferProgress
          name={upload.fileName}
          progressText={t('files.uploading', { percent: Math.round(upload.fraction * 100) })}
          fraction={upload.fraction}
        />
      )}
      <Row>
        {files.length > rowLimit && (
          <Button
            label={t('files.showAll', { count: files.length })}
            variant="outline"
            isCompact
            fill
            onPress={() => setRowLimit(Infinity)}
          />
        )}
        <Button
          label={t('files.add')}
          icon={Plus}
          variant="tinted"
          isCompact
          fill
          isLoading={upload.fileName !== null}
          onPress={upload.addFile}
        />
      </Row>
      {openFile && <FileSheet file={openFile} onClose={() => setOpenFile(null)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  // The touch target extends into the card's padding, so the title row keeps its height.
  downloadAll: { margin: -spacing.md, marginLeft: 0 },
});
