import { zodResolver } from '@hookform/resolvers/zod';
import {
  BUSINESS_TYPES,
  DEFAULT_CURRENCY,
  newCompanySchema,
  type Company,
  type NewCompany,
} from '@retail-loss/domain/schemas/company';
import { useMutation } from '@tanstack/react-query';
import { getCalendars } from 'expo-localization';
import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { userApi } from '@/api/client';
import { Button } from '@/components/Button';
import { ChipChoice } from '@/components/Choices';
import { FormField } from '@/components/FormField';
import { ErrorNotice } from '@/components/Notice';
import { useLanguage } from '@/locales/useLanguage';
import { refreshAccount } from '@/store/session';
import { EntryPage } from './EntryPage';
import { useLanding } from './useLanding';

export function CompanySetupScreen(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const landing = useLanding();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(newCompanySchema),
    defaultValues: {
      name: '',
      businessType: 'supermarket',
      currency: DEFAULT_CURRENCY,
      timeZone: getCalendars()[0].timeZone ?? undefined,
    },
  });
  const create = useMutation({
    mutationFn: async (company: NewCompany) => {
      const { data } = await userApi.post<Company>('/companies', { ...company, language });
      await refreshAccount(data.id);
    },
  });

  if (landing !== '/company-setup') return <Redirect href={landing} />;
  return (
    <EntryPage icon="briefcase" title={t('auth.company.title')} subtitle={t('auth.company.lead')}>
      <FormField tall control={control} name="name" icon="home" label={t('auth.company.name')} />
      <Controller
        control={control}
        name="businessType"
        render={({ field }) => (
          <ChipChoice
            label={t('auth.company.businessType')}
            options={BUSINESS_TYPES.map((value) => ({
              value,
              label: t(`auth.businessTypes.${value}`),
            }))}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <FormField
        tall
        control={control}
        name="currency"
        icon="dollar-sign"
        label={t('auth.company.currency')}
        autoCapitalize="characters"
      />
      <ErrorNotice error={create.error} />
      <Button
        label={t('auth.company.create')}
        busy={create.isPending}
        onPress={() => void handleSubmit((company) => create.mutate(company))()}
      />
    </EntryPage>
  );
}
