import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import type { OmittedMedia } from '../../domain/backup/dumpMedia';
import { groupByKey } from '../../domain/collections';
import { useDiaryState } from '../../store/DiaryContext';

const MAX_NAMED_PLACE_COUNT = 3;

interface OmittedMediaBannerProps {
  omittedMedia: readonly OmittedMedia[];
}

export function OmittedMediaBanner({ omittedMedia }: OmittedMediaBannerProps) {
  const { t } = useTranslation();
  const places = useDiaryState(state => state.places);
  const items = [...groupByKey(omittedMedia, item => item.kind)]
    .map(([kind, group]) =>
      t(`backup.omitted.${kind}`, { count: group.length }),
    )
    .join(', ');
  const placeNames = [
    ...new Set(omittedMedia.map(item => item.placeId)),
  ].flatMap(placeId => places.get(placeId)?.name ?? []);
  const names = placeNames.slice(0, MAX_NAMED_PLACE_COUNT).join(', ');
  const unnamedCount = placeNames.length - MAX_NAMED_PLACE_COUNT;
  return (
    <Banner
      variant="warning"
      title={t('backup.omitted.title', { items })}
      message={t('backup.omitted.message', {
        count: omittedMedia.length,
        places:
          unnamedCount > 0
            ? t('backup.omitted.morePlaces', { names, count: unnamedCount })
            : names,
      })}
    />
  );
}
