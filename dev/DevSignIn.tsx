import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Button } from '../src/components/common/Button';
import { FieldError } from '../src/components/common/Field';
import { Row } from '../src/components/common/Layout';
import { Section } from '../src/components/common/Section';
import { useRequestCode, useVerifyCode } from '../src/hooks/useEmailSignIn';
import { useRuntime } from '../src/hooks/useRuntime';
import { getErrorMessage } from '../src/network/apiError';
import { sendRequest } from '../src/network/httpClient';

import accounts from './accounts.json';

/** One-tap sign-in for each test account, through the real email flow and the fake mailer. */
export function DevSignIn() {
  const { t } = useTranslation();
  const { session } = useRuntime();
  const request = useRequestCode();
  const verification = useVerifyCode();
  const roleLabels: Record<string, string> = t('common.roles', { returnObjects: true });

  const signIn = useMutation({
    async mutationFn(email: string) {
      await request.mutateAsync(email);
      const { code } = await sendRequest<{ code: string }>({
        url: '/dev/sign-in-code',
        params: { email },
      });
      await session.completeSignIn(await verification.mutateAsync({ email, code }));
    },
  });

  return (
    <Section title="Test accounts">
      <ScrollView horizontal keyboardShouldPersistTaps="handled">
        <Row>
          {accounts.map(({ email, displayName, role }) => (
            <Button
              key={email}
              label={`${displayName} · ${roleLabels[role]}`}
              variant="outline"
              isCompact
              isLoading={signIn.isPending && signIn.variables === email}
              onPress={() => signIn.mutate(email)}
            />
          ))}
        </Row>
      </ScrollView>
      {signIn.isError && <FieldError message={getErrorMessage(signIn.error)} />}
    </Section>
  );
}
