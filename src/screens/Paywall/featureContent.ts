import type { IconDefinition } from '@fortawesome/fontawesome-svg-core';
import { faBoxArchive } from '@fortawesome/free-solid-svg-icons/faBoxArchive';
import { faChartSimple } from '@fortawesome/free-solid-svg-icons/faChartSimple';
import { faFaceSmile } from '@fortawesome/free-solid-svg-icons/faFaceSmile';
import { faImages } from '@fortawesome/free-solid-svg-icons/faImages';
import { faPalette } from '@fortawesome/free-solid-svg-icons/faPalette';
import { faShapes } from '@fortawesome/free-solid-svg-icons/faShapes';
import { faTable } from '@fortawesome/free-solid-svg-icons/faTable';
import { APP_ICON_NAMES, THEME_NAMES } from '../../domain/appearance';
import type { ProFeature } from '../../domain/entitlement';
import {
  MAX_VIDEO_DURATION_SEC,
  PRO_MEDIA_LIMIT,
} from '../../domain/mediaLimits';

export const FEATURE_ICONS: Record<ProFeature, IconDefinition> = {
  media: faImages,
  spending: faChartSimple,
  backup: faBoxArchive,
  export: faTable,
  avatars: faFaceSmile,
  themes: faPalette,
  icons: faShapes,
};

/** The interpolation values of the feature strings. The default theme and icon are free. */
export const FEATURE_VALUES = {
  mediaLimit: PRO_MEDIA_LIMIT,
  videoSeconds: MAX_VIDEO_DURATION_SEC,
  themeCount: THEME_NAMES.length - 1,
  iconCount: APP_ICON_NAMES.length - 1,
};
