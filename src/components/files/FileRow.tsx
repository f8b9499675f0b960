import Download from 'lucide-react-native/icons/download';
import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatFileDetails, isImage, type PatientFile } from '../../domain/patientFiles';
import { useFileExport } from '../../hooks/useFileExport';
import { getFileSource } from '../../services/api/files';
import { spacing } from '../../styles/metrics';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { IconTile } from '../common/IconTile';
import { layoutStyles, Row, Stack } from '../common/Layout';
import { Touchable } from '../common/Touchable';

export function FileRow({ file, onPress }: { file: PatientFile; onPress: () => void }) {
  const { t } = useTranslation();
  const { exportFile, isExporting, progressText } = useFileExport();
  return (
    <Row style={styles.row}>
      <Touchable onPress={() => onPress()} style={layoutStyles.fill}>
        <Row gap="md" style={styles.summary}>
          <IconTile icon={isImage(file) ? ImageIcon : FileText} />
          <Stack fill>
            <AppText variant="detail" weight="semibold">
              {file.name}
            </AppText>
            <AppText variant="caption" color="muted">
              {progressText ?? formatFileDetails(file)}
            </AppText>
          </Stack>
        </Row>
      </Touchable>
      <IconButton
        icon={Download}
        label={t('files.downloadNamed', { name: file.name })}
        color="primary"
        isLoading={isExporting}
        onPress={() => exportFile(getFileSource(file.id))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginRight: -spacing.md },
  summary: { paddingVertical: spacing.sm },
});
