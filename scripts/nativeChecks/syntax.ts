import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import type { SgNode } from '@ast-grep/napi';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import type { SourceTree } from './sourceTree';

registerDynamicLanguage({ kotlin, swift });

/** The parser marks a missing token, such as a closing brace, only with a zero-width leaf. */
function findInvalidNodes(node: SgNode): SgNode[] {
  const isMissingToken = node.isLeaf() && node.text() === '';
  return node.kind() === 'ERROR' || isMissingToken
    ? [node]
    : node.children().flatMap(findInvalidNodes);
}

/**
 * The grammars reject a few valid forms, such as Swift's `switch try await` and
 * `if let value = try? await`. Binding the expression to a constant first avoids them.
 */
export function checkSourceSyntax(tree: SourceTree): string[] {
  const checkFiles = (language: string, filePaths: string[]) =>
    filePaths.flatMap(filePath =>
      findInvalidNodes(parse(language, tree.readText(filePath)).root()).map(
        node => `${filePath}:${node.range().start.line + 1}: syntax error`,
      ),
    );

  return [
    ...checkFiles('swift', tree.listFiles('ios', /\.swift$/)),
    ...checkFiles('kotlin', tree.listFiles('android', /\.kt$/)),
  ];
}
