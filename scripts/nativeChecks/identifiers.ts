import { name as rootComponentName } from '../../app.json';
import { APP_GRADLE_PATH, MANIFEST_PATH } from './androidProject';
import {
  findCaptures,
  reportDifferences,
  reportUnexpected,
} from './comparison';
import type { SourceTree } from './sourceTree';
import { readAllText } from './sourceTree';
import type { XcodeTarget } from './xcodeProject';
import {
  APP_TARGET_NAME,
  readAppTarget,
  readPlistStrings,
  readXcodeProject,
} from './xcodeProject';

// Installed apps, stored files and shared links depend on these three, so they never change.
const BUNDLE_ID = 'app.platemark';
const APP_GROUP_ID = 'group.app.platemark';
const URL_SCHEME = 'platemark';

const DEBUG_ENTRY = 'dev/phone/index';
const APP_GROUP_LITERAL = /['"](group\.[\w.]+)['"]/g;
const LINK_SCHEME = /(\w+):\/\/(?:log-visit|list)\b/g;
const NON_TEST_TYPESCRIPT = /(?<!\.test)\.tsx?$/;

function checkTargetIdentifiers(
  tree: SourceTree,
  target: XcodeTarget,
): string[] {
  // An extension's bundle id is the app's with one more component.
  const appBundleIds = target
    .getSettingValues('PRODUCT_BUNDLE_IDENTIFIER')
    .map(id =>
      target.name === APP_TARGET_NAME ? id : id.replace(/\.\w+$/, ''),
    );
  return [
    ...reportDifferences(`Bundle id of ${target.name}`, appBundleIds, [
      BUNDLE_ID,
    ]),
    ...reportDifferences(
      `App Groups of ${target.name}`,
      readPlistStrings(
        tree,
        target,
        'CODE_SIGN_ENTITLEMENTS',
        'com.apple.security.application-groups',
      ),
      [APP_GROUP_ID],
    ),
  ];
}

export function checkIdentifiers(tree: SourceTree): string[] {
  const swift = readAllText(tree, 'ios', /\.swift$/);
  const kotlin = readAllText(tree, 'android', /\.kt$/);
  const typeScript = readAllText(tree, 'src', NON_TEST_TYPESCRIPT);
  const gradle = tree.readText(APP_GRADLE_PATH);

  const rules: [
    subject: string,
    text: string,
    pattern: RegExp,
    expected: string,
  ][] = [
    [
      'Android application id',
      gradle,
      /(?:applicationId|namespace) "(.+?)"/g,
      BUNDLE_ID,
    ],
    ['App Group in Swift', swift, APP_GROUP_LITERAL, APP_GROUP_ID],
    ['App Group in TypeScript', typeScript, APP_GROUP_LITERAL, APP_GROUP_ID],
    ['URL scheme in Swift', swift, LINK_SCHEME, URL_SCHEME],
    ['URL scheme in Kotlin', kotlin, LINK_SCHEME, URL_SCHEME],
    [
      'URL scheme of the Android app',
      tree.readText(MANIFEST_PATH),
      /<application\b.*?android:scheme="(\w+)"/gs,
      URL_SCHEME,
    ],
    [
      'Root component in Swift',
      swift,
      /FactoryModuleName = "(.+?)"/g,
      rootComponentName,
    ],
    [
      'Root component in Kotlin',
      kotlin,
      /getMainComponentName.*"(.+?)"/g,
      rootComponentName,
    ],
    ['iOS debug entry', swift, /forBundleRoot: "(.+?)"/g, DEBUG_ENTRY],
    [
      'Android debug entry',
      gradle,
      /debug \{[^}]*"JS_ENTRY_MODULE", '"(.+?)"'/g,
      DEBUG_ENTRY,
    ],
  ];

  return [
    ...rules.flatMap(([subject, text, pattern, expected]) =>
      reportDifferences(subject, findCaptures(text, pattern), [expected]),
    ),
    ...reportDifferences(
      'URL scheme of the iOS app',
      readPlistStrings(
        tree,
        readAppTarget(tree),
        'INFOPLIST_FILE',
        'CFBundleURLSchemes',
      ),
      [URL_SCHEME],
    ),
    ...reportUnexpected(
      'URL scheme in TypeScript',
      findCaptures(typeScript, LINK_SCHEME),
      [URL_SCHEME],
    ),
    ...readXcodeProject(tree).targets.flatMap(target =>
      checkTargetIdentifiers(tree, target),
    ),
  ];
}
