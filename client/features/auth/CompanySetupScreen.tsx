import { zodResolver } from '@hookform/resolvers/zod';
import {
  DEFAULT_CURRENCY,
  newCompanySchema,
  type Company,
  type NewCompany,
} from '@retail-loss/domain/schemas/company';
import { useMutation } from '@tanstack/react-query';
import { getCalendars } from 'expo-localization';
import { Redirect } from 'expo-router';
import { useRef, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { userApi } from '@/api/client';
import { Button } from '@/components/Button';
import { Column } from '@/components/Layout';
import { ErrorNotice, Notice } from '@/components/Notice';
import { DeleteAccount } from '@/features/settings/DeleteAccount';
import { useLanguage } from '@/locales/useLanguage';
import { refreshAccount, useSession } from '@/store/session';
import { CompanyFields } from './CompanyFields';
import { EntryPage } from './EntryPage';
import { InviteWaiting } from './InviteWaiting';
import { SignedInAs } from './SignOut';
import { useLanding } from './useLanding';

export function CompanySetupScreen(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const landing = useLanding();
  const account = useSession((session) => session.account);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(newCompanySchema),
    defaultValues: {
      name: '',
      businessType: 'supermarket',
      currency: DEFAULT_CURRENCY,
      timeZone: getCalendars()[0].timeZone ?? undefined,
    },
  });
  const tried = useRef(false);
  const creating = useMutation({
    mutationFn: async (company: NewCompany) => {
      // An earlier try may have made the company although its reply was lost.
      if (tried.current) await refreshAccount();
      if (useSession.getState().workspace) return;
      tried.current = true;
      const { data } = await userApi.post<Company>('/companies', { ...company, language });
      await refreshAccount(data.id);
    },
  });
  const checking = useMutation({ mutationFn: () => refreshAccount() });

  if (!account || landing === '/') return <Redirect href={landing} />;
  const { email } = account.user;
  return (
    <EntryPage icon="briefcase" title={t('auth.company.title')} subtitle={t('auth.company.lead')}>
      <CompanyFields tall control={control} currencyHint={t('auth.company.currencyHint')} />
      <ErrorNotice error={creating.error ?? checking.error} />
      <Column gap="sm">
        <Button
          label={t('auth.company.create')}
          busy={creating.isPending}
          onPress={() => void handleSubmit((company) => creating.mutate(company))()}
        />
        {landing === '/invite' ? (
          <InviteWaiting />
        ) : (
          <>
            <Button
              variant="secondary"
              label={t('auth.company.checkInvites')}
              busy={checking.isPending}
              onPress={checking.mutate}
            />
            {checking.isSuccess && <Notice text={t('auth.company.noInvite', { email })} />}
          </>
        )}
      </Column>
      <Column>
        <SignedInAs email={email} />
        <DeleteAccount user={account.user} />
      </Column>
    </EntryPage>
  );
}
