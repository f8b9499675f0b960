import { useMutation } from '@tanstack/react-query';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common/Button';
import { FieldError } from '../../components/common/Field';
import { LockHeading } from '../../components/lock/LockHeading';
import { UNLOCK_ICONS } from '../../components/lock/unlockIcons';
import type { Schemas } from '../../domain/types';
import { useRuntime } from '../../hooks/useRuntime';
import { useUnlockMethod } from '../../hooks/useUnlockMethod';

interface LockSetupStepProps {
  signIn: Schemas['SignInResponse'];
  onCancel: () => void;
}

export function LockSetupStep({ signIn, onCancel }: LockSetupStepProps) {
  const { t } = useTranslation();
  const { session } = useRuntime();
  const { data: method, isPending, refetch } = useUnlockMethod();
  const setup = useMutation({ mutationFn: () => session.completeSignIn(signIn) });
  const recheck = useMutation({ mutationFn: () => refetch() });

  if (isPending) {
    return null;
  }
  return (
    <>
      {method ? (
        <>
          <LockHeading
            icon={UNLOCK_ICONS[method]}
            title={t('signIn.setUp.title')}
            message={t('signIn.setUp.message', { method: t(`signIn.methods.${method}`) })}
          />
          {setup.isError && <FieldError message={t('signIn.lock.failed')} />}
          <Button
            label={t('signIn.setUp.action', { method: t(`signIn.methods.${method}`) })}
            isLoading={setup.isPending}
            onPress={setup.mutate}
          />
        </>
      ) : (
        <>
          <LockHeading
            icon={ShieldAlert}
            tone="warning"
            title={t('signIn.noPasscode.title')}
            message={t('signIn.noPasscode.message')}
          />
          {recheck.isSuccess && <FieldError message={t('signIn.noPasscode.stillMissing')} />}
          <Button label={t('signIn.noPasscode.action')} onPress={recheck.mutate} />
        </>
      )}
      <Button
        label={t('common.cancel')}
        variant="link"
        isCompact
        isDisabled={setup.isPending}
        onPress={onCancel}
      />
    </>
  );
}
