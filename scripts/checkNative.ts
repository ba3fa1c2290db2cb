/**
 * Checks the iOS and Android sources without a platform SDK. It finds syntax errors, broken
 * references and names that differ between platforms. It cannot find a wrong platform API call.
 */
import path from 'node:path';
import { NATIVE_CHECKS } from './nativeChecks/checks';
import { runCodegen } from './nativeChecks/codegen';
import { openSourceTree } from './nativeChecks/sourceTree';

const rootDirectory = path.resolve(__dirname, '..');

runCodegen(rootDirectory);
const tree = openSourceTree(rootDirectory);

for (const [name, check] of Object.entries(NATIVE_CHECKS)) {
  let problems: string[];
  try {
    problems = check(tree);
  } catch (error) {
    problems = [String(error)];
  }
  console.log(`${problems.length === 0 ? 'ok  ' : 'FAIL'} ${name}`);
  for (const problem of problems) {
    console.error(`       ${problem}`);
    process.exitCode = 1;
  }
}
