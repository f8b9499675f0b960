import { useMutation } from '@tanstack/react-query';
import Camera from 'lucide-react-native/icons/camera';
import X from 'lucide-react-native/icons/x';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { FieldError } from '../../components/common/Field';
import { IconButton } from '../../components/common/IconButton';
import { layoutStyles, Row, Stack } from '../../components/common/Layout';
import { Screen, ScreenFooter } from '../../components/common/Screen';
import { HeaderSurface } from '../../components/common/ScreenHeader';
import { usePlatform } from '../../hooks/useRuntime';
import type { ViewfinderHandle } from '../../services/platform/camera';
import { colors } from '../../styles/colors';
import { radii, spacing } from '../../styles/metrics';

import { PhotoImage } from './fields/PhotoImage';

const CARD_ASPECT_RATIO = 1.586;

interface CameraViewProps {
  title: string;
  /** Receives a JPEG in base64. */
  onAccept: (base64: string) => void;
  /** Called when the camera fails to start. */
  onPickFile: () => void;
  onClose: () => void;
}

export function CameraView({ title, onAccept, onPickFile, onClose }: CameraViewProps) {
  const { t } = useTranslation();
  const { Viewfinder } = usePlatform().camera;
  const viewfinderRef = useRef<ViewfinderHandle>(null);
  const capture = useMutation({ mutationFn: async () => viewfinderRef.current?.capturePhoto() });
  const photo = capture.data;

  const header = (
    <HeaderSurface>
      <Row gap="xs" style={[layoutStyles.centeredColumn, styles.header]}>
        <IconButton icon={X} label={t('kiosk.camera.close')} onPress={onClose} />
        <Stack fill>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          <AppText color="muted">{t(photo ? 'kiosk.camera.check' : 'kiosk.camera.aim')}</AppText>
        </Stack>
      </Row>
    </HeaderSurface>
  );
  const footer = (
    <ScreenFooter>
      {capture.isError && <FieldError message={t('kiosk.camera.failed')} />}
      {photo ? (
        <Row>
          <Button
            label={t('kiosk.camera.retake')}
            variant="outline"
            onPress={capture.reset}
            style={styles.retake}
          />
          <Button label={t('kiosk.camera.accept')} fill onPress={() => onAccept(photo)} />
        </Row>
      ) : (
        <Button
          label={t('kiosk.camera.capture')}
          icon={Camera}
          isLoading={capture.isPending}
          onPress={capture.mutate}
        />
      )}
    </ScreenFooter>
  );

  return (
    <View style={StyleSheet.absoluteFill}>
      <Screen header={header} footer={footer}>
        <Stack fill align="center" justify="center" style={styles.preview}>
          {photo ? (
            <PhotoImage base64={photo} resizeMode="contain" style={StyleSheet.absoluteFill} />
          ) : (
            <>
              <Viewfinder ref={viewfinderRef} onError={onPickFile} />
              <View style={styles.frame} />
            </>
          )}
        </Stack>
      </Screen>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: spacing.sm, paddingLeft: spacing.xs, paddingRight: spacing.lg },
  retake: { minWidth: '30%' },
  preview: { overflow: 'hidden', backgroundColor: colors.dark },
  frame: {
    width: '88%',
    maxWidth: 720,
    aspectRatio: CARD_ASPECT_RATIO,
    borderWidth: 3,
    borderColor: colors.inverse,
    borderRadius: radii.sheet,
    outlineWidth: 2,
    outlineStyle: 'solid',
    outlineColor: colors.primary,
    pointerEvents: 'none',
  },
});
