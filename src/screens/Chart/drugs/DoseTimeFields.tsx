import { useTranslation } from 'react-i18next';

import { buildOptions } from '../../../components/common/options';
import { SegmentedControl } from '../../../components/common/SegmentedControl';
import { TimeWheel } from '../../../components/common/TimeWheel';
import { type DoseDraft } from '../../../domain/chart/doseDraft';
import { floorToMinute, MINUTE_MS } from '../../../domain/time';
import { useChartContext } from '../chartContext';
import { EntryTimeField } from '../fields/EntryTimeField';
import { useEntryTime } from '../useEntryTime';

const DEFAULT_INFUSION_MS = 30 * MINUTE_MS;
const END_MODES = ['untilEnded', 'endsAt'] as const;

interface DoseTimeFieldsProps {
  draft: DoseDraft;
  isEditing: boolean;
  onChange: (draft: DoseDraft) => void;
  onToggleStartWheel: (isExpanded: boolean) => void;
}

/** A dose's time, and an infusion's end. At most one wheel is shown, so they fit in the sheet's footer. */
export function DoseTimeFields({
  draft,
  isEditing,
  onChange,
  onToggleStartWheel,
}: DoseTimeFieldsProps) {
  const { t } = useTranslation();
  const { timezone } = useChartContext();
  const { getDefaultTime, windowStart } = useEntryTime();
  const isInfusion = draft.type === 'infusion';

  const changeEnd = (end: number | null) => onChange({ ...draft, end });
  const getDefaultEnd = () =>
    floorToMinute(
      isEditing ? getDefaultTime() : (draft.start ?? getDefaultTime()) + DEFAULT_INFUSION_MS,
    );

  return (
    <EntryTimeField
      label={t(isInfusion ? 'drugs.starts' : 'drugs.givenAt')}
      value={draft.start}
      onChange={start => onChange({ ...draft, start })}
      onToggleWheel={onToggleStartWheel}
    >
      {isInfusion && (
        <SegmentedControl
          label={t('drugs.endMode')}
          options={buildOptions(END_MODES, mode => t(`drugs.endModes.${mode}`))}
          value={draft.end === null ? 'untilEnded' : 'endsAt'}
          onChange={mode => changeEnd(mode === 'endsAt' ? (draft.end ?? getDefaultEnd()) : null)}
        />
      )}
      {isInfusion && draft.end !== null && (
        <TimeWheel
          value={draft.end}
          onChange={changeEnd}
          timezone={timezone}
          windowStart={windowStart}
        />
      )}
    </EntryTimeField>
  );
}
