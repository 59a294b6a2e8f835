import type { Entry } from '@retail-loss/domain/schemas/entry';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { Column } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { space } from '@/constants/scales';
import { useOnline } from '@/store/sync';
import { ArchiveSheet } from './ArchiveSheet';
import { EditButton } from './EditButton';
import { EntryCard, type CardAction } from './EntryCard';
import { EntrySheet } from './EntrySheet';
import { ListBrowser } from './ListBrowser';
import { viewOf, type ListContent } from './listContent';
import { ListTools } from './ListTools';
import { MergeSheet } from './MergeSheet';
import { PasteSheet } from './PasteSheet';
import { ReorderScreen } from './ReorderScreen';
import { useReversals } from './useReversals';

type Task =
  | { kind: 'edit'; entry?: Entry }
  | { kind: 'archive'; id: string }
  | { kind: 'paste' | 'merge' | 'reorder' };

export function ListEditor(content: ListContent): ReactElement {
  const { list, entries } = content;
  const { t } = useTranslation();
  const online = useOnline();
  const editable = online;
  const reversals = useReversals(list);
  const [task, setTask] = useState<Task | null>(null);
  /** The ids ticked for a merge, or null while not ticking. */
  const [ticked, setTicked] = useState<string[] | null>(null);
  const close = (): void => setTask(null);
  const edit = (entry?: Entry): void => setTask({ kind: 'edit', entry });
  const suggest = (): void => router.push(`/setup/starter?list=${list}`);

  if (task?.kind === 'reorder') return <ReorderScreen {...content} onClose={close} />;

  const actionOf = (entry: Entry): CardAction => {
    const { id, name } = entry;
    const actions = {
      active: ['archive', 'lists.archiveNamed', () => setTask({ kind: 'archive', id })],
      archived: ['rotate-ccw', 'lists.restoreNamed', () => reversals.restore(entry)],
      merged: ['corner-up-left', 'lists.unmergeNamed', () => reversals.unmerge([id])],
    } as const;
    const [icon, label, onPress] = actions[viewOf(entry)];
    return { icon, label: t(label, { name }), onPress, disabled: !editable };
  };
  const toggle = ({ id }: Entry): void =>
    setTicked((ids) => ids && (ids.includes(id) ? ids.filter((one) => one !== id) : [...ids, id]));
  const card = (entry: Entry): ReactElement =>
    ticked ? (
      <EntryCard {...content} entry={entry} ticked={ticked.includes(entry.id)} onPress={toggle} />
    ) : (
      <EntryCard {...content} entry={entry} action={actionOf(entry)} onPress={edit} />
    );

  const merging = ticked ? entries.unmerged.filter(({ id }) => ticked.includes(id)) : [];
  const archiving = task?.kind === 'archive' && entries.byId.get(task.id);
  const addLabel = t(`lists.${list}.add`);
  const empty = entries.all.length === 0;

  const frame = ticked
    ? {
        title: t('lists.tools.merge'),
        onBack: () => setTicked(null),
        footer: (
          <EditButton
            label={t('lists.merge.proceed', { count: merging.length })}
            disabled={merging.length < 2}
            onPress={() => setTask({ kind: 'merge' })}
          />
        ),
      }
    : {
        title: t(`common.lists.${list}`),
        action: !empty && (
          <IconButton
            filled
            icon="plus"
            tone="accent"
            label={addLabel}
            disabled={!editable}
            onPress={edit}
          />
        ),
        footer: !empty && (
          <ListTools
            entries={entries}
            disabled={!editable}
            onUse={{
              paste: () => setTask({ kind: 'paste' }),
              starter: suggest,
              merge: () => setTicked([]),
              reorder: () => setTask({ kind: 'reorder' }),
            }}
          />
        ),
      };

  return (
    <Screen scroll={empty} {...frame}>
      {!online && (
        <Column style={!empty && styles.notice}>
          <Notice tone="warning" icon="wifi-off" text={t('lists.needsConnection')} />
        </Column>
      )}
      {empty ? (
        <EmptyState
          icon="layers"
          title={t(`lists.${list}.emptyTitle`)}
          text={t(`lists.${list}.emptyText`)}
        >
          <Column gap="sm">
            <Button label={t('lists.starter.offer')} disabled={!editable} onPress={suggest} />
            <Button variant="secondary" label={addLabel} disabled={!editable} onPress={edit} />
            <Button
              variant="plain"
              label={t('lists.tools.paste')}
              disabled={!editable}
              onPress={() => setTask({ kind: 'paste' })}
            />
          </Column>
        </EmptyState>
      ) : (
        <ListBrowser list={list} entries={entries} ticking={ticked !== null} card={card} />
      )}
      {task?.kind === 'edit' && (
        <EntrySheet
          {...content}
          key={task.entry?.id}
          entry={task.entry}
          onOpen={edit}
          onClose={close}
        />
      )}
      {task?.kind === 'paste' && <PasteSheet {...content} onClose={close} />}
      {archiving && (
        <ArchiveSheet {...content} entry={archiving} onUndo={reversals.restore} onClose={close} />
      )}
      {task?.kind === 'merge' && (
        <MergeSheet
          {...content}
          chosen={merging}
          onMerged={() => setTicked(null)}
          onUndo={reversals.unmerge}
          onClose={close}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ notice: { padding: space.lg, paddingBottom: 0 } });
