import { zodResolver } from '@hookform/resolvers/zod';
import { signInSchema, signUpSchema, type Grant } from '@retail-loss/domain/schemas/account';
import { useMutation } from '@tanstack/react-query';
import { Redirect } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { publicApi } from '@/api/client';
import { Button } from '@/components/Button';
import { FormField } from '@/components/FormField';
import { ErrorNotice } from '@/components/Notice';
import { startSession } from '@/store/session';
import { EntryPage } from './EntryPage';
import { useLanding } from './useLanding';

const MODES = {
  signIn: { path: '/auth/login', schema: signInSchema, other: 'signUp' },
  signUp: { path: '/auth/signup', schema: signUpSchema, other: 'signIn' },
} as const;

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const landing = useLanding();
  const [mode, setMode] = useState<keyof typeof MODES>('signIn');
  const { path, schema, other } = MODES[mode];
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { email: '', password: '' },
  });
  const enter = useMutation({
    mutationFn: async (credentials: object) => {
      const { data } = await publicApi.post<Grant>(path, credentials);
      await startSession(data);
    },
  });
  const submit = (): void => void handleSubmit((credentials) => enter.mutate(credentials))();

  if (landing !== '/sign-in' && !enter.isPending) return <Redirect href={landing} />;
  return (
    <EntryPage icon="trending-down" title={t('common.appName')} subtitle={t(`auth.${mode}.lead`)}>
      <FormField
        tall
        control={control}
        name="email"
        icon="mail"
        label={t('common.fields.email')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormField
        tall
        secureTextEntry
        control={control}
        name="password"
        icon="lock"
        label={t('auth.password')}
        autoComplete={mode === 'signIn' ? 'current-password' : 'new-password'}
        autoCapitalize="none"
        onSubmitEditing={submit}
      />
      <ErrorNotice error={enter.error} />
      <Button label={t(`auth.${mode}.action`)} busy={enter.isPending} onPress={submit} />
      <Button variant="plain" label={t(`auth.${other}.offer`)} onPress={() => setMode(other)} />
    </EntryPage>
  );
}
