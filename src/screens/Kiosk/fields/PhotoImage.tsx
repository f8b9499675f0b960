import { useQuery } from '@tanstack/react-query';
import { Image, type ImageProps, StyleSheet, View } from 'react-native';

import { useRuntime } from '../../../hooks/useRuntime';
import { colors } from '../../../styles/colors';
import { radii } from '../../../styles/metrics';
import { useKiosk } from '../kioskContext';

export function PhotoImage({ base64, ...imageProps }: { base64: string } & ImageProps) {
  return <Image source={{ uri: `data:image/jpeg;base64,${base64}` }} {...imageProps} />;
}

export function PhotoThumbnail({ photoId }: { photoId: string }) {
  const { intakeQueue } = useRuntime();
  const intakeId = useKiosk().intake.id;
  const { data: base64 } = useQuery({
    queryKey: ['intakePhoto', intakeId, photoId],
    queryFn: () => intakeQueue.readPhoto(intakeId, photoId),
    staleTime: 'static',
    gcTime: 0,
  });

  return (
    <View style={styles.thumbnail}>
      {!!base64 && <PhotoImage base64={base64} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: 80,
    height: 52,
    overflow: 'hidden',
    borderRadius: radii.field,
    backgroundColor: colors.border,
  },
});
