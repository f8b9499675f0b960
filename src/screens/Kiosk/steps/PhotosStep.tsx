import Camera from 'lucide-react-native/icons/camera';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/common/Button';
import { FieldError } from '../../../components/common/Field';
import { IconButton } from '../../../components/common/IconButton';
import { Divider, Row } from '../../../components/common/Layout';
import { PHOTO_SLOTS, type PhotoSlot } from '../../../domain/intake/types';
import { PhotoThumbnail } from '../fields/PhotoImage';
import { Question } from '../fields/Question';
import { TextQuestion } from '../fields/TextQuestion';
import { useKiosk } from '../kioskContext';

export function PhotosStep() {
  const { t } = useTranslation();
  const { values, setValues } = useKiosk();

  return (
    <>
      {PHOTO_SLOTS.map(slot => (
        <PhotoQuestion key={slot} slot={slot} />
      ))}
      <Divider />
      <TextQuestion
        label={t('kiosk.photos.insuranceCarrier')}
        autoCapitalize="words"
        value={values.insuranceCarrier}
        onChangeText={insuranceCarrier => setValues({ insuranceCarrier })}
      />
      <TextQuestion
        label={t('kiosk.photos.insuranceMemberId')}
        autoCapitalize="characters"
        value={values.insuranceMemberId}
        onChangeText={insuranceMemberId => setValues({ insuranceMemberId })}
      />
    </>
  );
}

function PhotoQuestion({ slot }: { slot: PhotoSlot }) {
  const { t } = useTranslation();
  const { values, setValues, requestPhoto, failedPhotoSlot } = useKiosk();
  const photoId = values.photoIds[slot];
  const label = t(`kiosk.photos.slots.${slot}`);
  const actionLabel = t(photoId ? 'kiosk.camera.retake' : 'kiosk.photos.add');

  return (
    <Question label={label}>
      <Row>
        {!!photoId && <PhotoThumbnail photoId={photoId} />}
        <Button
          label={actionLabel}
          accessibilityLabel={`${actionLabel}: ${label}`}
          icon={Camera}
          variant={photoId ? 'outline' : 'tinted'}
          fill
          onPress={() => requestPhoto(slot)}
        />
        {!!photoId && (
          <IconButton
            icon={Trash}
            color="muted"
            label={t('kiosk.removeItem', { item: label })}
            onPress={() => setValues({ photoIds: { ...values.photoIds, [slot]: undefined } })}
          />
        )}
      </Row>
      {failedPhotoSlot === slot && <FieldError message={t('kiosk.photos.failed')} />}
    </Question>
  );
}
