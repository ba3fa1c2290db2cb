import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { codegenConfig } from '../../package.json';
import { findCaptures, reportDifferences, reportMissing } from './comparison';
import { findSelectors, getBlock } from './objectiveC';
import type { SourceTree } from './sourceTree';
import { readAllText } from './sourceTree';

const OUTPUT_DIRECTORY = 'out/codegen';
const IOS_OUTPUT = `${OUTPUT_DIRECTORY}/build/generated/ios/ReactCodegen`;
const IOS_COMPONENT_OUTPUT = `${IOS_OUTPUT}/react/renderer/components/${codegenConfig.name}`;
const JAVA_OUTPUT = `${OUTPUT_DIRECTORY}/android/app/build/generated/source/codegen/java/com/facebook`;

const IOS_ONLY_MODULE_NAMES = ['NativePendingLink'];

/** Writes the native signatures of the specs to `OUTPUT_DIRECTORY`. Throws for an invalid spec. */
export function runCodegen(rootDirectory: string): void {
  const outputPath = path.join(rootDirectory, OUTPUT_DIRECTORY);
  fs.rmSync(outputPath, { recursive: true, force: true });
  execFileSync(
    process.execPath,
    [
      'node_modules/react-native/scripts/generate-codegen-artifacts.js',
      '--path=.',
      '--targetPlatform=all',
      '--source=app',
      `--outputPath=${outputPath}`,
    ],
    { cwd: rootDirectory, stdio: ['ignore', 'ignore', 'inherit'] },
  );
}

function readSpecNames(tree: SourceTree) {
  const specs = readAllText(tree, codegenConfig.jsSrcsDir, /\.ts$/);
  return {
    moduleNames: findCaptures(specs, /<Spec>\('(\w+)'\)/g),
    componentNames: findCaptures(specs, /<NativeProps>\('(\w+)'\)/g),
  };
}

export function checkIosModules(tree: SourceTree): string[] {
  const { name, ios } = codegenConfig;
  const { moduleNames, componentNames } = readSpecNames(tree);
  const sources = readAllText(tree, 'ios', /\.mm$/);
  const headers = [
    `${IOS_OUTPUT}/${name}/${name}.h`,
    `${IOS_COMPONENT_OUTPUT}/RCTComponentViewHelpers.h`,
  ]
    .map(filePath => tree.readText(filePath))
    .join('\n');

  const getImplementation = (className: string) =>
    getBlock(sources, `@implementation ${className}`);
  const checkProtocol = (className: string, protocolName: string) =>
    reportMissing(
      `Methods of ${className}`,
      findSelectors(getImplementation(className)),
      findSelectors(getBlock(headers, `@protocol ${protocolName}`)),
    );

  return [
    ...reportDifferences(
      'Providers of codegenConfig.ios',
      Object.keys({ ...ios.modulesProvider, ...ios.componentProvider }),
      [...moduleNames, ...componentNames],
    ),
    ...Object.entries(ios.modulesProvider).flatMap(([specName, className]) => [
      ...checkProtocol(className, `${specName}Spec`),
      ...reportDifferences(
        `moduleName of ${className}`,
        findCaptures(
          getImplementation(className),
          /moduleName\s*\{\s*return @"(\w+)"/g,
        ),
        [specName],
      ),
    ]),
    ...Object.entries(ios.componentProvider).flatMap(([specName, className]) =>
      checkProtocol(className, `RCT${specName}ViewProtocol`),
    ),
  ];
}

export function checkAndroidModules(tree: SourceTree): string[] {
  const { moduleNames, componentNames } = readSpecNames(tree);
  const sources = tree
    .listFiles('android', /\.kt$/)
    .map(filePath => tree.readText(filePath));
  const packageBody = readAllText(tree, 'android', /Package\.kt$/).replace(
    /^import .*$/gm,
    '',
  );

  /** `javaPath` is a generated class or interface, relative to `JAVA_OUTPUT`. */
  const checkSubclass = (javaPath: string) => {
    const baseName = path.posix.parse(javaPath).name;
    const declaration = new RegExp(`class (\\w+)[^{]*\\b${baseName}[(<]`, 'g');
    const source = sources.find(text => text.search(declaration) >= 0);
    if (!source) {
      return [`No Kotlin class extends ${baseName}`];
    }
    return [
      ...reportMissing(
        `Overrides of ${baseName}`,
        findCaptures(source, /override fun (\w+)\(/g),
        findCaptures(
          tree.readText(`${JAVA_OUTPUT}/${javaPath}`),
          /^ {2}(?:public abstract )?void (\w+)\(/gm,
        ),
      ),
      ...reportMissing(
        'Classes that the React package registers',
        findCaptures(packageBody, /(\w+)/g),
        findCaptures(source, declaration),
      ),
    ];
  };

  return [
    ...moduleNames
      .filter(name => !IOS_ONLY_MODULE_NAMES.includes(name))
      .flatMap(name => checkSubclass(`fbreact/specs/${name}Spec.java`)),
    ...componentNames.flatMap(name =>
      checkSubclass(`react/viewmanagers/${name}ManagerInterface.java`),
    ),
    ...reportMissing(
      'Component names in Kotlin',
      findCaptures(sources.join('\n'), /"(\w+)"/g),
      componentNames,
    ),
  ];
}
