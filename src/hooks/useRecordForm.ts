import type { FormikValues } from 'formik';
import type Joi from 'joi';
import { useEffect, useRef, useState } from 'react';
import { v4 as generateId } from 'uuid';

import { getChangedFields, hasChanges } from '../domain/changes';
import { hasErrorCode } from '../network/apiError';

import { useScreenForm } from './useScreenForm';
import { useToast } from './useToast';

interface VersionedRecord {
  id: string;
  version: number;
}

/** A record as the form loaded it, and as someone else saved it in the meantime. */
export interface EditConflict<Stored> {
  before: Stored;
  after: Stored;
}

interface RecordFormOptions<Stored, Values, Fields> {
  /** Absent for a new record. */
  record: Stored | undefined;
  initialValues: Values;
  schema: Joi.ObjectSchema;
  successMessage: string;
  buildValues: (record: Stored) => Values;
  buildFields: (values: Values) => Fields;
  createRecord: (body: NoInfer<Fields> & { id: string }) => Promise<VersionedRecord>;
  updateRecord: (
    id: string,
    body: Partial<NoInfer<Fields>> & { version: number },
  ) => Promise<unknown>;
  fetchRecord: (id: string) => Promise<Stored>;
  /** Resolving to false cancels the save. */
  confirmSave?: (fields: Fields, recordId: string) => Promise<boolean>;
  /** Navigates away from the form. */
  onSaved: (recordId: string, values: Values) => void;
}

/**
 * A screen form that creates or edits a versioned record. After a version conflict it applies the
 * user's edits to the newer record and waits for another save.
 */
export function useRecordForm<
  Stored extends VersionedRecord,
  Values extends FormikValues,
  Fields extends object,
>(options: RecordFormOptions<Stored, Values, Fields>) {
  const { initialValues, schema, successMessage, buildValues, buildFields, updateRecord } = options;
  const showToast = useToast();
  const [recordId] = useState(() => options.record?.id ?? generateId());
  // A background refetch must not advance the version that the user's edits are based on.
  const [loadedRecord] = useState(options.record);
  const [conflict, setConflict] = useState<EditConflict<Stored> | null>(null);
  const [pendingExit, setPendingExit] = useState<{ navigate: () => void } | null>(null);
  const hasAttemptedCreate = useRef(false);
  const form = useScreenForm({ initialValues, schema, successMessage, onSave: saveValues });

  useEffect(() => pendingExit?.navigate(), [pendingExit]);

  /** Calls `navigate` after a render in which the form is clean, so the discard guard stays silent. */
  function exitForm(navigate: () => void): void {
    form.resetForm({ values: form.values });
    setPendingExit({ navigate });
  }

  async function saveValues(values: Values): Promise<false> {
    const fields = buildFields(values);
    const baseRecord = conflict?.after ?? loadedRecord;
    if ((await options.confirmSave?.(fields, recordId)) !== false) {
      await (baseRecord ? saveChanges(baseRecord, values) : saveNewRecord(fields));
      showToast({ message: successMessage });
      exitForm(() => options.onSaved(recordId, values));
    }
    return false;
  }

  async function saveNewRecord(fields: Fields): Promise<void> {
    const isRetry = hasAttemptedCreate.current;
    hasAttemptedCreate.current = true;
    const { version } = await options.createRecord({ ...fields, id: recordId });
    // A repeated create returns what an unconfirmed attempt stored, without the edits made since.
    if (isRetry) {
      await updateRecord(recordId, { ...fields, version });
    }
  }

  async function saveChanges(before: Stored, values: Values): Promise<void> {
    const baseValues = buildValues(before);
    const changes = getChangedFields(buildFields(baseValues), buildFields(values));
    try {
      await updateRecord(recordId, { ...changes, version: before.version });
    } catch (error) {
      if (!hasErrorCode(error, 'versionConflict')) {
        throw error;
      }
      const after = await options.fetchRecord(recordId);
      // A change outside the form's fields, such as a new status, needs no review.
      if (!hasChanges(baseValues, buildValues(after))) {
        await updateRecord(recordId, { ...changes, version: after.version });
        return;
      }
      setConflict({ before, after });
      await form.setValues({ ...buildValues(after), ...getChangedFields(baseValues, values) });
      throw error;
    }
  }

  return { ...form, recordId, conflict, exitForm };
}
