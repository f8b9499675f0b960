import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ConsiderationBullet, Considerations } from '../../domain/considerations';
import { colors } from '../../styles/colors';
import { radii, sizes, spacing } from '../../styles/metrics';
import { AppText } from '../common/AppText';
import { Row, Stack } from '../common/Layout';
import { LineMarker } from '../common/LineMarker';
import { Touchable } from '../common/Touchable';

import { AlertLine, MARKER_SIZE } from './AlertLine';

interface BulletSectionsProps {
  sections: Considerations['sections'];
  /** Makes each bullet that is not critical a button. */
  onEdit?: (bullet: ConsiderationBullet) => void;
}

export function BulletSections({ sections, onEdit }: BulletSectionsProps) {
  const { t } = useTranslation();
  return sections.map(({ key, bullets }) => (
    <Stack key={key}>
      <SectionHeading title={t(`considerations.sections.${key}`)} />
      {bullets.map(bullet =>
        onEdit && !bullet.isCritical ? (
          <Touchable key={bullet.key} onPress={() => onEdit(bullet)}>
            <Row style={styles.editableRow}>
              <Stack fill>
                <BulletLine bullet={bullet} />
              </Stack>
              <Pencil size={16} color={colors.muted} />
            </Row>
          </Touchable>
        ) : (
          <Stack key={bullet.key} style={onEdit ? styles.spacedRow : styles.row}>
            <BulletLine bullet={bullet} />
          </Stack>
        ),
      )}
    </Stack>
  ));
}

export function SectionHeading({ title }: { title: string }) {
  return (
    <AppText role="heading" variant="label" color="primary">
      {title}
    </AppText>
  );
}

function BulletLine({ bullet: { text, isCritical, origin } }: { bullet: ConsiderationBullet }) {
  const { t } = useTranslation();
  if (isCritical) {
    return <AlertLine text={text} />;
  }
  return (
    <Row align="flex-start">
      <LineMarker width={MARKER_SIZE}>
        <View style={styles.dot} />
      </LineMarker>
      <Stack fill>
        <AppText variant="detail">{text}</AppText>
        {origin !== 'draft' && (
          <AppText variant="caption" color="muted">
            {t(`considerations.bulletOrigins.${origin}`)}
          </AppText>
        )}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: 2 },
  spacedRow: { paddingVertical: spacing.sm },
  editableRow: { minHeight: sizes.touchTarget, paddingVertical: spacing.xs },
  dot: { width: 5, height: 5, borderRadius: radii.round, backgroundColor: colors.text },
});
