import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import KeyRound from 'lucide-react-native/icons/key-round';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common/Button';
import { SaveErrorBanner } from '../../components/common/SaveErrorBanner';
import { Sheet } from '../../components/common/Sheet';
import { KitStateCard } from '../../components/kit/KitStateCard';
import type { Kit } from '../../domain/types';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useKitMutation } from '../../hooks/useKits';
import { useToast } from '../../hooks/useToast';
import { revokeKitToken, rotateKitToken } from '../../services/api/kits';

import type { IssuedToken } from './KitTokenView';

interface KitActionsSheetProps {
  kit: Kit;
  subtitle: string;
  onTokenIssued: (token: IssuedToken) => void;
  onClose: () => void;
}

export function KitActionsSheet({ kit, subtitle, onTokenIssued, onClose }: KitActionsSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const requestConfirmation = useConfirmation();
  const { id, name, officeId } = kit;
  const rotateMutation = useKitMutation(
    () => rotateKitToken(id),
    token => {
      onClose();
      onTokenIssued({ ...token, name });
    },
  );
  const revokeMutation = useKitMutation(
    () => revokeKitToken(id),
    () => {
      onClose();
      showToast({ message: t('kits.settings.revoked', { kit: name }) });
    },
  );
  const error = rotateMutation.error ?? revokeMutation.error;

  function editKit() {
    onClose();
    navigation.navigate('KitEditor', { kit: { id, name, officeId } });
  }

  async function confirmRotation() {
    const isConfirmed = await requestConfirmation({
      icon: KeyRound,
      title: t('kits.settings.rotateTitle'),
      message: t('kits.settings.rotateMessage', { kit: name }),
      confirmLabel: t('kits.settings.rotateConfirm'),
    });
    if (isConfirmed) {
      rotateMutation.mutate();
    }
  }

  async function confirmRevocation() {
    const isConfirmed = await requestConfirmation({
      title: t('kits.settings.revokeTitle', { kit: name }),
      message: t('kits.settings.revokeMessage'),
      confirmLabel: t('kits.settings.revoke'),
      isDestructive: true,
    });
    if (isConfirmed) {
      revokeMutation.mutate();
    }
  }

  return (
    <Sheet title={name} subtitle={subtitle} onClose={onClose}>
      <KitStateCard kit={kit} />
      {error && <SaveErrorBanner error={error} />}
      <Button label={t('kits.settings.edit')} icon={Pencil} variant="tinted" onPress={editKit} />
      <Button
        label={t('kits.settings.rotate')}
        icon={KeyRound}
        variant="outline"
        isLoading={rotateMutation.isPending}
        onPress={confirmRotation}
      />
      {!kit.isRevoked && (
        <Button
          label={t('kits.settings.revoke')}
          icon={Ban}
          variant="dangerTinted"
          isLoading={revokeMutation.isPending}
          onPress={confirmRevocation}
        />
      )}
    </Sheet>
  );
}
