import ListChecks from 'lucide-react-native/icons/list-checks';
import { useTranslation } from 'react-i18next';

import { SwitchRow } from '../../../components/common/SwitchRow';
import { useActionRunner } from '../../../hooks/useActionRunner';
import { useUpdateOrganization } from '../../../hooks/useOrganization';

export function ChecklistSwitch({ isEnabled }: { isEnabled: boolean }) {
  const { t } = useTranslation();
  const { runAction } = useActionRunner();
  const { mutateAsync: updateOrganization, isPending, variables } = useUpdateOrganization();

  return (
    <SwitchRow
      icon={ListChecks}
      title={t('settings.checklist.title')}
      subtitle={t('settings.checklist.description')}
      isOn={isPending ? !!variables.preopChecklistEnabled : isEnabled}
      isDisabled={isPending}
      onChange={isOn =>
        runAction(
          updateOrganization({ preopChecklistEnabled: isOn }),
          t(isOn ? 'settings.checklist.turnedOn' : 'settings.checklist.turnedOff'),
        )
      }
    />
  );
}
