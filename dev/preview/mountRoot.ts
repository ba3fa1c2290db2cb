import type { ReactElement } from 'react';
import { createRoot } from 'react-dom/client';

/** Renders `element` into a new `#root` element of the document. */
export function mountRoot(element: ReactElement): void {
  const container = document.createElement('div');
  container.id = 'root';
  document.body.append(container);
  createRoot(container).render(element);
}
