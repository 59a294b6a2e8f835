import { zodResolver } from '@hookform/resolvers/zod';
import { passwordChangeSchema, type PasswordChange } from '@retail-loss/domain/schemas/account';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { userApi } from '@/api/client';
import { Button } from '@/components/Button';
import { ErrorNotice } from '@/components/Notice';
import { showToast } from '@/components/toast';
import { refreshAccount } from '@/store/session';
import { PasswordField } from './fields';

interface PasswordFormProps {
  askCurrent: boolean;
  onSaved: () => void;
}

export function PasswordForm({ askCurrent, onSaved }: PasswordFormProps): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(passwordChangeSchema),
    defaultValues: { currentPassword: '', password: '' },
  });
  const saving = useMutation({
    mutationFn: async (change: PasswordChange) => {
      await userApi.put('/me/password', change);
      // The password has changed even if this fails.
      await Promise.allSettled([refreshAccount()]);
    },
    onSuccess: () => {
      showToast({ text: t('auth.newPassword.saved') });
      onSaved();
    },
  });
  const submit = (): void => {
    if (!saving.isPending) void handleSubmit((change) => saving.mutate(change))();
  };
  return (
    <>
      {askCurrent && (
        <PasswordField
          control={control}
          name="currentPassword"
          label={t('auth.newPassword.current')}
        />
      )}
      <PasswordField
        isNew
        control={control}
        name="password"
        label={t('auth.newPassword.field')}
        onSubmitEditing={submit}
      />
      <ErrorNotice error={saving.error} />
      <Button label={t('common.save')} busy={saving.isPending} onPress={submit} />
    </>
  );
}
