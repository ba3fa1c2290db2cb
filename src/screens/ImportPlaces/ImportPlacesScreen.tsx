import { useState } from 'react';
import type { RootScreenProps } from '../../navigation/types';
import type { ImportSummary } from '../../store/actions/importPlaces';
import { DirectionsStep } from './DirectionsStep';
import { PreviewStep } from './preview/PreviewStep';
import type { ImportSource } from './sources';
import { SourceStep } from './SourceStep';
import { SummaryStep } from './SummaryStep';
import { useImportFile } from './useImportFile';

export function ImportPlacesScreen({
  navigation,
}: RootScreenProps<'ImportPlaces'>) {
  const [source, setSource] = useState<ImportSource | null>(null);
  const [summary, setSummary] = useState<ImportSummary | null>(null);
  const { file, pickFile, isReading, clearFile } = useImportFile();

  function showSummary(newSummary: ImportSummary) {
    setSummary(newSummary);
    setSource(null);
    clearFile();
  }

  if (summary) {
    return (
      <SummaryStep summary={summary} onImportMore={() => setSummary(null)} />
    );
  }
  if (file) {
    return (
      <PreviewStep file={file} onBack={clearFile} onImported={showSummary} />
    );
  }
  if (source) {
    return (
      <DirectionsStep
        source={source}
        isReading={isReading}
        onPickFile={pickFile}
        onBack={() => setSource(null)}
      />
    );
  }
  return (
    <SourceStep
      isReading={isReading}
      onPickFile={pickFile}
      onSelect={setSource}
      onOpenBackup={() => navigation.replace('Backup')}
    />
  );
}
