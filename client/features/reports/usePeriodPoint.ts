import { dayKey, periodAt, type PeriodUnit, type TimeRange } from '@retail-loss/domain/periods';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/components/useFormat';
import type { PeriodTotals } from '@/db/reports';
import type { ChartPoint } from '@/features/charts/chartLayout';
import { useCompany } from '@/store/workspace';
import { rangeText } from './useRangeLabel';

/** Names a stretch of time in full and for an axis. A partial period goes by its dates. */
export function usePeriodPoint(): (row: PeriodTotals, unit: PeriodUnit) => ChartPoint {
  const { t } = useTranslation();
  const format = useFormat();
  const { timeZone } = useCompany();

  const quarterName = ({ from }: TimeRange): string => {
    const [year, month] = dayKey(from, timeZone).split('-');
    return t('reports.quarter', { quarter: Math.ceil(Number(month) / 3), year });
  };
  return ({ range, value }, unit) => {
    if (unit === 'day' || unit === 'week') {
      return { value, label: rangeText(format, range), tick: format.date(range.from, 'shortDay') };
    }
    const whole = periodAt(unit, range.from, timeZone);
    const name = unit === 'quarter' ? quarterName(range) : format.date(range.from, 'monthYear');
    return {
      value,
      label: whole.from === range.from && whole.to === range.to ? name : rangeText(format, range),
      tick: unit === 'quarter' ? name : format.date(range.from, 'month'),
    };
  };
}
