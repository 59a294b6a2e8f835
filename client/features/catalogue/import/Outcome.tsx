import type { ImportResult } from '@retail-loss/domain/schemas/itemImport';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { RowGroup } from '@/components/Rows';
import { Section } from '@/components/Section';
import { useFormat } from '@/components/useFormat';
import { space } from '@/constants/scales';
import { ItemSummary } from '../ItemSummary';

const OUTCOMES = ['created', 'updated', 'unchanged'] as const;

export function Counts({ result }: { result: ImportResult }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card>
      <Row>
        {OUTCOMES.map((outcome) => (
          <Column key={outcome} grow accessible>
            <AppText variant="title" centered tone={result[outcome] > 0 ? 'text' : 'secondary'}>
              {format.count(result[outcome])}
            </AppText>
            <AppText variant="meta" tone="secondary" centered>
              {t(`catalogue.import.preview.${outcome}`)}
            </AppText>
          </Column>
        ))}
      </Row>
    </Card>
  );
}

/** What the import does beyond its counts. */
export function Remarks({ result }: { result: ImportResult }): ReactElement | null {
  const { t } = useTranslation();
  const { withoutCost, roundedCosts, created, updated } = result;
  const remarks = (
    [
      { key: 'nothing', icon: 'info', count: created + updated === 0 ? 1 : 0 },
      { key: 'withoutCost', icon: 'alert-triangle', count: withoutCost },
      { key: 'rounded', icon: 'info', count: roundedCosts },
    ] as const
  ).filter(({ count }) => count > 0);
  if (remarks.length === 0) return null;
  return (
    <Column gap="sm">
      {remarks.map(({ key, icon, count }) => (
        <Notice
          key={key}
          icon={icon}
          tone={key === 'withoutCost' ? 'warning' : 'secondary'}
          text={t(`catalogue.import.preview.${key}`, { count })}
        />
      ))}
    </Column>
  );
}

export function NewCategories({ names }: { names: string[] }): ReactElement | null {
  const { t } = useTranslation();
  if (names.length === 0) return null;
  return (
    <Section title={t('catalogue.import.preview.newCategories', { count: names.length })}>
      <Card>
        <AppText variant="small">{names.join(' · ')}</AppText>
      </Card>
    </Section>
  );
}

export function FirstRows({ result: { preview } }: { result: ImportResult }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  if (preview.length === 0) return null;
  return (
    <Section title={t('catalogue.import.preview.firstRows')}>
      <RowGroup>
        {preview.map((item) => (
          <View key={item.row} style={styles.row}>
            <ItemSummary item={item} details={[item.category]} />
            {item.salePrice && (
              <AppText variant="meta" tone="secondary">
                {t('catalogue.fields.salePrice')}: {format.money(item.salePrice)}
              </AppText>
            )}
          </View>
        ))}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.lg, paddingVertical: space.md, gap: space.xxs },
});
