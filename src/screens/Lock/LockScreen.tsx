import { useMutation } from '@tanstack/react-query';
import Lock from 'lucide-react-native/icons/lock';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { BrandLayout } from '../../components/common/BrandLayout';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { FieldError } from '../../components/common/Field';
import { LockHeading } from '../../components/lock/LockHeading';
import { UNLOCK_ICONS } from '../../components/lock/unlockIcons';
import { useBackButtonOverride } from '../../hooks/useBackButton';
import { useRuntime } from '../../hooks/useRuntime';
import { useSignOut } from '../../hooks/useSignOut';
import { useStoreSelector } from '../../hooks/useStore';
import { useUnlockMethod } from '../../hooks/useUnlockMethod';
import { ApiError, getErrorMessage } from '../../network/apiError';

export function LockScreen() {
  const { t } = useTranslation();
  const { session } = useRuntime();
  const name = useStoreSelector(state => state.session.user?.displayName);
  const isPromptDue = useStoreSelector(state => state.session.isPromptDue);
  const method = useUnlockMethod().data;
  const { confirmSignOut, isSigningOut } = useSignOut();
  const {
    mutate: unlockSession,
    isPending,
    error,
  } = useMutation({
    mutationFn: () => session.unlockSession(),
  });

  // Neither the back button nor the keyboard may reach the screens beneath the lock.
  useBackButtonOverride();
  useEffect(() => Keyboard.dismiss(), []);
  useEffect(() => {
    if (isPromptDue) {
      unlockSession();
    }
  }, [isPromptDue, unlockSession]);

  return (
    <BrandLayout>
      <Card>
        <LockHeading
          icon={Lock}
          title={t('signIn.lock.title')}
          message={name ? t('signIn.lock.signedInAs', { name }) : t('signIn.lock.message')}
        />
        {error && (
          <FieldError
            message={error instanceof ApiError ? getErrorMessage(error) : t('signIn.lock.failed')}
          />
        )}
        <Button
          label={t('signIn.lock.unlock')}
          icon={method ? UNLOCK_ICONS[method] : undefined}
          isLoading={isPending}
          isDisabled={isSigningOut}
          onPress={unlockSession}
        />
        <Button
          label={t('signIn.lock.switchAccount')}
          variant="link"
          isCompact
          isLoading={isSigningOut}
          isDisabled={isPending}
          onPress={confirmSignOut}
        />
      </Card>
    </BrandLayout>
  );
}
