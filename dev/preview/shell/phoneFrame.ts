import { createRef } from 'react';
import type { PreviewControls } from '../device/controls';

export const phoneFrameRef = createRef<HTMLIFrameElement>();

/** Runs `command` against the phone's document once that has booted. */
export function runOnPhone(
  command: (controls: PreviewControls) => void | Promise<void>,
): void {
  void phoneFrameRef.current?.contentWindow?.previewControls.then(command);
}
