import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconTile } from '../../components/common/IconTile';
import { InitialsAvatar } from '../../components/common/InitialsAvatar';
import { Stack } from '../../components/common/Layout';
import { ListRow } from '../../components/common/ListRow';
import { RowGroup } from '../../components/common/RowGroup';
import { Screen, ScreenContent } from '../../components/common/Screen';
import { TabHeader } from '../../components/common/ScreenHeader';
import { TabBar } from '../../components/navigation/TabBar';
import { hasPermission } from '../../domain/permissions';
import { joinDetails } from '../../domain/text';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useOrganization } from '../../hooks/useOrganization';

import { ChecklistSwitch } from './practice/ChecklistSwitch';
import { CHARTING_LINKS, PRACTICE_LINKS, SECURITY_LINKS, type SettingsLink } from './settingsLinks';
import { SignOutButton } from './SignOutButton';

export function SettingsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { displayName, role } = useCurrentUser();
  const { data: organization, refetch } = useOrganization();
  const canManage = hasPermission(role, 'managePractice');
  const hasTwoColumns = useIsTablet() && canManage;

  function renderLinks(links: SettingsLink[]) {
    return links
      .filter(({ permission }) => !permission || hasPermission(role, permission))
      .map(({ route, icon }) => (
        <ListRow
          key={route}
          leading={<IconTile icon={icon} />}
          title={t(`settings.links.${route}`)}
          onPress={() => navigation.navigate(route)}
        />
      ));
  }

  return (
    <Screen header={<TabHeader title={t('common.tabs.Settings')} />} footer={<TabBar />}>
      <ScreenContent onRefresh={refetch}>
        <RowGroup>
          <ListRow
            leading={<InitialsAvatar name={displayName} size={56} />}
            title={displayName}
            subtitle={joinDetails(t(`common.roles.${role}`), organization?.name)}
            onPress={() => navigation.navigate('Account')}
          />
        </RowGroup>
        <Stack gap="md" style={hasTwoColumns && styles.columns}>
          {canManage && (
            <Stack fill={hasTwoColumns}>
              <RowGroup title={t('settings.groups.practice')}>
                {renderLinks(PRACTICE_LINKS)}
              </RowGroup>
            </Stack>
          )}
          <Stack gap="md" fill={hasTwoColumns}>
            <RowGroup title={t('settings.groups.charting')}>
              {renderLinks(CHARTING_LINKS)}
              {organization && canManage && (
                <ChecklistSwitch isEnabled={organization.preopChecklistEnabled} />
              )}
            </RowGroup>
            <RowGroup title={t('settings.groups.security')}>{renderLinks(SECURITY_LINKS)}</RowGroup>
          </Stack>
        </Stack>
        <SignOutButton />
      </ScreenContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row' },
});
