import path from 'node:path';
import { FONT_DIRECTORY } from './bundledFiles';
import {
  KOTLIN_DIRECTORY,
  MANIFEST_PATH,
  RESOURCE_DIRECTORY,
} from './androidProject';
import { findCaptures, reportMissing } from './comparison';
import type { SourceTree } from './sourceTree';
import { readAllText } from './sourceTree';

const RESOURCE_TYPES =
  'array|color|dimen|drawable|font|id|layout|mipmap|plurals|string|style|xml';
const XML_REFERENCE = new RegExp(`@((?:${RESOURCE_TYPES})/[\\w.]+)`, 'g');
const KOTLIN_REFERENCE = new RegExp(
  `(?<![\\w.])R\\.((?:${RESOURCE_TYPES})\\.\\w+)`,
  'g',
);
const VALUE_DECLARATION = /<(?:string-)?(\w+) name="([\w.]+)"/g;

/** Provided by AppCompat. */
const LIBRARY_RESOURCE = /\/abc_/;

/** Resources are named `type/name`, with `_` for a dot as in the `R` class. */
function listResources(tree: SourceTree): string[] {
  const fileResources = tree.listFiles(RESOURCE_DIRECTORY).map(filePath => {
    const { dir, name } = path.posix.parse(filePath);
    return `${path.posix.basename(dir).replace(/-.*/, '')}/${name}`;
  });
  // Gradle copies the fonts in under these names.
  const fonts = tree
    .listFiles(FONT_DIRECTORY, /\.ttf$/)
    .map(filePath => path.posix.parse(filePath).name)
    .map(name => `font/${name.toLowerCase().replace('-', '_')}`);
  const xml = readAllText(tree, RESOURCE_DIRECTORY, /\.xml$/);
  const values = Array.from(xml.matchAll(VALUE_DECLARATION), match =>
    match.slice(1).join('/').replaceAll('.', '_'),
  );
  const ids = findCaptures(xml, /@\+(id\/\w+)/g);
  return [...fileResources, ...fonts, ...values, ...ids];
}

function listResourceReferences(tree: SourceTree): string[] {
  return [
    ...findCaptures(readAllText(tree, 'android', /\.xml$/), XML_REFERENCE).map(
      reference => reference.replaceAll('.', '_'),
    ),
    ...findCaptures(
      readAllText(tree, KOTLIN_DIRECTORY, /\.kt$/),
      KOTLIN_REFERENCE,
    ).map(reference => reference.replace('.', '/')),
  ].filter(reference => !LIBRARY_RESOURCE.test(reference));
}

function checkManifestClasses(tree: SourceTree): string[] {
  return findCaptures(
    tree.readText(MANIFEST_PATH),
    /<(?:application|activity|receiver|service)\s+android:name="\.([\w.]+)"/g,
  )
    .map(
      name =>
        `${KOTLIN_DIRECTORY}/app/platemark/${name.replaceAll('.', '/')}.kt`,
    )
    .filter(filePath => !tree.exists(filePath))
    .map(filePath => `${MANIFEST_PATH}: "${filePath}" does not exist`);
}

export function checkAndroidReferences(tree: SourceTree): string[] {
  return [
    ...checkManifestClasses(tree),
    ...reportMissing(
      'Android resources',
      listResources(tree),
      listResourceReferences(tree),
    ),
  ];
}
