import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { SETTINGS_LINKS } from './settingsLinks';
import { SignOutButton } from './SignOutButton';
import { Card } from '../../components/common/Card';
import { IconTile } from '../../components/common/IconTile';
import { InitialsAvatar } from '../../components/common/InitialsAvatar';
import { ListRow, RowList } from '../../components/common/ListRow';
import { Screen, ScreenContent } from '../../components/common/Screen';
import { TabHeader } from '../../components/common/ScreenHeader';
import { TabBar } from '../../components/navigation/TabBar';
import { hasPermission } from '../../domain/permissions';
import { joinDetails } from '../../domain/text';
import { useCurrentUser } from '../../hooks/useCurrentUser';

export function SettingsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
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
        <Card isList>
          <RowList>
            {SETTINGS_LINKS.filter(
              ({ permission }) => !permission || hasPermission(user.role, permission),
            ).map(({ route, icon }) => (
              <ListRow
                key={route}
                leading={<IconTile icon={icon} />}
                title={t(`settings.links.${route}`)}
                onPress={() => navigation.navigate(route)}
              />
            ))}
          </RowList>
        </Card>
        <SignOutButton />
      </ScreenContent>
    </Screen>
  );
}
