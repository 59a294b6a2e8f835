import { formatMoney } from '@retail-loss/domain/formatting';
import type { Invoice } from '@retail-loss/domain/schemas/billing';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/Icon';
import { StatusPill } from '@/components/Marks';
import { InfoRow } from '@/components/Rows';
import { Touchable } from '@/components/Touchable';
import { useFormat } from '@/components/useFormat';

const TONES = {
  paid: 'accent',
  open: 'warning',
  failed: 'danger',
  withdrawn: 'secondary',
} as const;

function standingOf({ status, withdrawn }: Invoice): keyof typeof TONES {
  return withdrawn ? 'withdrawn' : status;
}

export function InvoicePill({ invoice }: { invoice: Invoice }): ReactElement {
  const { t } = useTranslation();
  const standing = standingOf(invoice);
  return <StatusPill tone={TONES[standing]} label={t(`billing.invoiceStatuses.${standing}`)} />;
}

export function InvoiceRow({ invoice }: { invoice: Invoice }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const amount = formatMoney(invoice.amount, invoice.currency, format.language);
  const details = `${t(`billing.plan.${invoice.plan}`)} · ${format.date(invoice.issuedAt)}`;
  return (
    <Touchable
      label={`${amount}, ${details}, ${t(`billing.invoiceStatuses.${standingOf(invoice)}`)}`}
      onPress={() => router.push(`/setup/receipts/${invoice.id}`)}
    >
      <InfoRow title={amount} description={details}>
        <InvoicePill invoice={invoice} />
        <Icon name="chevron-right" />
      </InfoRow>
    </Touchable>
  );
}
