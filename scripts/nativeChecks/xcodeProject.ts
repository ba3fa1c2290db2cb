import { parse as parsePbxproj } from '@bacons/xcode/json';
import path from 'node:path';
import { z } from 'zod';
import { findCaptures } from './comparison';
import type { SourceTree } from './sourceTree';

export const PROJECT_PATH = 'ios/Platemark.xcodeproj/project.pbxproj';
export const APP_TARGET_NAME = 'Platemark';

/** Each target's own directory. A target may also use the files of `SHARED_DIRECTORY`. */
export const TARGET_DIRECTORIES: Record<string, string> = {
  [APP_TARGET_NAME]: 'ios/Platemark',
  PlatemarkShare: 'ios/ShareExtension',
  PlatemarkWidget: 'ios/Widget',
};
export const SHARED_DIRECTORY = 'ios/Shared';

const idsSchema = z.array(z.string()).default([]);

const objectSchema = z.object({
  isa: z.string(),
  name: z.string().default(''),
  path: z.string().default(''),
  sourceTree: z.string().default(''),
  mainGroup: z.string().default(''),
  fileRef: z.string().default(''),
  target: z.string().default(''),
  buildConfigurationList: z.string().default(''),
  buildSettings: z.record(z.string(), z.unknown()).default({}),
  buildConfigurations: idsSchema,
  buildPhases: idsSchema,
  children: idsSchema,
  dependencies: idsSchema,
  files: idsSchema,
  targets: idsSchema,
});

const projectSchema = z.object({
  rootObject: z.string(),
  objects: z.record(z.string(), objectSchema),
});

export interface XcodeTarget {
  name: string;
  sourcePaths: string[];
  resourcePaths: string[];
  embeddedProductNames: string[];
  dependencyNames: string[];
  /** The distinct values of a build setting across the target's configurations. */
  getSettingValues(settingName: string): string[];
}

interface XcodeProject {
  objectIds: string[];
  /** The files that the project's groups list, without build products and CocoaPods' files. */
  filePaths: string[];
  targets: XcodeTarget[];
}

export function readXcodeProject(tree: SourceTree): XcodeProject {
  const { rootObject, objects } = projectSchema.parse(
    parsePbxproj(tree.readText(PROJECT_PATH)),
  );

  const getObject = (id: string) => {
    const object = objects[id];
    if (!object) {
      throw new Error(`${PROJECT_PATH} has no object with the id "${id}".`);
    }
    return object;
  };

  const listGroupFiles = (id: string, parent: string): [string, string][] => {
    const object = getObject(id);
    const objectPath = path.posix.join(parent, object.path);
    if (object.sourceTree !== '<group>' || objectPath.startsWith('ios/Pods')) {
      return [];
    }
    return object.isa === 'PBXGroup'
      ? object.children.flatMap(child => listGroupFiles(child, objectPath))
      : [[id, objectPath]];
  };

  const project = getObject(rootObject);
  const pathsById = new Map(listGroupFiles(project.mainGroup, 'ios'));

  const readTarget = (id: string): XcodeTarget => {
    const target = getObject(id);
    const listPhaseFiles = (isa: string) =>
      target.buildPhases
        .map(getObject)
        .filter(phase => phase.isa === isa)
        .flatMap(phase => phase.files.map(file => getObject(file).fileRef));
    const listPhasePaths = (isa: string) =>
      listPhaseFiles(isa).flatMap(fileId => pathsById.get(fileId) ?? []);
    const configurations = getObject(
      target.buildConfigurationList,
    ).buildConfigurations.map(getObject);

    return {
      name: target.name,
      sourcePaths: listPhasePaths('PBXSourcesBuildPhase'),
      resourcePaths: listPhasePaths('PBXResourcesBuildPhase'),
      embeddedProductNames: listPhaseFiles('PBXCopyFilesBuildPhase').map(
        fileId => getObject(fileId).path,
      ),
      dependencyNames: target.dependencies.map(
        dependency => getObject(getObject(dependency).target).name,
      ),
      getSettingValues: settingName => [
        ...new Set(
          configurations.map(({ buildSettings }) =>
            String(buildSettings[settingName]),
          ),
        ),
      ],
    };
  };

  return {
    objectIds: Object.keys(objects),
    filePaths: [...pathsById.values()],
    targets: project.targets.map(readTarget),
  };
}

export function readAppTarget(tree: SourceTree): XcodeTarget {
  const target = readXcodeProject(tree).targets.find(
    ({ name }) => name === APP_TARGET_NAME,
  );
  if (!target) {
    throw new Error(`${PROJECT_PATH} has no target "${APP_TARGET_NAME}".`);
  }
  return target;
}

/** The strings of each array under `key`, in the property list that the build setting `settingName` names. */
export function readPlistStrings(
  tree: SourceTree,
  target: XcodeTarget,
  settingName: 'INFOPLIST_FILE' | 'CODE_SIGN_ENTITLEMENTS',
  key: string,
): string[] {
  const filePaths = target.getSettingValues(settingName);
  if (filePaths.length !== 1) {
    throw new Error(`${settingName} of ${target.name} has several values.`);
  }
  const arrays = findCaptures(
    tree.readText(`ios/${filePaths.join()}`),
    new RegExp(`<key>${key}</key>\\s*<array>(.*?)</array>`, 'gs'),
  );
  return findCaptures(arrays.join(), /<string>(.*?)<\/string>/g);
}
