import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { AppText } from '../../components/common/AppText';
import { BrandLayout } from '../../components/common/BrandLayout';
import { Card } from '../../components/common/Card';

export function SignInScreen({ footer }: { footer: ReactNode }) {
  const { t } = useTranslation();
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);

  return (
    <BrandLayout>
      <Card>
        {isCodeSent ? (
          <CodeStep email={email} onBack={() => setIsCodeSent(false)} />
        ) : (
          <EmailStep
            initialEmail={email}
            onCodeSent={address => {
              setEmail(address);
              setIsCodeSent(true);
            }}
          />
        )}
      </Card>
      {footer}
      <AppText variant="caption" color="muted" align="center">
        {t('signIn.audience')}
      </AppText>
    </BrandLayout>
  );
}
