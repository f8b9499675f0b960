import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { v4 as generateId } from 'uuid';

import { Button } from '../../../components/common/Button';
import { FieldError } from '../../../components/common/Field';
import { Row } from '../../../components/common/Layout';
import { Sheet } from '../../../components/common/Sheet';
import {
  buildEntry,
  createDraft,
  createDraftFromEntry,
  findEntryError,
  findReplacedInfusion,
} from '../../../domain/chart/doseDraft';
import { formatDose } from '../../../domain/chart/doseText';
import { findDrug, isSameDrug } from '../../../domain/chart/drugRows';
import type { Drug, DrugEntry } from '../../../domain/chart/types';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useDrugs } from '../../../hooks/useDrugs';
import { useChartContext } from '../chartContext';
import { useEntryTime } from '../useEntryTime';

import { DoseForm } from './DoseForm';
import { DoseList } from './DoseList';
import { DoseTimeFields } from './DoseTimeFields';
import { DrugHeader } from './DrugHeader';
import { LimitMeter } from './LimitMeter';
import { useDoseActions } from './useDoseActions';
import { WeightPrompt } from './WeightPrompt';

const MIN_FULL_HEIGHT = 800;

export function DrugSheet({ drugName }: { drugName: string }) {
  const { chart } = useChartContext();
  const drug = findDrug(drugName, useDrugs().data ?? [], chart.drugEntries);
  return drug && <DrugEditor drug={drug} />;
}

function DrugEditor({ drug }: { drug: Drug }) {
  const { t } = useTranslation();
  const { id: authorId } = useCurrentUser();
  const { chart, isReadOnly, closeSheet } = useChartContext();
  const { getDefaultTime } = useEntryTime();
  const { saveDose, deleteDose } = useDoseActions();
  const windowHeight = useWindowDimensions().height;
  // One id for the life of the sheet, so pressing the button twice cannot chart two doses.
  const [id] = useState(() => generateId());
  const [editedEntry, setEditedEntry] = useState<DrugEntry | null>(null);
  const [draft, setDraft] = useState(() => createDraft(drug));
  const [isKeypadOpen, setIsKeypadOpen] = useState(false);
  const [isStartWheelOpen, setIsStartWheelOpen] = useState(false);

  const entries = chart.drugEntries.filter(entry => isSameDrug(entry.drug, drug.name));
  // A short screen cannot fit the list beside the keypad or a time wheel.
  const isListReduced =
    windowHeight < MIN_FULL_HEIGHT && (isKeypadOpen || isStartWheelOpen || draft.end !== null);
  const listedEntries = entries.filter(entry => !isListReduced || entry.id === editedEntry?.id);
  const buildDraftEntry = () =>
    buildEntry(drug, draft, { id, authorId, editedEntry, defaultStart: getDefaultTime() });
  const draftEntry = buildDraftEntry();
  const error = findEntryError(draftEntry);

  function toggleEditing(entry: DrugEntry) {
    const isEditing = entry.id === editedEntry?.id;
    setEditedEntry(isEditing ? null : entry);
    setDraft(isEditing ? createDraft(drug) : createDraftFromEntry(drug, entry));
    setIsStartWheelOpen(false);
  }

  function getSaveLabel(): string {
    const dose = formatDose(draftEntry);
    if (!draftEntry.amount) {
      return t(`drugs.enterAmount.${draft.type}`);
    }
    if (editedEntry) {
      return t(editedEntry.isConfirmed ? 'drugs.save.edit' : 'drugs.save.confirm', { dose });
    }
    return t(
      findReplacedInfusion(chart, draftEntry)
        ? 'drugs.save.rateChange'
        : `drugs.save.${draft.type}`,
      { dose },
    );
  }

  const footer = (
    <>
      <DoseTimeFields
        key={editedEntry?.id}
        draft={draft}
        isEditing={editedEntry !== null}
        onChange={setDraft}
        onToggleStartWheel={setIsStartWheelOpen}
      />
      {error !== null && <FieldError message={error} />}
      <Row align="stretch">
        {editedEntry && (
          <Button
            label={t(editedEntry.isConfirmed ? 'common.delete' : 'drugs.notGiven')}
            variant="dangerTinted"
            onPress={() => {
              deleteDose(editedEntry);
              closeSheet();
            }}
          />
        )}
        <Button
          label={getSaveLabel()}
          fill
          isDisabled={!draftEntry.amount || error !== null}
          onPress={async () => (await saveDose(buildDraftEntry())) && closeSheet()}
        />
      </Row>
    </>
  );

  return (
    <Sheet
      title={drug.name}
      header={<DrugHeader drug={drug} entries={entries} />}
      footer={!isReadOnly && footer}
      onClose={closeSheet}
    >
      <WeightPrompt />
      <DoseList entries={listedEntries} selectedId={editedEntry?.id} onSelect={toggleEditing} />
      {drug.limit && <LimitMeter draftEntry={draftEntry} />}
      {!isReadOnly && (
        <DoseForm
          key={editedEntry?.id}
          drug={drug}
          draft={draft}
          draftEntry={draftEntry}
          isEditing={editedEntry !== null}
          isKeypadOpen={isKeypadOpen}
          onToggleKeypad={() => setIsKeypadOpen(!isKeypadOpen)}
          onChange={setDraft}
        />
      )}
    </Sheet>
  );
}
