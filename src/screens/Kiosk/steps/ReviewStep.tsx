import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { Divider, layoutStyles, Row, Stack } from '../../../components/common/Layout';
import { listConsents } from '../../../domain/intake/drafts';
import { buildAnswers } from '../../../domain/intake/submission';
import { type IntakeStep, PHOTO_SLOTS } from '../../../domain/intake/types';
import { joinDetails } from '../../../domain/text';
import { parseWeight } from '../../../domain/weight';
import { spacing } from '../../../styles/metrics';
import { PhotoThumbnail } from '../fields/PhotoImage';
import { SignatureDrawing } from '../fields/SignaturePad';
import { useKiosk } from '../kioskContext';
import { useReactionOptions } from '../useReactionOptions';

const DATE_OPTIONS = { year: 'numeric', month: 'long', day: 'numeric', timeZone: 'UTC' } as const;

export function ReviewStep() {
  const { t } = useTranslation();
  const { intake, values } = useKiosk();
  const reactionOptions = useReactionOptions();
  const { signer, details, conditions, medications, allergies, notes } = buildAnswers(intake);
  const weight = parseWeight(values.weight, values.weightUnit);
  const photoIds = PHOTO_SLOTS.flatMap(slot => values.photoIds[slot] ?? []);
  const insurance = joinDetails(details.insuranceCarrier, details.insuranceMemberId);

  return (
    <>
      <ReviewSection step="details">
        <ReviewItem
          title={details.name}
          details={[
            new Date(details.dob).toLocaleDateString(intake.language, DATE_OPTIONS),
            details.sex !== 'unknown' && t(`kiosk.details.sexes.${details.sex}`),
            weight !== null && `${weight} ${values.weightUnit}`,
          ]}
        />
        <ReviewItem title={details.phone} details={[details.email]} />
      </ReviewSection>
      <ReviewSection step="history" isEmpty={conditions.length === 0 && !notes}>
        {conditions.map(({ key, followUps, note }) => (
          <ReviewItem
            key={key}
            title={t(`kiosk.history.conditions.${key}`)}
            details={[...followUps.map(followUp => t(`kiosk.history.followUps.${followUp}`)), note]}
          />
        ))}
        {!!notes && <AppText>{notes}</AppText>}
      </ReviewSection>
      <ReviewSection step="medications" isEmpty={medications.length === 0}>
        {medications.map(({ name, dose, lastTaken }, index) => {
          const when = t(`kiosk.medications.lastTakenChoices.${lastTaken}`).toLowerCase();
          return (
            <ReviewItem
              key={index}
              title={name}
              details={[dose, t('kiosk.review.lastTaken', { when })]}
            />
          );
        })}
      </ReviewSection>
      <ReviewSection step="allergies" isEmpty={allergies.length === 0}>
        {allergies.map(({ substance, reaction }, index) => (
          <ReviewItem
            key={index}
            title={substance}
            details={reactionOptions.map(({ value, label }) => reaction.includes(value) && label)}
          />
        ))}
      </ReviewSection>
      <ReviewSection step="photos" isEmpty={photoIds.length === 0 && !insurance}>
        {photoIds.length > 0 && (
          <Row wrap>
            {photoIds.map(photoId => (
              <PhotoThumbnail key={photoId} photoId={photoId} />
            ))}
          </Row>
        )}
        {!!insurance && <AppText weight="semibold">{insurance}</AppText>}
      </ReviewSection>
      <ReviewSection step="consents">
        {listConsents(intake).map(({ kind, title }) => (
          <AppText key={kind} color="muted">
            {title}
          </AppText>
        ))}
        <View style={styles.signature}>
          <SignatureDrawing strokes={values.signature} />
        </View>
        <ReviewItem
          title={signer.name}
          details={[t(`kiosk.signer.relationships.${signer.relationship}`)]}
        />
      </ReviewSection>
    </>
  );
}

interface ReviewSectionProps {
  step: IntakeStep;
  isEmpty?: boolean;
  children: ReactNode;
}

function ReviewSection({ step, isEmpty, children }: ReviewSectionProps) {
  const { t } = useTranslation();
  const { editStep } = useKiosk();
  const title = t(`kiosk.${step}.title`);

  return (
    <Stack gap="xs">
      <Divider />
      <Row>
        <AppText role="heading" variant="heading" style={layoutStyles.fill}>
          {title}
        </AppText>
        <Button
          label={t('kiosk.review.edit')}
          accessibilityLabel={`${t('kiosk.review.edit')}: ${title}`}
          variant="link"
          isCompact
          onPress={() => editStep(step)}
          style={styles.editButton}
        />
      </Row>
      {isEmpty && <AppText color="muted">{t('kiosk.review.none')}</AppText>}
      {children}
    </Stack>
  );
}

function ReviewItem({
  title,
  details,
}: {
  title: string;
  details: Parameters<typeof joinDetails>;
}) {
  const detailText = joinDetails(...details);
  return (
    <Stack>
      <AppText weight="semibold">{title}</AppText>
      {!!detailText && <AppText color="muted">{detailText}</AppText>}
    </Stack>
  );
}

const styles = StyleSheet.create({
  editButton: { marginRight: -spacing.md },
  signature: { width: 180 },
});
