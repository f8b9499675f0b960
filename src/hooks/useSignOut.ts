import { useMutation } from '@tanstack/react-query';
import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';

import { useConfirmation } from './useConfirmation';
import { useUnsyncedCount } from './useOutbox';
import { useRuntime } from './useRuntime';
import { useStoreSelector } from './useStore';

export function useSignOut() {
  const { t } = useTranslation();
  const { session } = useRuntime();
  const requestConfirmation = useConfirmation();
  const count = useUnsyncedCount();
  // The outbox is not loaded before the first unlock.
  const isCountKnown = useStoreSelector(state => state.session.user !== null);
  const signOut = useMutation({ mutationFn: () => session.signOut() });

  async function confirmSignOut() {
    const defaultMessage = t(
      isCountKnown ? 'signIn.signOut.message' : 'signIn.signOut.maybeUnsynced',
    );
    const isConfirmed = await requestConfirmation({
      icon: LogOut,
      title: t('signIn.signOut.title'),
      message: count > 0 ? t('signIn.signOut.unsynced', { count }) : defaultMessage,
      confirmLabel: t('signIn.signOut.action'),
      isDestructive: count > 0,
    });
    if (isConfirmed) {
      signOut.mutate();
    }
  }

  return { confirmSignOut, isSigningOut: signOut.isPending };
}
