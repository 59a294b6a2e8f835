import { distinctBarcodes } from '@retail-loss/domain/itemCodes';
import { LIMITS } from '@retail-loss/domain/limits';
import { itemCode } from '@retail-loss/domain/schemas/item';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/Chip';
import { problemText } from '@/components/errorText';
import { FieldFrame } from '@/components/FieldFrame';
import { IconButton } from '@/components/IconButton';
import { Column, Row } from '@/components/Layout';
import { TextField } from '@/components/TextField';
import { ScanButton } from '@/features/scanning/ScanButton';
import { productCode } from './productCode';
import type { ItemFormState } from './useSaveItem';

/** One field for the usual single barcode. Earlier ones move into chips below it. */
export function BarcodesField({
  form: { control, setValue },
}: {
  form: ItemFormState;
}): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'barcode' });
  const earlier = useWatch({ control, name: 'barcodes' });
  const label = t('catalogue.fields.barcodes');
  const typed = itemCode.safeParse(field.value).data;
  const canKeep = !!typed && earlier.length + 1 < LIMITS.barcodesPerItem;

  const setEarlier = (codes: string[]): void => setValue('barcodes', codes, { shouldDirty: true });
  const startAnother = (code: string): void => {
    if (canKeep) setEarlier(distinctBarcodes([...earlier, typed]));
    field.onChange(code);
  };

  return (
    <FieldFrame label={label} error={problemText(t, fieldState.error?.message)}>
      <Row>
        <Column grow>
          <TextField
            hideLabel
            ref={field.ref}
            label={label}
            value={field.value}
            onChangeText={field.onChange}
            autoCapitalize="characters"
            autoCorrect={false}
          />
        </Column>
        {canKeep && (
          <IconButton
            filled
            icon="plus"
            tone="accent"
            label={t('catalogue.form.addBarcode')}
            onPress={() => startAnother('')}
          />
        )}
        <ScanButton onScan={(scan) => startAnother(productCode(scan))} />
      </Row>
      {earlier.length > 0 && (
        <Row wrap>
          {earlier.map((code) => (
            <Chip
              key={code}
              label={code}
              spokenLabel={t('catalogue.form.removeBarcode', { code })}
              trailingIcon="x"
              onPress={() => setEarlier(earlier.filter((other) => other !== code))}
            />
          ))}
        </Row>
      )}
    </FieldFrame>
  );
}
