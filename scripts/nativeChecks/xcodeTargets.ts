import { findCaptures, reportDifferences, reportMissing } from './comparison';
import type { SourceTree } from './sourceTree';
import { readAllText } from './sourceTree';
import type { XcodeTarget } from './xcodeProject';
import {
  APP_TARGET_NAME,
  PROJECT_PATH,
  SHARED_DIRECTORY,
  TARGET_DIRECTORIES,
  readAppTarget,
  readXcodeProject,
} from './xcodeProject';

const OBJECT_ID = /\b([0-9A-F]{24})\b/g;
const SOURCE_FILE = /\.(swift|mm?)$/;
const RESOURCE_FILE = /\.(storyboard|xcprivacy|xcassets\/Contents\.json)$/;
const SWIFT_TYPE_DECLARATION = /^(?:enum|struct|(?:final )?class) (\w+)/gm;

export function checkXcodeReferences(tree: SourceTree): string[] {
  const { objectIds, filePaths } = readXcodeProject(tree);
  const projectText = readAllText(tree, 'ios', /\.(pbxproj|xcscheme)$/);
  return [
    ...reportMissing(
      `Objects of ${PROJECT_PATH}`,
      objectIds,
      findCaptures(projectText, OBJECT_ID),
    ),
    ...filePaths
      .filter(filePath => !tree.exists(filePath))
      .map(filePath => `${PROJECT_PATH}: "${filePath}" does not exist`),
  ];
}

/** The shared files that declare a type which the sources of `target` mention. */
function listUsedSharedFiles(tree: SourceTree, target: XcodeTarget): string[] {
  return tree.listFiles(SHARED_DIRECTORY, SOURCE_FILE).filter(sharedPath => {
    const typeNames = findCaptures(
      tree.readText(sharedPath),
      SWIFT_TYPE_DECLARATION,
    );
    const usage = new RegExp(`\\b(${typeNames.join('|')})\\b`);
    return target.sourcePaths.some(
      sourcePath =>
        sourcePath !== sharedPath && usage.test(tree.readText(sourcePath)),
    );
  });
}

function checkMembership(tree: SourceTree, target: XcodeTarget): string[] {
  const directory = TARGET_DIRECTORIES[target.name];
  if (!directory) {
    return [`TARGET_DIRECTORIES has no entry for "${target.name}"`];
  }
  return [
    ...reportDifferences(`Sources of ${target.name}`, target.sourcePaths, [
      ...tree.listFiles(directory, SOURCE_FILE),
      ...listUsedSharedFiles(tree, target),
    ]),
    ...reportMissing(
      `Resources of ${target.name}`,
      target.resourcePaths,
      tree
        .listFiles(directory, RESOURCE_FILE)
        .map(filePath => filePath.replace('/Contents.json', '')),
    ),
  ];
}

export function checkXcodeTargets(tree: SourceTree): string[] {
  const app = readAppTarget(tree);
  const extensionNames = Object.keys(TARGET_DIRECTORIES).filter(
    name => name !== APP_TARGET_NAME,
  );
  return [
    ...readXcodeProject(tree).targets.flatMap(target =>
      checkMembership(tree, target),
    ),
    ...reportDifferences(
      `Dependencies of ${app.name}`,
      app.dependencyNames,
      extensionNames,
    ),
    ...reportDifferences(
      `Embedded extensions of ${app.name}`,
      app.embeddedProductNames,
      extensionNames.map(name => `${name}.appex`),
    ),
  ];
}
