import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { Pill } from '../common/Pill';

/** Names every allergy. It wraps instead of truncating, and renders nothing for an empty list. */
export function AllergyPill({ allergies }: { allergies: readonly string[] }) {
  const { t } = useTranslation();
  if (allergies.length === 0) {
    return null;
  }
  return (
    <Pill
      tone="danger"
      icon={TriangleAlert}
      label={t('cases.allergies', { count: allergies.length, names: allergies.join(', ') })}
    />
  );
}
