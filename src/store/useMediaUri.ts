import { useCallback } from 'react';
import { useServices } from '../services/ServicesContext';
import { getMediaUri } from '../storage/mediaFiles';

/** Returns a function from a stored file name to its display URI. */
export function useMediaUri(): (fileName: string) => string {
  const { fileSystem } = useServices();
  return useCallback(
    fileName => getMediaUri(fileSystem, fileName),
    [fileSystem],
  );
}
