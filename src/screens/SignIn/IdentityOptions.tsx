import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { FieldError } from '../../components/common/Field';
import { Divider, Row, Stack } from '../../components/common/Layout';
import type { Schemas } from '../../domain/types';
import { useRequestCredential, useVerifyCredential } from '../../hooks/useIdentitySignIn';
import { getErrorMessage, isRefusal } from '../../network/apiError';
import type { IdentityProviderName } from '../../services/platform/identity';

import { IdentityButton } from './IdentityButton';

interface IdentityOptionsProps {
  providers: IdentityProviderName[];
  onVerified: (signIn: Schemas['SignInResponse']) => void;
}

export function IdentityOptions({ providers, onVerified }: IdentityOptionsProps) {
  const { t } = useTranslation();
  const request = useRequestCredential();
  const verification = useVerifyCredential();
  const isPending = request.isPending || verification.isPending;

  function startSignIn(provider: IdentityProviderName) {
    verification.reset();
    request.mutate(provider, {
      onSuccess(credential) {
        if (credential !== null) {
          verification.mutate({ provider, credential }, { onSuccess: onVerified });
        }
      },
    });
  }

  return (
    <>
      {providers.map(provider => (
        <IdentityButton
          key={provider}
          provider={provider}
          isLoading={isPending && request.variables === provider}
          isDisabled={isPending}
          onPress={() => startSignIn(provider)}
        />
      ))}
      {request.isError && <FieldError message={t(`signIn.identity.${request.variables}.failed`)} />}
      {verification.isError && (
        <Row>
          <Stack fill>
            <FieldError message={getErrorMessage(verification.error)} />
          </Stack>
          {!isRefusal(verification.error) && (
            <Button
              label={t('common.retry')}
              variant="tinted"
              isCompact
              onPress={() => verification.mutate(verification.variables, { onSuccess: onVerified })}
            />
          )}
        </Row>
      )}
      <Row>
        <Stack fill>
          <Divider />
        </Stack>
        <AppText variant="caption" weight="semibold" color="muted">
          {t('signIn.orEmail')}
        </AppText>
        <Stack fill>
          <Divider />
        </Stack>
      </Row>
    </>
  );
}
