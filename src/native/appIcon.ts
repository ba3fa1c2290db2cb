import type { AppIcon } from '../services/device';
import NativeAppIcon from './specs/NativeAppIcon';

export const appIcon: AppIcon = {
  setIcon: name => NativeAppIcon.setIcon(name),
};
