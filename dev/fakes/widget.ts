import type { Widget, WidgetContent } from '../../src/services/device';

interface FakeWidget extends Widget {
  /** Returns null until the first update. */
  getContent(): WidgetContent | null;
}

export function createFakeWidget(
  onUpdate?: (content: WidgetContent) => void,
): FakeWidget {
  let currentContent: WidgetContent | null = null;
  return {
    update(content) {
      currentContent = content;
      onUpdate?.(content);
      return Promise.resolve();
    },
    getContent: () => currentContent,
  };
}
