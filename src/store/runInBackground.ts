/** Discards the outcome of `task`. Only for work that loses nothing by failing and is tried again later. */
export function runInBackground(task: Promise<unknown>): void {
  task.catch(() => undefined);
}
