import { writeFileSync } from 'node:fs';
import type { TestDiary } from './testDiary';

/** Makes the document picker answer with a copy of `content`. Resolves to the copy's path. */
export async function stubPickedDocument(
  { services }: TestDiary,
  name: string,
  content: string | Uint8Array,
): Promise<string> {
  const { documentPicker, fileSystem } = services;
  const path = `${fileSystem.cacheDirectory}/picked`;
  await fileSystem.makeDirectory(fileSystem.cacheDirectory);
  writeFileSync(path, content);
  jest.spyOn(documentPicker, 'pickDocument').mockResolvedValue({ name, path });
  return path;
}
