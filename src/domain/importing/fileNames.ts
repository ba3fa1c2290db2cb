export function getBaseName(path: string): string {
  return path.slice(
    Math.max(path.lastIndexOf('/'), path.lastIndexOf('\\')) + 1,
  );
}

/** `fileName` without its extension and without the " (1)" of a repeated download. */
export function getFileStem(fileName: string): string {
  return fileName.replace(/(?: ?\(\d+\))?\.\w+$/, '');
}
