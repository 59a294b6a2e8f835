import { isZero } from '@retail-loss/domain/amounts';
import { currencySymbol } from '@retail-loss/domain/formatting';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '@/components/AppText';
import { FieldError } from '@/components/FieldFrame';
import { IconButton } from '@/components/IconButton';
import { space, typography } from '@/constants/scales';
import { useLanguage } from '@/locales/useLanguage';
import { useCompany } from '@/store/workspace';
import { AmountInput } from '../parts/AmountInput';
import { useAmountNotes } from '../parts/useAmountNotes';
import { change, typeAmount, type LossStore } from './lossForm';

/** The quantity and the value: the only part of the form that a key draws again. */
export function Amounts({
  form,
  onSubmit,
}: {
  form: LossStore;
  onSubmit: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const symbol = currencySymbol(useCompany().currency, useLanguage());
  const { content, active, replacing, checked } = useStore(form);
  const { item } = content;
  const notes = useAmountNotes(content, item, checked);
  const resettable = content.value !== null && item && !isZero(item.unitCost);

  return (
    <View style={styles.amounts}>
      {(['quantity', 'value'] as const).map((field) => {
        const label = t(`common.fields.${field}`);
        const measure = field === 'value' ? symbol : item?.unit;
        const { text, error, understood } = notes[field];
        return (
          <View key={field} style={styles[field]}>
            <AmountInput
              label={label}
              caption={measure ? `${label} (${measure})` : label}
              text={text}
              active={active === field}
              replacing={replacing}
              invalid={!!error}
              onChangeText={(typed) => typeAmount(form, field, typed)}
              onFocus={() => active !== field && form.setState({ active: field, replacing: true })}
              onSubmit={onSubmit}
            >
              {field === 'value' && resettable && (
                <IconButton
                  icon="rotate-ccw"
                  tone="accent"
                  label={t('record.resetValue')}
                  onPress={() => change(form, { value: null }, { active: 'quantity' })}
                />
              )}
            </AmountInput>
            <View style={styles.note}>
              <FieldError error={error} />
              {understood ? (
                <AppText variant="meta" tone="secondary">{`= ${understood}`}</AppText>
              ) : null}
            </View>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  amounts: { flexDirection: 'row', gap: space.sm, marginTop: space.xs },
  quantity: { flex: 4 },
  value: { flex: 5 },
  // The line is always there, so that the keypad doesn't move when it is filled.
  note: { minHeight: typography.meta.lineHeight, paddingHorizontal: space.xxs },
});
