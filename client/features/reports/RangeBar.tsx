import type { RangeChoice } from '@retail-loss/domain/dateRanges';
import type { TimeRange } from '@retail-loss/domain/periods';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { TouchableCard } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { useFormat } from '@/components/useFormat';
import { size, space } from '@/constants/scales';
import { rangeText, useRangeLabel } from './useRangeLabel';

interface RangeBarProps {
  dates: RangeChoice;
  /** What a preset stands for today. */
  range: TimeRange;
  onPress: () => void;
}

export function RangeBar({ dates, range, onPress }: RangeBarProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const label = useRangeLabel(dates);
  return (
    <TouchableCard
      label={`${t('reports.range.title')}, ${label}`}
      onPress={onPress}
      style={styles.bar}
    >
      <Row gap="md">
        <Icon name="calendar" tone="accent" />
        <Column grow>
          <AppText variant="label">{label}</AppText>
          {typeof dates === 'string' && (
            <AppText variant="meta" tone="secondary">
              {rangeText(format, range)}
            </AppText>
          )}
        </Column>
        <Icon name="chevron-down" />
      </Row>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: size.tall, paddingVertical: space.sm, justifyContent: 'center' },
});
