import { BUSINESS_TYPES, type newCompanySchema } from '@retail-loss/domain/schemas/company';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type * as z from 'zod';
import { ChipChoice } from '@/components/Choices';
import { FormField } from '@/components/FormField';

type Schema = typeof newCompanySchema;

interface CompanyFieldsProps {
  control: Control<z.input<Schema>, unknown, z.output<Schema>>;
  tall?: boolean;
  currencyHint: string;
}

export function CompanyFields({ currencyHint, ...field }: CompanyFieldsProps): ReactElement {
  const { t } = useTranslation();
  const businessType = useController({ control: field.control, name: 'businessType' }).field;
  return (
    <>
      <FormField {...field} name="name" icon="home" label={t('auth.company.name')} />
      <ChipChoice
        label={t('auth.company.businessType')}
        options={BUSINESS_TYPES.map((value) => ({
          value,
          label: t(`auth.businessTypes.${value}`),
        }))}
        value={businessType.value}
        onChange={businessType.onChange}
      />
      <FormField
        {...field}
        name="currency"
        icon="dollar-sign"
        label={t('auth.company.currency')}
        hint={currencyHint}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </>
  );
}
