import fs from 'node:fs';
import path from 'node:path';

/** Paths are relative to the repository root, with `/` as the separator. */
export interface SourceTree {
  /** The files under `directory`, at any depth, whose paths match `pattern`. */
  listFiles(directory: string, pattern?: RegExp): string[];
  exists(filePath: string): boolean;
  readText(filePath: string): string;
}

const GENERATED_DIRECTORY_NAMES = new Set([
  '.cxx',
  '.gradle',
  '.idea',
  '.kotlin',
  'build',
  'DerivedData',
  'Pods',
  'xcuserdata',
]);

export function openSourceTree(rootDirectory: string): SourceTree {
  const resolvePath = (filePath: string) => path.join(rootDirectory, filePath);

  const listAllFiles = (directory: string): string[] =>
    fs
      .readdirSync(resolvePath(directory), { withFileTypes: true })
      .filter(entry => !GENERATED_DIRECTORY_NAMES.has(entry.name))
      .flatMap(entry => {
        const entryPath = `${directory}/${entry.name}`;
        return entry.isDirectory() ? listAllFiles(entryPath) : [entryPath];
      });

  return {
    listFiles: (directory, pattern = /./) =>
      listAllFiles(directory).filter(filePath => pattern.test(filePath)),
    exists: filePath => fs.existsSync(resolvePath(filePath)),
    readText: filePath => fs.readFileSync(resolvePath(filePath), 'utf8'),
  };
}

/** The concatenated text of the files that `listFiles` returns. */
export function readAllText(
  tree: SourceTree,
  directory: string,
  pattern: RegExp,
): string {
  return tree
    .listFiles(directory, pattern)
    .map(filePath => tree.readText(filePath))
    .join('\n');
}
