import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import FileText from 'lucide-react-native/icons/file-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { describeInvoice } from '../../domain/billing/text';
import type { Invoice } from '../../domain/billing/types';

import type { BillingView } from './billingView';
import { HistoryCard } from './HistoryCard';
import { HistoryRow, type RowAppearance } from './HistoryRow';
import { InvoiceSheet } from './InvoiceSheet';

const APPEARANCES: Record<Invoice['state'], RowAppearance> = {
  open: { icon: FileText, tone: 'info' },
  paid: { icon: Check, tone: 'success' },
  void: { icon: Ban, tone: 'neutral', isVoid: true },
};

export function InvoiceList(view: BillingView) {
  const { t } = useTranslation();
  const [openInvoiceId, setOpenInvoiceId] = useState<string | null>(null);
  const { invoices } = view.billing;
  const openInvoice = invoices.find(({ id }) => id === openInvoiceId);

  return (
    <>
      <HistoryCard title={t('billing.invoice.listTitle')}>
        {invoices.map(invoice => (
          <HistoryRow
            key={invoice.id}
            {...APPEARANCES[invoice.state]}
            title={t('billing.invoice.title', { number: invoice.number })}
            subtitle={describeInvoice(view.billing, invoice)}
            amountCents={invoice.amountCents}
            onPress={() => setOpenInvoiceId(invoice.id)}
          />
        ))}
      </HistoryCard>
      {openInvoice && (
        <InvoiceSheet {...view} invoice={openInvoice} onClose={() => setOpenInvoiceId(null)} />
      )}
    </>
  );
}
