import Joi from 'joi';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';

import { Banner } from '../../../components/common/Banner';
import { Card } from '../../../components/common/Card';
import { ChipGroup } from '../../../components/common/ChipGroup';
import { NameField } from '../../../components/common/ContactFields';
import { FormScreen } from '../../../components/common/FormScreen';
import { buildOptions } from '../../../components/common/options';
import { RowGroup } from '../../../components/common/RowGroup';
import { ScreenLoader } from '../../../components/common/ScreenLoader';
import { SwitchRow } from '../../../components/common/SwitchRow';
import { getChangedFields } from '../../../domain/changes';
import type { Payer } from '../../../domain/rates';
import { normalizeText } from '../../../domain/text';
import { createRuleSchema } from '../../../domain/validation';
import { useCreatePayer, usePayers, useUpdatePayer } from '../../../hooks/usePayers';
import { useScreenForm } from '../../../hooks/useScreenForm';
import { ArchiveRow } from '../ArchiveRow';
import { createRecord } from '../createRecord';
import { useRouteParams } from '../useRouteParams';

const KINDS: Payer['kind'][] = ['insurance', 'selfPay'];

export function PayerEditorScreen() {
  const { t } = useTranslation();
  const payerId = useRouteParams<'PayerEditor'>()?.payerId;
  const title = t(payerId ? 'rates.payers.edit' : 'rates.payers.new');
  return (
    <ScreenLoader title={title} query={usePayers()}>
      {payers => (
        <PayerForm title={title} payers={payers} payer={payers.find(({ id }) => id === payerId)} />
      )}
    </ScreenLoader>
  );
}

function PayerForm({ title, payers, payer }: { title: string; payers: Payer[]; payer?: Payer }) {
  const { t } = useTranslation();
  const createPayer = useCreatePayer();
  const updatePayer = useUpdatePayer();
  const [id] = useState(() => payer?.id ?? generateUuid());
  const [initialValues] = useState({
    name: payer?.name ?? '',
    kind: payer?.kind ?? 'insurance',
    canBillOverage: payer?.canBillOverage ?? false,
  });

  function findNameError(name: string) {
    if (name.trim() === '') {
      return t('rates.payers.nameRequired');
    }
    const isDuplicate = payers.some(
      other => other.id !== id && normalizeText(other.name) === normalizeText(name),
    );
    return isDuplicate && t('rates.payers.duplicateName');
  }

  const form = useScreenForm({
    initialValues,
    schema: Joi.object({ name: createRuleSchema(findNameError) }),
    successMessage: t('rates.payers.saved'),
    onSave: values =>
      payer
        ? updatePayer.mutateAsync({ id, ...getChangedFields(initialValues, values) })
        : createRecord({ id, ...values }, createPayer, updatePayer),
  });
  const { kind, canBillOverage } = form.values;

  return (
    <FormScreen title={title} form={form}>
      <Card>
        <NameField
          name="name"
          label={t('rates.payers.name')}
          hint={payer?.isDefault ? t('rates.payers.defaultHint') : undefined}
        />
        {!payer?.isDefault && (
          <ChipGroup
            label={t('rates.payers.kind')}
            hint={t(`rates.payers.kindHints.${kind}`)}
            options={buildOptions(KINDS, value => t(`rates.payers.kinds.${value}`))}
            selected={kind}
            onSelect={value => form.setFieldValue('kind', value)}
            isJustified
          />
        )}
      </Card>
      <RowGroup>
        <SwitchRow
          title={t('rates.payers.overage')}
          subtitle={t('rates.payers.overageHint')}
          isOn={canBillOverage}
          onChange={isOn => form.setFieldValue('canBillOverage', isOn)}
        />
      </RowGroup>
      {canBillOverage && kind === 'insurance' && (
        <Banner
          title={t('rates.payers.contractTitle')}
          message={t('rates.payers.contractMessage')}
        />
      )}
      {payer && !payer.isDefault && (
        <RowGroup>
          <ArchiveRow
            keyPrefix="rates.payers"
            isArchived={payer.isArchived}
            onChange={isArchived => updatePayer.mutateAsync({ id, isArchived })}
          />
        </RowGroup>
      )}
    </FormScreen>
  );
}
