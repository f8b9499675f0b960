import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/common/EmptyState';
import { IconTile } from '../../../components/common/IconTile';
import { ListRow } from '../../../components/common/ListRow';
import { RowGroup } from '../../../components/common/RowGroup';
import { groupBy } from '../../../domain/collections';
import type { Template } from '../../../domain/practice/types';
import { joinDetails } from '../../../domain/text';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useStaffNames } from '../../../hooks/useStaff';
import { useTemplates } from '../../../hooks/useTemplates';
import { ListScreen } from '../ListScreen';

export function TemplatesScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListScreen
      title={t('settings.links.Templates')}
      query={useTemplates()}
      addLabel={t('templates.add')}
      onAdd={() => navigation.navigate('TemplateEditor')}
    >
      {templates =>
        templates.length === 0 ? (
          <EmptyState
            icon={ClipboardList}
            title={t('templates.empty.title')}
            message={t('templates.empty.message')}
          />
        ) : (
          <TemplateGroups templates={templates} />
        )
      }
    </ListScreen>
  );
}

/** One group for each owner, with the current user's first. */
function TemplateGroups({ templates }: { templates: Template[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getStaffNames = useStaffNames();
  const { id: userId } = useCurrentUser();
  const templatesByOwnerId = groupBy(templates, template => template.ownerId);

  return [...new Set([userId, ...templatesByOwnerId.keys()])].map(ownerId => (
    <RowGroup
      key={ownerId}
      title={ownerId === userId ? t('templates.yours') : getStaffNames(ownerId)}
    >
      {templatesByOwnerId.get(ownerId)?.map(({ id, name, doses, targets }) => (
        <ListRow
          key={id}
          leading={<IconTile icon={ClipboardList} />}
          title={name}
          subtitle={joinDetails(
            t('templates.doseCount', { count: doses.length }),
            t('templates.targetCount', { count: Object.keys(targets).length }),
          )}
          onPress={() => navigation.navigate('TemplateEditor', { templateId: id })}
        />
      ))}
    </RowGroup>
  ));
}
