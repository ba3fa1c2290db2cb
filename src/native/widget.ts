import type { Widget } from '../services/device';
import NativeWidget from './specs/NativeWidget';

const WIDGET_FORMAT_VERSION = 1;

export const widget: Widget = {
  update: content =>
    NativeWidget.writeContent(
      JSON.stringify({ version: WIDGET_FORMAT_VERSION, ...content }),
    ),
};
