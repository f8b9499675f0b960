import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/common/AppText';
import { Banner } from '../../components/common/Banner';
import { BrandLayout } from '../../components/common/BrandLayout';
import { Card } from '../../components/common/Card';
import type { Schemas } from '../../domain/types';
import { useAvailableProviders } from '../../hooks/useIdentitySignIn';
import type { SignOutReason } from '../../services/session/SessionManager';

import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { IdentityOptions } from './IdentityOptions';
import { LockSetupStep } from './LockSetupStep';

interface SignInScreenProps {
  footer: ReactNode;
  signOutReason?: SignOutReason;
}

export function SignInScreen({ footer, signOutReason }: SignInScreenProps) {
  const { t } = useTranslation();
  const { data: providers = [], isPending } = useAvailableProviders();
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);
  const [signIn, setSignIn] = useState<Schemas['SignInResponse'] | null>(null);

  function restartSignIn() {
    setSignIn(null);
    setIsCodeSent(false);
  }

  if (isPending) {
    return null;
  }
  if (signIn !== null || isCodeSent) {
    return (
      <BrandLayout>
        <Card>
          {signIn ? (
            <LockSetupStep signIn={signIn} onCancel={restartSignIn} />
          ) : (
            <CodeStep email={email} onVerified={setSignIn} onBack={restartSignIn} />
          )}
        </Card>
      </BrandLayout>
    );
  }
  return (
    <BrandLayout>
      {signOutReason && signOutReason !== 'requested' && (
        <Banner
          title={t(`signIn.signedOut.${signOutReason}.title`)}
          message={t(`signIn.signedOut.${signOutReason}.message`)}
        />
      )}
      <Card>
        {providers.length > 0 && <IdentityOptions providers={providers} onVerified={setSignIn} />}
        <EmailStep
          initialEmail={email}
          isLabelHidden={providers.length > 0}
          onCodeSent={address => {
            setEmail(address);
            setIsCodeSent(true);
          }}
        />
      </Card>
      <AppText variant="caption" color="muted" align="center">
        {t('signIn.audience')}
      </AppText>
      {footer}
    </BrandLayout>
  );
}
