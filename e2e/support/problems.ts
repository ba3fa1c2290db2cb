import type { BrowserContext } from '@playwright/test';

function isRemoteUrl({ protocol, hostname }: URL): boolean {
  return /^(http|ws)s?:$/.test(protocol) && hostname !== 'localhost';
}

/** Returns a list that grows with each console error or warning, exception and remote request. */
export function collectProblems(context: BrowserContext): string[] {
  const problems: string[] = [];
  context.on('console', message => {
    if (message.type() === 'error' || message.type() === 'warning') {
      problems.push(
        `console ${message.type()}: ${message.text()} (${message.location().url})`,
      );
    }
  });
  context.on('weberror', webError => {
    const error = webError.error();
    problems.push(`uncaught exception: ${error.stack ?? error.message}`);
  });
  context.on('request', request => {
    if (isRemoteUrl(new URL(request.url()))) {
      problems.push(`remote request: ${request.url()}`);
    }
  });
  return problems;
}
