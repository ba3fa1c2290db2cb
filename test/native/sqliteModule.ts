import Database from 'better-sqlite3';
import { Platform } from 'react-native';
import { directories } from './fileSystemModule';
import { registerNativeModule } from './registerNativeModule';

interface OpenOptions {
  name: string;
  dblocation?: string;
  assetFilename?: string;
  readOnly?: boolean;
}

interface Statement {
  sql: string;
  params: unknown[];
}

type Callback = (result: unknown) => void;

const connections = new Map<string, Database.Database>();

function resolvePath({
  name,
  dblocation,
  assetFilename,
  readOnly,
}: OpenOptions): string {
  if (Platform.OS === 'ios') {
    if (readOnly && assetFilename?.startsWith('~')) {
      return `${directories.bundle}/${assetFilename.slice(1)}`;
    }
    const subdirectory = dblocation === 'libs' ? '' : '/LocalDatabase';
    return `${directories.library}${subdirectory}/${name}`;
  }
  return readOnly && assetFilename
    ? `${directories.documents}/${assetFilename}`
    : `${directories.container}/databases/${name}`;
}

function runStatement(database: Database.Database, { sql, params }: Statement) {
  try {
    const statement = database.prepare(sql);
    if (statement.reader) {
      return { type: 'success', result: { rows: statement.all(params) } };
    }
    const { changes } = statement.run(params);
    return { type: 'success', result: { rowsAffected: changes } };
  } catch (error) {
    return { type: 'error', result: { message: (error as Error).message } };
  }
}

/** The native module of react-native-sqlite-storage, over real SQLite. */
export const sqliteModule = registerNativeModule('SQLite', {
  open: jest.fn(
    (options: OpenOptions, onSuccess: Callback, onError: Callback) => {
      try {
        const database = new Database(resolvePath(options), {
          readonly: options.readOnly ?? false,
        });
        database.pragma('schema_version');
        connections.set(options.name, database);
      } catch {
        onError('Unable to open database');
        return;
      }
      onSuccess('Database opened');
    },
  ),
  backgroundExecuteSqlBatch(
    batch: { dbargs: { dbname: string }; executes: Statement[] },
    onSuccess: Callback,
    onError: Callback,
  ) {
    const database = connections.get(batch.dbargs.dbname);
    if (database) {
      onSuccess(batch.executes.map(item => runStatement(database, item)));
    } else {
      onError('database has been closed');
    }
  },
});

afterEach(() => {
  connections.forEach(database => database.close());
  connections.clear();
});
