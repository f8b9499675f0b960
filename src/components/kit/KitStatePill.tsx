import { useTranslation } from 'react-i18next';

import { getKitState, type KitState } from '../../domain/kits';
import { SECOND_MS } from '../../domain/time';
import type { Kit } from '../../domain/types';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useIsKitListCurrent } from '../../hooks/useKits';
import type { Tone } from '../../styles/colors';
import { Pill } from '../common/Pill';

const STATE_TONES: Record<KitState, Tone> = {
  live: 'success',
  idle: 'neutral',
  offline: 'warning',
  revoked: 'danger',
};

export function KitStatePill({ kit }: { kit: Kit }) {
  const { t } = useTranslation();
  const state = getKitState(kit, useCurrentTime(5 * SECOND_MS));
  // Except for a revocation, a cached kit says nothing about its current state.
  const isStateKnown = useIsKitListCurrent() || kit.isRevoked;
  return isStateKnown && <Pill label={t(`kits.states.${state}`)} tone={STATE_TONES[state]} />;
}
