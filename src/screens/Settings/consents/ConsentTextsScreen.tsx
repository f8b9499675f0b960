import { useNavigation } from '@react-navigation/native';
import CreditCard from 'lucide-react-native/icons/credit-card';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Signature from 'lucide-react-native/icons/signature';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/common/Banner';
import { IconTile } from '../../../components/common/IconTile';
import { ListRow } from '../../../components/common/ListRow';
import { QueryView } from '../../../components/common/QueryView';
import { RowGroup } from '../../../components/common/RowGroup';
import { Screen, ScreenContent } from '../../../components/common/Screen';
import { ScreenHeader } from '../../../components/common/ScreenHeader';
import { type ConsentText, INTAKE_LANGUAGES } from '../../../domain/intake/types';
import { useConsentTexts } from '../../../hooks/useIntake';

const ICONS = { anesthesia: Signature, financial: CreditCard, privacy: ShieldCheck };

export function ConsentTextsScreen() {
  const { t } = useTranslation();
  const query = useConsentTexts();

  return (
    <Screen header={<ScreenHeader title={t('settings.links.ConsentTexts')} />}>
      <QueryView query={query}>
        {texts => (
          <ScreenContent onRefresh={query.refetch}>
            {texts.some(text => text.isStarter) && (
              <Banner
                tone="info"
                title={t('intake.consents.reviewTitle')}
                message={t('intake.consents.reviewMessage')}
              />
            )}
            {INTAKE_LANGUAGES.map(language => (
              <RowGroup key={language} title={t(`intake.languages.${language}`)}>
                {texts
                  .filter(text => text.language === language)
                  .map(text => (
                    <ConsentRow key={text.kind} text={text} />
                  ))}
              </RowGroup>
            ))}
          </ScreenContent>
        )}
      </QueryView>
    </Screen>
  );
}

function ConsentRow({ text: { kind, language, title, isStarter } }: { text: ConsentText }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      title={title}
      subtitle={t(isStarter ? 'intake.consents.starter' : 'intake.consents.edited')}
      leading={<IconTile icon={ICONS[kind]} />}
      onPress={() => navigation.navigate('ConsentTextEditor', { kind, language })}
    />
  );
}
