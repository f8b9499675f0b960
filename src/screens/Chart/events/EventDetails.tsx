import { useTranslation } from 'react-i18next';

import { ChipGroup } from '../../../components/common/ChipGroup';
import { buildOptions } from '../../../components/common/options';
import type { ChartEvent } from '../../../domain/chart/types';

const IV_GAUGES = [24, 22, 20, 18];
const IV_SITES = ['leftHand', 'leftArm', 'leftFoot', 'rightHand', 'rightArm', 'rightFoot'] as const;
const AIRWAY_DEVICES = [
  'nasalTube',
  'oralTube',
  'laryngealMask',
  'nasalAirway',
  'nasalCannula',
] as const;
const TUBE_SIZES = [3, 3.5, 4, 4.5, 5, 5.5, 6, 6.5, 7, 7.5, 8];
const AIRWAY_SIZES = {
  nasalTube: TUBE_SIZES,
  oralTube: TUBE_SIZES,
  laryngealMask: [1, 1.5, 2, 2.5, 3, 4, 5],
  nasalAirway: [12, 14, 16, 18, 20, 22, 24, 26, 28, 30, 32, 34],
  nasalCannula: [],
};

interface DetailsProps {
  event: ChartEvent;
  onChange: (change: Partial<ChartEvent>) => void;
}

export function IvDetails({ event, onChange }: DetailsProps) {
  const { t } = useTranslation();
  return (
    <>
      <ChipGroup
        label={t('events.gauge')}
        options={buildOptions(IV_GAUGES, gauge => `${gauge} G`)}
        selected={event.ivGauge}
        onSelect={ivGauge => onChange({ ivGauge })}
        isJustified
      />
      <ChipGroup
        label={t('events.site')}
        options={buildOptions(IV_SITES, site => t(`events.ivSites.${site}`))}
        selected={event.ivSite}
        onSelect={ivSite => onChange({ ivSite })}
      />
    </>
  );
}

export function AirwayDetails({ event, onChange }: DetailsProps) {
  const { t } = useTranslation();
  const airwaySizes = event.airwayDevice ? AIRWAY_SIZES[event.airwayDevice] : [];
  return (
    <>
      <ChipGroup
        label={t('events.device')}
        options={buildOptions(AIRWAY_DEVICES, device => t(`events.airwayDevices.${device}`))}
        selected={event.airwayDevice}
        onSelect={airwayDevice => onChange({ airwayDevice, airwaySize: null })}
      />
      {airwaySizes.length > 0 && (
        <ChipGroup
          label={t('events.size')}
          options={buildOptions(airwaySizes)}
          selected={event.airwaySize}
          onSelect={airwaySize => onChange({ airwaySize })}
        />
      )}
      <ChipGroup
        label={t('events.attempts')}
        options={buildOptions([1, 2, 3, 4, 5])}
        selected={event.attemptCount}
        onSelect={attemptCount => onChange({ attemptCount })}
        isJustified
      />
    </>
  );
}
