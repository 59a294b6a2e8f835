import { useTranslation } from 'react-i18next';
import { confirm } from './confirm';

/** Wraps the closing of a form, so that typed text isn't lost without a question. */
export function useDiscardGuard(changed: boolean, close: () => void): () => void {
  const { t } = useTranslation();
  return () => {
    if (!changed) return close();
    void confirm({
      title: t('common.discardTitle'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
      destructive: true,
    }).then((confirmed) => confirmed && close());
  };
}
