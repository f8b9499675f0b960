import { useTranslation } from 'react-i18next';

import type { Option } from '../../components/common/options';
import { REACTION_KEYS } from '../../domain/intake/questions';

/** Each value is the English label, which is what the record stores and staff read. */
export function useReactionOptions(): Option<string>[] {
  const { t } = useTranslation();
  return REACTION_KEYS.map(key => ({
    value: t(`kiosk.allergies.reactions.${key}`, { lng: 'en' }),
    label: t(`kiosk.allergies.reactions.${key}`),
  }));
}
