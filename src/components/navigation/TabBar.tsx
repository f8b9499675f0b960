import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { hasPermission } from '../../domain/permissions';
import { useActiveCase } from '../../hooks/useActiveCase';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useIsTablet } from '../../hooks/useIsTablet';
import { colors } from '../../styles/colors';
import { spacing } from '../../styles/metrics';
import { AppText } from '../common/AppText';
import { layoutStyles, Row } from '../common/Layout';
import { Touchable } from '../common/Touchable';
import { useIsKeyboardVisible } from '../common/useIsKeyboardVisible';

import { ActiveCaseBar } from './ActiveCaseBar';
import { TABS } from './tabs';

/** The footer of each tab's screen. Choosing a tab makes its screen the root of the stack. */
export function TabBar() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const currentName = useRoute().name;
  const { role } = useCurrentUser();
  const activeCase = useActiveCase();
  const isKeyboardVisible = useIsKeyboardVisible();
  const isTablet = useIsTablet();
  const paddingBottom = useSafeAreaInsets().bottom;
  const tabs = TABS.filter(({ permission }) => !permission || hasPermission(role, permission));

  // Above a phone's keyboard, the bar would leave almost no room for search results.
  if (isKeyboardVisible && !isTablet) {
    return null;
  }
  return (
    <View style={[styles.bar, { paddingBottom }]}>
      {activeCase && <ActiveCaseBar key={activeCase.id} scheduledCase={activeCase} />}
      <Row role="tablist" gap="none" style={layoutStyles.centeredColumn}>
        {tabs.map(({ name, icon: Icon }) => {
          const isSelected = name === currentName;
          const color = isSelected ? 'primary' : 'muted';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={isSelected}
              onPress={() => navigation.reset({ routes: [{ name }] })}
              style={styles.tab}
            >
              <Icon size={24} color={colors[color]} strokeWidth={isSelected ? 2.2 : 1.8} />
              <AppText
                variant="caption"
                weight={isSelected ? 'bold' : 'medium'}
                color={color}
                numberOfLines={1}
                isDense
              >
                {t(`common.tabs.${name}`)}
              </AppText>
            </Touchable>
          );
        })}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
});
