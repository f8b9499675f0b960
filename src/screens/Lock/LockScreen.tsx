import { useMutation } from '@tanstack/react-query';
import Lock from 'lucide-react-native/icons/lock';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Platform } from 'react-native';

import { BrandLayout } from '../../components/common/BrandLayout';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { FieldError } from '../../components/common/Field';
import { LockHeading } from '../../components/lock/LockHeading';
import { UNLOCK_ICONS } from '../../components/lock/unlockIcons';
import { useRuntime } from '../../hooks/useRuntime';
import { useSignOut } from '../../hooks/useSignOut';
import { useStoreSelector } from '../../hooks/useStore';
import { useUnlockMethod } from '../../hooks/useUnlockMethod';
import { ApiError, getErrorMessage } from '../../network/apiError';

/** Keeps the keyboard and Android's back button from reaching the screens beneath the lock. */
function useBlockedInput(): void {
  useEffect(() => {
    Keyboard.dismiss();
    if (Platform.OS === 'android') {
      const listener = BackHandler.addEventListener('hardwareBackPress', () => true);
      return () => listener.remove();
    }
  }, []);
}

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

  useBlockedInput();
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
