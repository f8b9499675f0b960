import { useMutation } from '@tanstack/react-query';
import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';

import { listSubmissions } from '../domain/intake/status';

import { useConfirmation } from './useConfirmation';
import { useUnsyncedCount } from './useOutbox';
import { useRuntime } from './useRuntime';
import { useStoreSelector } from './useStore';
import { useStoredSubstanceDrafts } from './useSubstanceDrafts';

/** Describes the work that only this device has. Returns an empty string if there is none. */
function useUnsyncedWarning(): string {
  const { t } = useTranslation();
  const changeCount = useUnsyncedCount() + useStoredSubstanceDrafts().length;
  const intakeCount = useStoreSelector(state => listSubmissions(state.intake.localIntakes).length);
  const sentences = [
    changeCount > 0 && t('signIn.signOut.unsynced', { count: changeCount }),
    intakeCount > 0 && t('signIn.signOut.unsyncedIntakes', { count: intakeCount }),
  ];
  return sentences.filter(Boolean).join(' ');
}

export function useSignOut() {
  const { t } = useTranslation();
  const { session } = useRuntime();
  const requestConfirmation = useConfirmation();
  const warning = useUnsyncedWarning();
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
      message: warning || defaultMessage,
      confirmLabel: t('signIn.signOut.action'),
      isDestructive: warning !== '',
    });
    if (isConfirmed) {
      signOut.mutate();
    }
  }

  return { confirmSignOut, isSigningOut: signOut.isPending };
}
