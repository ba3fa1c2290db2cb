import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  MAX_IMPORT_BYTES,
  MAX_IMPORT_ROWS,
  type ParsedImport,
} from '../../domain/importing/types';
import { MAX_STORED_NOTE_LENGTH } from '../../domain/place';
import type { ImportEntry } from '../../domain/planImport';
import { useDialogs } from '../../hooks/useDialogs';
import { useSubmit } from '../../hooks/useSubmit';
import { pickImportFile } from '../../store/actions/pickImportFile';
import { useDiary } from '../../store/DiaryContext';
import { getImportPlan } from '../../store/queries/importPlan';

const LIMITS = {
  megabyteCount: MAX_IMPORT_BYTES / 2 ** 20,
  rowCount: MAX_IMPORT_ROWS,
  characterCount: MAX_STORED_NOTE_LENGTH,
};

export interface ImportFile extends ParsedImport {
  fileName: string;
  entries: ImportEntry[];
}

/** Picks a file and plans its import, or explains why it is refused. */
export function useImportFile() {
  const { t } = useTranslation();
  const diary = useDiary();
  const dialogs = useDialogs();
  const [file, setFile] = useState<ImportFile | null>(null);

  const { submit, isBusy } = useSubmit(async () => {
    const picked = await pickImportFile(diary);
    if (!picked) {
      return;
    }
    const { fileName, parsed } = picked;
    if (parsed.ok) {
      const entries = await getImportPlan(diary, parsed.value.places);
      setFile({ ...parsed.value, fileName, entries });
    } else {
      void dialogs.showNotice({
        title: t('importPlaces.errorTitle'),
        message: t(`importPlaces.errors.${parsed.error}`, LIMITS),
      });
    }
  }, t('importPlaces.readFailed'));

  return {
    file,
    pickFile: submit,
    isReading: isBusy,
    clearFile: () => setFile(null),
  };
}
