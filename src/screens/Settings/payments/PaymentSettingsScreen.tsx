import Joi from 'joi';
import CreditCard from 'lucide-react-native/icons/credit-card';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { EmptyState } from '../../../components/common/EmptyState';
import { FormScreen } from '../../../components/common/FormScreen';
import { FormTextField } from '../../../components/common/FormTextField';
import { IconTile } from '../../../components/common/IconTile';
import { ListRow } from '../../../components/common/ListRow';
import { Screen } from '../../../components/common/Screen';
import { ScreenHeader } from '../../../components/common/ScreenHeader';
import { ScreenLoader } from '../../../components/common/ScreenLoader';
import { createRequiredTextSchema, MAX_SHORT_TEXT_LENGTH } from '../../../domain/validation';
import { useActionRunner } from '../../../hooks/useActionRunner';
import { useConfirmation } from '../../../hooks/useConfirmation';
import {
  useGatewaySettings,
  useRemoveGatewayKey,
  useSetGatewayKey,
} from '../../../hooks/useGatewaySettings';
import { useScreenForm } from '../../../hooks/useScreenForm';

export function PaymentSettingsScreen() {
  const { t } = useTranslation();
  const title = t('settings.links.PaymentSettings');
  return (
    <ScreenLoader title={title} query={useGatewaySettings()}>
      {({ isAvailable, isConnected }) =>
        isAvailable ? (
          <GatewayForm isConnected={isConnected} />
        ) : (
          <Screen header={<ScreenHeader title={title} />}>
            <EmptyState
              icon={CreditCard}
              title={t('billing.gateway.unavailable.title')}
              message={t('billing.gateway.unavailable.message')}
            />
          </Screen>
        )
      }
    </ScreenLoader>
  );
}

function GatewayForm({ isConnected }: { isConnected: boolean }) {
  const { t } = useTranslation();
  const setGatewayKey = useSetGatewayKey();
  const state = isConnected ? 'connected' : 'disconnected';
  const form = useScreenForm({
    initialValues: { apiKey: '' },
    schema: Joi.object({ apiKey: createRequiredTextSchema(t('billing.gateway.keyRequired')) }),
    successMessage: t('billing.gateway.saved'),
    onSave: ({ apiKey }) => setGatewayKey.mutateAsync(apiKey),
  });

  return (
    <FormScreen
      title={t('settings.links.PaymentSettings')}
      submitLabel={t(`billing.gateway.${state}.submit`)}
      form={form}
    >
      <Card isList>
        <ListRow
          leading={<IconTile icon={CreditCard} tone={isConnected ? 'success' : 'neutral'} />}
          title={t(`billing.gateway.${state}.title`)}
          subtitle={t(`billing.gateway.${state}.message`)}
        />
      </Card>
      <Card>
        <FormTextField
          name="apiKey"
          label={t(`billing.gateway.${state}.keyLabel`)}
          hint={t('billing.gateway.keyHint')}
          secureTextEntry
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          maxLength={MAX_SHORT_TEXT_LENGTH}
        />
      </Card>
      {isConnected && <DisconnectButton />}
    </FormScreen>
  );
}

function DisconnectButton() {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const removeGatewayKey = useRemoveGatewayKey();
  const { runAction, isRunning } = useActionRunner();

  async function disconnectGateway() {
    const isConfirmed = await requestConfirmation({
      title: t('billing.gateway.removeTitle'),
      message: t('billing.gateway.removeMessage'),
      confirmLabel: t('billing.gateway.removeConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await runAction(removeGatewayKey.mutateAsync(), t('billing.gateway.removed'));
    }
  }

  return (
    <Button
      label={t('billing.gateway.remove')}
      variant="dangerTinted"
      isLoading={isRunning}
      onPress={disconnectGateway}
    />
  );
}
