import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common/Button';
import { useSignOut } from '../../hooks/useSignOut';

export function SignOutButton() {
  const { t } = useTranslation();
  const { confirmSignOut, isSigningOut } = useSignOut();

  return (
    <Button
      label={t('signIn.signOut.action')}
      icon={LogOut}
      variant="outline"
      isLoading={isSigningOut}
      onPress={confirmSignOut}
    />
  );
}
