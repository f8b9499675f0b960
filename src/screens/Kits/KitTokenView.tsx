import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/common/AppText';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { Screen, ScreenContent, ScreenFooter } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import type { Schemas } from '../../domain/types';

export type IssuedToken = Schemas['KitTokenResponse'] & { name: string };

export function KitTokenView({
  issuedToken,
  onDone,
}: {
  issuedToken: IssuedToken;
  onDone: () => void;
}) {
  const { t } = useTranslation();
  return (
    <Screen
      header={<ScreenHeader title={t('kits.settings.tokenTitle')} subtitle={issuedToken.name} />}
      footer={
        <ScreenFooter>
          <Button label={t('common.done')} onPress={onDone} />
        </ScreenFooter>
      }
    >
      <ScreenContent>
        <Banner
          icon={KeyRound}
          title={t('kits.settings.tokenOnce')}
          message={t('kits.settings.tokenDetail')}
        />
        <Card title={t('kits.settings.kitId')} gap="xs">
          <AppText selectable>{issuedToken.id}</AppText>
        </Card>
        <Card title={t('kits.settings.token')} gap="xs">
          <AppText testID="kit-token" selectable>
            {issuedToken.token}
          </AppText>
        </Card>
      </ScreenContent>
    </Screen>
  );
}
