import path from 'node:path';
import { z } from 'zod';
import { findCaptures, reportMissing } from './comparison';
import type { SourceTree } from './sourceTree';
import type { XcodeTarget } from './xcodeProject';
import { readXcodeProject } from './xcodeProject';

const ASSET_USAGE = /(?:\bColor\(|\bimage=)"(\w+)"/g;

const contentsSchema = z.object({
  images: z.array(z.object({ filename: z.string() })).default([]),
});

function checkImageFiles(tree: SourceTree, contentsPath: string): string[] {
  return contentsSchema
    .parse(JSON.parse(tree.readText(contentsPath)))
    .images.map(
      ({ filename }) => `${path.posix.dirname(contentsPath)}/${filename}`,
    )
    .filter(imagePath => !tree.exists(imagePath))
    .map(imagePath => `${contentsPath}: "${imagePath}" does not exist`);
}

/** The names of the colours, images and icons in the catalogs of `target`. */
export function listAssetNames(
  tree: SourceTree,
  target: XcodeTarget,
): string[] {
  return target.resourcePaths
    .filter(resourcePath => resourcePath.endsWith('.xcassets'))
    .flatMap(catalog => tree.listFiles(catalog, /set\/Contents\.json$/))
    .map(filePath => path.posix.parse(path.posix.dirname(filePath)).name);
}

function checkAssetUsage(tree: SourceTree, target: XcodeTarget): string[] {
  const usedNames = [...target.sourcePaths, ...target.resourcePaths]
    .filter(filePath => /\.(swift|storyboard)$/.test(filePath))
    .flatMap(filePath => findCaptures(tree.readText(filePath), ASSET_USAGE));
  return reportMissing(
    `Assets of ${target.name}`,
    listAssetNames(tree, target),
    usedNames,
  );
}

export function checkAssetCatalogs(tree: SourceTree): string[] {
  return [
    ...tree
      .listFiles('ios', /\/Contents\.json$/)
      .flatMap(contentsPath => checkImageFiles(tree, contentsPath)),
    ...readXcodeProject(tree).targets.flatMap(target =>
      checkAssetUsage(tree, target),
    ),
  ];
}
