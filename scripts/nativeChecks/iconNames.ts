import { APP_ICON_NAMES } from '../../src/domain/appearance';
import { MANIFEST_PATH } from './androidProject';
import { listAssetNames } from './assetCatalogs';
import { findCaptures, reportDifferences, reportMissing } from './comparison';
import type { SourceTree } from './sourceTree';
import { readAllText } from './sourceTree';
import { readAppTarget } from './xcodeProject';

export function checkIconNames(tree: SourceTree): string[] {
  const [primaryName, ...alternateNames] = APP_ICON_NAMES;
  const alternateSetNames = alternateNames.map(name => `AppIcon-${name}`);
  const app = readAppTarget(tree);
  const kotlin = readAllText(tree, 'android', /\.kt$/);

  return [
    ...reportDifferences(
      'Primary icon in Swift',
      findCaptures(
        readAllText(tree, 'ios', /\.swift$/),
        /primaryIconName = "(\w+)"/g,
      ),
      [primaryName],
    ),
    ...app
      .getSettingValues('ASSETCATALOG_COMPILER_ALTERNATE_APPICON_NAMES')
      .flatMap(value =>
        reportDifferences(
          'Alternate icons of the iOS app',
          value.split(' '),
          alternateSetNames,
        ),
      ),
    ...reportMissing('Icon sets of the iOS app', listAssetNames(tree, app), [
      'AppIcon',
      ...alternateSetNames,
    ]),
    ...reportDifferences(
      'Icon names in Kotlin',
      findCaptures(kotlin, /"(\w+)" to "[\w.]+\.Launcher\w+"/g),
      APP_ICON_NAMES,
    ),
    ...reportDifferences(
      'Launcher aliases of the Android app',
      findCaptures(
        tree.readText(MANIFEST_PATH),
        /<activity-alias\s+android:name="\.(\w+)"/g,
      ),
      findCaptures(kotlin, /"[\w.]+\.(Launcher\w+)"/g),
    ),
  ];
}
