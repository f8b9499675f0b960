import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { layoutStyles, Row } from '../../components/common/Layout';
import { SectionHeading } from '../../components/considerations/BulletSections';
import type { Considerations } from '../../domain/considerations';
import { useToastMutation } from '../../hooks/useToastMutation';
import { CONSIDERATIONS_KEY, resetEdit } from '../../services/api/considerations';

interface RemovedBulletsCardProps {
  considerations: Considerations;
  canRestore: boolean;
}

export function RemovedBulletsCard({ considerations, canRestore }: RemovedBulletsCardProps) {
  const { t } = useTranslation();
  const { patientId, removedBullets } = considerations;
  const { runMutation, isPending, variables } = useToastMutation(
    (key: string) => resetEdit(patientId, key),
    CONSIDERATIONS_KEY,
    t('considerations.restored'),
  );

  if (removedBullets.length === 0) {
    return null;
  }
  return (
    <Card gap="xs">
      <SectionHeading title={t('considerations.removedTitle')} />
      {removedBullets.map(({ key, text }) => (
        <Row key={key}>
          <AppText variant="detail" color="muted" style={layoutStyles.fill}>
            {text}
          </AppText>
          {canRestore && (
            <Button
              label={t('considerations.restore')}
              accessibilityLabel={t('considerations.restoreNamed', { text })}
              variant="outline"
              isCompact
              isLoading={isPending && variables === key}
              onPress={() => runMutation(key)}
            />
          )}
        </Row>
      ))}
    </Card>
  );
}
