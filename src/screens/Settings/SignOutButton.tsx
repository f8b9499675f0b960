import { useMutation } from '@tanstack/react-query';
import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common/Button';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useUnsyncedCount } from '../../hooks/useOutbox';
import { useRuntime } from '../../hooks/useRuntime';

export function SignOutButton() {
  const { t } = useTranslation();
  const { session } = useRuntime();
  const requestConfirmation = useConfirmation();
  const count = useUnsyncedCount();
  const signOut = useMutation({ mutationFn: () => session.signOut() });

  async function confirmSignOut() {
    const isConfirmed = await requestConfirmation({
      icon: LogOut,
      title: t('signIn.signOut.title'),
      message: count > 0 ? t('signIn.signOut.unsynced', { count }) : t('signIn.signOut.message'),
      confirmLabel: t('signIn.signOut.action'),
      isDestructive: count > 0,
    });
    if (isConfirmed) {
      signOut.mutate();
    }
  }

  return (
    <Button
      label={t('signIn.signOut.action')}
      icon={LogOut}
      variant="outline"
      isLoading={signOut.isPending}
      onPress={confirmSignOut}
    />
  );
}
