import { useTranslation } from 'react-i18next';

import { SignOutButton } from './SignOutButton';
import { Card } from '../../components/common/Card';
import { InitialsAvatar } from '../../components/common/InitialsAvatar';
import { ListRow } from '../../components/common/ListRow';
import { Screen, ScreenContent } from '../../components/common/Screen';
import { TabHeader } from '../../components/common/ScreenHeader';
import { TabBar } from '../../components/navigation/TabBar';
import { joinDetails } from '../../domain/text';
import { useCurrentUser } from '../../hooks/useCurrentUser';

export function SettingsScreen() {
  const { t } = useTranslation();
  const user = useCurrentUser();

  return (
    <Screen header={<TabHeader title={t('common.tabs.Settings')} />} footer={<TabBar />}>
      <ScreenContent>
        <Card isList>
          <ListRow
            leading={<InitialsAvatar name={user.displayName} />}
            title={user.displayName}
            subtitle={joinDetails(t(`common.roles.${user.role}`), user.email)}
          />
        </Card>
        <SignOutButton />
      </ScreenContent>
    </Screen>
  );
}
