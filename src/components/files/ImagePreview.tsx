import ImageOff from 'lucide-react-native/icons/image-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, StyleSheet, useWindowDimensions } from 'react-native';

import type { PatientFile } from '../../domain/patientFiles';
import { useFilePreview } from '../../hooks/usePatientFiles';
import { colors } from '../../styles/colors';
import { radii } from '../../styles/metrics';
import { EmptyState } from '../common/EmptyState';
import { Stack } from '../common/Layout';
import { QueryPlaceholder } from '../common/QueryView';

const WINDOW_HEIGHT_FRACTION = 0.5;

export function ImagePreview({ file }: { file: PatientFile }) {
  const { t } = useTranslation();
  const previewQuery = useFilePreview(file.id);
  // Older Android versions cannot decode HEIC.
  const [isDecodable, setIsDecodable] = useState(true);
  const minHeight = useWindowDimensions().height * WINDOW_HEIGHT_FRACTION;

  if (!isDecodable) {
    return (
      <EmptyState icon={ImageOff} title={t('files.noPreview')} message={t('files.openElsewhere')} />
    );
  }
  return (
    <Stack justify="center" style={[styles.frame, { minHeight }]}>
      {previewQuery.data ? (
        <Image
          accessibilityLabel={file.name}
          accessible
          source={{ uri: previewQuery.data.uri }}
          resizeMode="contain"
          resizeMethod="resize"
          onError={() => setIsDecodable(false)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <QueryPlaceholder
          query={previewQuery}
          skeleton={<ActivityIndicator aria-label={t('common.loading')} color={colors.brand} />}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: radii.card, backgroundColor: colors.background },
});
