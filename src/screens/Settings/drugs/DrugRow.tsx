import { useNavigation } from '@react-navigation/native';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { DrugMark } from '../../../components/case/DrugMark';
import { Row, Stack } from '../../../components/common/Layout';
import { ListRow } from '../../../components/common/ListRow';
import { Touchable } from '../../../components/common/Touchable';
import type { Drug } from '../../../domain/chart/types';
import { describeDrug } from '../../../domain/practice/drugList';
import { useActionRunner } from '../../../hooks/useActionRunner';
import { useSaveDrug } from '../../../hooks/useDrugs';
import { colors } from '../../../styles/colors';
import { sizes } from '../../../styles/metrics';

export function DrugRow({ drug }: { drug: Drug }) {
  const navigation = useNavigation();
  return (
    <Row gap="none">
      <Stack fill>
        <ListRow
          leading={<DrugMark category={drug.category} height={36} />}
          title={drug.name}
          subtitle={describeDrug(drug)}
          trailing={drug.isArchived ? undefined : false}
          onPress={() => navigation.navigate('DrugEditor', { drugId: drug.id })}
        />
      </Stack>
      {!drug.isArchived && <FavoriteToggle drug={drug} />}
    </Row>
  );
}

function FavoriteToggle({ drug }: { drug: Drug }) {
  const { t } = useTranslation();
  const saveDrug = useSaveDrug();
  const { runAction, isRunning } = useActionRunner();
  const { name, isFavorite } = drug;

  return (
    <Touchable
      role="checkbox"
      aria-label={t('drugList.favoriteNamed', { name })}
      aria-checked={isFavorite}
      disabled={isRunning}
      onPress={() =>
        runAction(
          saveDrug.mutateAsync({ ...drug, isFavorite: !isFavorite }),
          t(isFavorite ? 'drugList.favoriteRemoved' : 'drugList.favoriteAdded', { name }),
        )
      }
      style={styles.toggle}
    >
      {isRunning ? (
        <ActivityIndicator color={colors.primary} />
      ) : (
        <Star
          size={22}
          color={isFavorite ? colors.primary : colors.muted}
          fill={isFavorite ? colors.primary : colors.transparent}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  toggle: {
    width: sizes.touchTarget,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
