import { checkAndroidReferences } from './androidReferences';
import { checkAssetCatalogs } from './assetCatalogs';
import { checkBundledFiles } from './bundledFiles';
import { checkAndroidModules, checkIosModules } from './codegen';
import { checkFileFormats } from './fileFormats';
import { checkIconNames } from './iconNames';
import { checkIdentifiers } from './identifiers';
import type { SourceTree } from './sourceTree';
import { checkSwiftInterfaces } from './swiftInterfaces';
import { checkSourceSyntax } from './syntax';
import { checkXcodeReferences, checkXcodeTargets } from './xcodeTargets';
import { checkXmlSyntax } from './xml';

/** Each check returns one message per problem, and throws if a file it needs is unreadable. */
export const NATIVE_CHECKS: Record<string, (tree: SourceTree) => string[]> = {
  'Swift and Kotlin syntax': checkSourceSyntax,
  'XML and property list syntax': checkXmlSyntax,
  'Xcode project references': checkXcodeReferences,
  'Xcode targets': checkXcodeTargets,
  'Asset catalogs': checkAssetCatalogs,
  'Android classes and resources': checkAndroidReferences,
  'iOS modules against codegen': checkIosModules,
  'Android modules against codegen': checkAndroidModules,
  'Objective-C interfaces of Swift classes': checkSwiftInterfaces,
  'App identifiers': checkIdentifiers,
  'App icon names': checkIconNames,
  'Fonts and gazetteer': checkBundledFiles,
  'Inbox and widget file formats': checkFileFormats,
};
