import path from 'node:path';
import { GAZETTEER_DATABASE_NAME } from '../../src/services/database';
import { APP_GRADLE_PATH } from './androidProject';
import { findCaptures, reportDifferences, reportMissing } from './comparison';
import type { SourceTree } from './sourceTree';
import { readAllText } from './sourceTree';
import type { XcodeTarget } from './xcodeProject';
import {
  readAppTarget,
  readPlistStrings,
  readXcodeProject,
} from './xcodeProject';

export const FONT_DIRECTORY = 'assets/fonts';
const GAZETTEER_DIRECTORY = 'assets/gazetteer';
const FONT_NAME = /['"](Inter-\w+)['"]/g;

function listFileNames(filePaths: string[], extension: string): string[] {
  return filePaths
    .filter(filePath => filePath.endsWith(extension))
    .map(filePath => path.posix.basename(filePath));
}

function findFontFileNames(source: string): string[] {
  return findCaptures(source, FONT_NAME).map(name => `${name}.ttf`);
}

function checkTargetFonts(tree: SourceTree, target: XcodeTarget): string[] {
  const bundledFonts = listFileNames(target.resourcePaths, '.ttf');
  return [
    ...reportDifferences(
      `UIAppFonts of ${target.name}`,
      readPlistStrings(tree, target, 'INFOPLIST_FILE', 'UIAppFonts'),
      bundledFonts,
    ),
    ...reportMissing(
      `Fonts of ${target.name}`,
      bundledFonts,
      target.sourcePaths.flatMap(sourcePath =>
        findFontFileNames(tree.readText(sourcePath)),
      ),
    ),
  ];
}

function checkFonts(tree: SourceTree): string[] {
  const themeFonts = findFontFileNames(
    tree.readText('src/theme/typography.ts'),
  );
  const fontsBySubject = {
    [FONT_DIRECTORY]: listFileNames(tree.listFiles(FONT_DIRECTORY), '.ttf'),
    'Fonts of the iOS app': listFileNames(
      readAppTarget(tree).resourcePaths,
      '.ttf',
    ),
    'Fonts in Gradle': findCaptures(
      tree.readText('android/app/fonts.gradle'),
      /assets\/fonts\/([\w-]+\.ttf)/g,
    ),
    'Font families in Kotlin': findFontFileNames(
      readAllText(tree, 'android', /\.kt$/),
    ),
  };
  return [
    ...Object.entries(fontsBySubject).flatMap(([subject, fonts]) =>
      reportDifferences(subject, fonts, themeFonts),
    ),
    ...readXcodeProject(tree).targets.flatMap(target =>
      checkTargetFonts(tree, target),
    ),
  ];
}

function checkGazetteer(tree: SourceTree): string[] {
  return [
    ...reportDifferences(
      GAZETTEER_DIRECTORY,
      listFileNames(tree.listFiles(GAZETTEER_DIRECTORY), '.db'),
      [GAZETTEER_DATABASE_NAME],
    ),
    ...reportDifferences(
      'Databases of the iOS app',
      listFileNames(readAppTarget(tree).resourcePaths, '.db'),
      [GAZETTEER_DATABASE_NAME],
    ),
    ...reportMissing(
      'Asset directories of the Android app',
      findCaptures(
        tree.readText(APP_GRADLE_PATH),
        /assets\.srcDir\("\.\.\/\.\.\/(.+?)"/g,
      ),
      [GAZETTEER_DIRECTORY],
    ),
  ];
}

export function checkBundledFiles(tree: SourceTree): string[] {
  return [...checkFonts(tree), ...checkGazetteer(tree)];
}
