import { useMutation } from '@tanstack/react-query';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/common/AppText';
import { BrandLayout } from '../../components/common/BrandLayout';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { useRuntime } from '../../hooks/useRuntime';

export function LockScreen() {
  const { t } = useTranslation();
  const { session } = useRuntime();
  const { mutate: unlockSession, isPending } = useMutation({
    mutationFn: () => session.unlockSession(),
  });

  useEffect(() => unlockSession(), [unlockSession]);

  return (
    <BrandLayout>
      <Card>
        <AppText role="heading" variant="title" align="center">
          {t('signIn.lock.title')}
        </AppText>
        <Button
          label={t('signIn.lock.unlock')}
          icon={LockOpen}
          isLoading={isPending}
          onPress={unlockSession}
        />
        <Button
          label={t('signIn.lock.switchAccount')}
          variant="link"
          onPress={() => session.signOut()}
        />
      </Card>
    </BrandLayout>
  );
}
