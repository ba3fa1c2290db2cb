export interface DirectoryEntry {
  name: string;
  path: string;
  byteCount: number;
  isDirectory: boolean;
}

/** Paths are absolute, without a scheme, percent-encoding or a trailing slash. */
export interface FileSystem {
  /** Holds the database and the media directory. */
  readonly diaryDirectory: string;
  /** Holds temporary files. The share sheet can read files under it. */
  readonly cacheDirectory: string;
  /** The directory that the native share sheet writes to. It may not exist yet. */
  getInboxDirectory(): Promise<string>;
  /** Creates `path` and its parents; an existing directory is not an error. */
  makeDirectory(path: string): Promise<void>;
  /** Sets the iCloud backup flag of the directory at `path`. Has no effect on Android. */
  setExcludedFromCloudBackup(path: string, isExcluded: boolean): Promise<void>;
  /** Returns no entries for a missing directory. */
  listDirectory(path: string): Promise<DirectoryEntry[]>;
  exists(path: string): Promise<boolean>;
  getByteCount(path: string): Promise<number>;
  getFreeByteCount(): Promise<number>;
  readText(path: string): Promise<string>;
  readBytes(path: string): Promise<Uint8Array>;
  /** Writes UTF-8, replacing an existing file. */
  writeText(path: string, text: string): Promise<void>;
  /** `targetPath` must not exist. */
  copyFile(sourcePath: string, targetPath: string): Promise<void>;
  /** `targetPath` must not exist. */
  moveFile(sourcePath: string, targetPath: string): Promise<void>;
  /** Removes a file or a whole directory; a missing path is not an error. */
  remove(path: string): Promise<void>;
  /** Removes every picked, resized or extracted file that its caller has not removed, as after a crash. */
  removeStrayFiles(): Promise<void>;
  /** The URI from which an image or video view can load the file at `path`. */
  getDisplayUri(path: string): string;
}

export interface ZipEntry {
  name: string;
  /** The uncompressed size. */
  byteCount: number;
}

/** Receives a fraction from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

/** After `signal` is aborted, `create` and `extract` stop as soon as they can, and settle only once they write no more. */
export interface ZipArchive {
  /** Stores each source file, and each file of a flat source directory, at the archive's root. */
  create(
    sourcePaths: readonly string[],
    archivePath: string,
    onProgress: ProgressListener,
    signal?: AbortSignal,
  ): Promise<void>;
  /** Rejects if the file is not a complete zip archive. */
  listEntries(archivePath: string): Promise<ZipEntry[]>;
  extract(
    archivePath: string,
    targetDirectory: string,
    onProgress: ProgressListener,
    signal?: AbortSignal,
  ): Promise<void>;
}

export interface PickedDocument {
  /** The name that the user knows the file by. */
  name: string;
  /** A copy under `cacheDirectory`, which the caller removes. */
  path: string;
}

export interface DocumentPicker {
  /** Resolves to null if the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
  /** Lets the user choose where to save the file at `path`. Resolves to false if the user cancels. */
  saveDocument(path: string, mimeType: string): Promise<boolean>;
}

/** Each method resolves to false if the user cancels. */
export interface ShareSheet {
  shareText(message: string): Promise<boolean>;
  /** `paths` must be under `cacheDirectory` and stay there until the next launch. */
  shareFiles(paths: readonly string[], mimeType: string): Promise<boolean>;
}
