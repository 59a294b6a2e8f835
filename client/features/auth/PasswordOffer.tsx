import type { User } from '@retail-loss/domain/schemas/account';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { EntryPage } from './EntryPage';
import { PasswordForm } from './PasswordForm';

/** Follows a sign-in by code, which lets a password be set without the old one. */
export function PasswordOffer({ user, onDone }: { user: User; onDone: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <EntryPage icon="key" title={t('auth.newPassword.title')} subtitle={t('auth.newPassword.lead')}>
      {!user.hasPassword && <Notice text={t('auth.newPassword.revoked')} />}
      <PasswordForm askCurrent={false} onSaved={onDone} />
      <Button variant="plain" label={t('common.skip')} onPress={onDone} />
    </EntryPage>
  );
}
