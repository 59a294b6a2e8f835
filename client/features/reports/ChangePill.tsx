import { Exact } from '@retail-loss/domain/amounts';
import { formatDecimal, trimZeros } from '@retail-loss/domain/formatting';
import { changePercent } from '@retail-loss/domain/reports';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusPill } from '@/components/Marks';
import { useLanguage } from '@/locales/useLanguage';

/** These are losses, so a rise is red and a fall is green. */
export function ChangePill({
  current,
  previous,
}: {
  current: string;
  previous: string;
}): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const change = changePercent(current, previous);
  if (change === null) return <StatusPill tone="warning" label={t('reports.isNew')} />;
  const label = `${formatDecimal(trimZeros(change), language)}%`;
  const direction = new Exact(change).comparedTo(0);
  if (direction > 0) return <StatusPill tone="danger" icon="trending-up" label={`+${label}`} />;
  if (direction < 0) return <StatusPill tone="accent" icon="trending-down" label={label} />;
  return <StatusPill tone="secondary" label={label} />;
}
