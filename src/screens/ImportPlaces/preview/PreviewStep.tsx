import { usePreventRemove } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Divider } from '../../../components/Divider';
import { NavigationHeader } from '../../../components/NavigationHeader';
import { RecyclingList } from '../../../components/RecyclingList';
import { Screen } from '../../../components/Screen';
import {
  getChosenStatus,
  getIncludedEntries,
  getRankedEntries,
  hasChanges,
  type ImportEntry,
} from '../../../domain/planImport';
import { useDialogs } from '../../../hooks/useDialogs';
import { useSubmit } from '../../../hooks/useSubmit';
import {
  importPlaces,
  type ImportSummary,
} from '../../../store/actions/importPlaces';
import { useDiary, useDiaryState } from '../../../store/DiaryContext';
import { GUTTER, SPACING } from '../../../theme/tokens';
import type { ImportFile } from '../useImportFile';
import { EntryRow } from './EntryRow';
import { FileOverview } from './FileOverview';
import { GroupHeader } from './GroupHeader';
import { ImportProgress } from './ImportProgress';
import { createPreviewGroups, type SkippedItem } from './previewGroups';
import { SkippedRow } from './SkippedRow';
import { useImportChoices } from './useImportChoices';

interface PreviewStepProps {
  file: ImportFile;
  onBack: () => void;
  onImported: (summary: ImportSummary) => void;
}

export function PreviewStep({ file, onBack, onImported }: PreviewStepProps) {
  const { t } = useTranslation();
  const diary = useDiary();
  const dialogs = useDialogs();
  const groups = useMemo(() => createPreviewGroups(file), [file]);
  const [group, setGroup] = useState(groups[0]);
  const [progress, setProgress] = useState(0);
  const { choices, setIncluded, setStatus, setDefaultStatus } =
    useImportChoices();
  const { excludedIndexes, statusesByIndex } = choices;

  const hasRanking = useDiaryState(state => state.ranking.length > 0);
  const includedCount = getIncludedEntries(file.entries, choices).length;
  const canImport =
    includedCount > 0 ||
    (!hasRanking && getRankedEntries(file.entries, choices).length > 0);
  const isUpToDate = !canImport && !file.entries.some(hasChanges);

  const { submit, isBusy } = useSubmit(async () => {
    setProgress(0);
    const summary = await importPlaces(
      diary,
      file.places,
      choices,
      setProgress,
    );
    diary.services.haptics.trigger('success');
    onImported(summary);
  });

  async function confirmBack() {
    const canLeave =
      excludedIndexes.size + statusesByIndex.size === 0 ||
      (await dialogs.confirm({
        title: t('common.discard.title'),
        confirmLabel: t('common.discard.confirm'),
        cancelLabel: t('common.discard.cancel'),
        isDestructive: true,
      }));
    if (canLeave) {
      onBack();
    }
  }
  usePreventRemove(true, () => {
    if (!isBusy) {
      void confirmBack();
    }
  });

  function renderFooter() {
    if (isUpToDate) {
      return (
        <Button label={t('importPlaces.chooseAnotherFile')} onPress={onBack} />
      );
    }
    const otherLabel = canImport
      ? t('importPlaces.preview.confirmRanking')
      : t('importPlaces.preview.nothingSelected');
    return (
      <Button
        label={
          includedCount > 0
            ? t('importPlaces.preview.confirm', { count: includedCount })
            : otherLabel
        }
        isDisabled={!canImport}
        onPress={submit}
      />
    );
  }

  if (isBusy) {
    return <ImportProgress fraction={progress} />;
  }
  return (
    <Screen
      layout="fixed"
      header={<NavigationHeader title={t('importPlaces.title')} />}
      footer={renderFooter()}
    >
      <RecyclingList<ImportEntry | SkippedItem>
        data={group?.items}
        extraData={choices}
        contentContainerStyle={styles.list}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={
          <>
            <FileOverview
              file={file}
              isUpToDate={isUpToDate}
              defaultStatus={choices.defaultStatus}
              onDefaultStatusChange={setDefaultStatus}
            />
            {group && (
              <GroupHeader
                groups={groups}
                group={group}
                excludedIndexes={excludedIndexes}
                onSelect={setGroup}
                onIncludedChange={setIncluded}
              />
            )}
          </>
        }
        renderItem={({ item }) =>
          'draft' in item ? (
            <EntryRow
              entry={item}
              isIncluded={!excludedIndexes.has(item.index)}
              status={getChosenStatus(item, choices)}
              onIncludedChange={setIncluded}
              onStatusChange={setStatus}
            />
          ) : (
            <SkippedRow {...item} />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: GUTTER, paddingBottom: SPACING.lg },
});
