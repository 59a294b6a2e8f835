import type { Role } from '@retail-loss/domain/roles';
import type { Member } from '@retail-loss/domain/schemas/member';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { userApi } from '@/api/client';
import { Button } from '@/components/Button';
import { confirm } from '@/components/confirm';
import { Column } from '@/components/Layout';
import { ErrorNotice, Notice } from '@/components/Notice';
import { InfoRow, RowGroup } from '@/components/Rows';
import { refreshAccount, useSession } from '@/store/session';
import { CodeForm } from './CodeForm';
import { useHeldLink } from './entry';
import { EntryPage } from './EntryPage';
import { SignedInAs } from './SignOut';
import { useSendCode } from './useSendCode';

interface OpenInvite {
  id: string;
  /** Null until the address is proven, like the role. */
  companyName: string | null;
  role: Role | null;
  /** These two come with a link. */
  token?: string;
  email?: string;
}

function ProveAddress({ email }: { email: string }): ReactElement {
  const { t } = useTranslation();
  const sending = useSendCode();
  return sending.isSuccess ? (
    <>
      <Notice icon="mail" text={t('auth.code.sent', { email })} />
      <CodeForm email={email} />
    </>
  ) : (
    <>
      <ErrorNotice error={sending.error} />
      <Button
        label={t('auth.code.send')}
        busy={sending.isPending}
        onPress={() => sending.mutate(email)}
      />
    </>
  );
}

function Answer({ id, token, role }: OpenInvite & { role: Role }): ReactElement {
  const { t } = useTranslation();
  const answering = useMutation({
    mutationFn: async (answer: 'accept' | 'decline') => {
      const { data } = await userApi.post<Member>(`/invites/${id}/${answer}`, { token });
      await refreshAccount(data.companyId);
      router.dismissTo('/');
    },
    // The answer may have arrived although its reply did not.
    onError: () => Promise.allSettled([refreshAccount()]),
  });
  const decline = async (): Promise<void> => {
    const confirmed = await confirm({
      title: t('auth.invite.declineTitle'),
      text: t('auth.invite.declineText'),
      confirmLabel: t('auth.invite.declineConfirm'),
      destructive: true,
    });
    if (confirmed) answering.mutate('decline');
  };
  return (
    <>
      <Column>
        <RowGroup>
          <InfoRow
            icon="user"
            title={t(`common.roles.${role}`)}
            description={t(`team.roles.${role}`)}
          />
        </RowGroup>
      </Column>
      <ErrorNotice error={answering.error} />
      <Column gap="sm">
        <Button
          label={t('auth.invite.accept')}
          busy={answering.isPending}
          onPress={() => answering.mutate('accept')}
        />
        <Button
          variant="secondary"
          label={t('auth.invite.decline')}
          disabled={answering.isPending}
          onPress={() => void decline()}
        />
      </Column>
    </>
  );
}

export function AcceptInvite(invite: OpenInvite): ReactElement | null {
  const { t } = useTranslation();
  const user = useSession(({ account }) => account?.user);
  const elsewhere = useSession(({ workspace }) => (workspace ? '/' : '/company-setup'));
  if (!user) return null;
  const { id, token, companyName, role, email = user.email } = invite;
  const holdLink = (): void => useHeldLink.setState({ link: token ? { id, token } : null });
  const lead = t(companyName ? 'auth.invite.lead' : 'auth.invite.unproven');
  return (
    <EntryPage icon="user-plus" title={companyName ?? t('auth.invite.title')} subtitle={lead}>
      {email !== user.email && (
        <Notice tone="warning" text={t('auth.invite.otherEmail', { email })} />
      )}
      {email === user.email &&
        (role ? <Answer {...invite} role={role} /> : <ProveAddress email={email} />)}
      <Button
        variant="plain"
        label={t('auth.notNow')}
        onPress={() => router.dismissTo(elsewhere)}
      />
      <SignedInAs email={user.email} onLeave={holdLink} />
    </EntryPage>
  );
}
