import { FormikProvider, useFormik } from 'formik';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/common/Button';
import { Row } from '../../../components/common/Layout';
import { Sheet } from '../../../components/common/Sheet';
import type { Drug } from '../../../domain/chart/types';
import { describeDrug } from '../../../domain/practice/drugList';
import {
  buildTemplateDose,
  createDoseFormValues,
  DOSE_FORM_SCHEMA,
} from '../../../domain/practice/templateDoseForm';
import type { TemplateDose } from '../../../domain/practice/types';
import { findFormErrors } from '../../../domain/validation';

import { DoseFields } from './DoseFields';

interface DoseSheetProps {
  drug: Drug;
  /** Undefined for a new dose. */
  dose?: TemplateDose;
  onSave: (dose: TemplateDose) => void;
  onRemove: () => void;
  onClose: () => void;
}

export function DoseSheet({ drug, dose, onSave, onRemove, onClose }: DoseSheetProps) {
  const { t } = useTranslation();
  const form = useFormik({
    initialValues: createDoseFormValues(drug, dose),
    validate: values => findFormErrors(DOSE_FORM_SCHEMA, values),
    onSubmit: values => onSave(buildTemplateDose(values)),
  });

  return (
    <Sheet
      title={drug.name}
      subtitle={describeDrug(drug)}
      onClose={onClose}
      footer={
        <Row>
          {dose && (
            <Button label={t('templates.removeDose')} variant="dangerTinted" onPress={onRemove} />
          )}
          <Button
            label={t(dose ? 'common.done' : 'templates.addToTemplate')}
            fill
            onPress={form.submitForm}
          />
        </Row>
      }
    >
      <FormikProvider value={form}>
        <DoseFields drug={drug} />
      </FormikProvider>
    </Sheet>
  );
}
