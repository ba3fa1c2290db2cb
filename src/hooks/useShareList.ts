import { useTranslation } from 'react-i18next';
import { encodeListLink, type EncodedListLink } from '../domain/encodeListLink';
import { MAX_LINK_PLACE_COUNT } from '../domain/listLink';
import type { PlaceList } from '../domain/placeList';
import { useDiary } from '../store/DiaryContext';
import { requirePlace } from '../store/selectors';
import { useDialogs } from './useDialogs';
import { useSubmit } from './useSubmit';

/** Returns a function that shares `list` as a link, after a warning if places are left out. */
export function useShareList(list: PlaceList): () => void {
  const { t } = useTranslation();
  const { services, store } = useDiary();
  const { confirm, showNotice } = useDialogs();

  async function confirmOmissions(link: EncodedListLink): Promise<boolean> {
    const warnings = [
      link.unpinnedCount > 0 &&
        t('lists.share.unpinned', { count: link.unpinnedCount }),
      link.trimmedCount > 0 &&
        t('lists.share.trimmed', {
          count: link.trimmedCount,
          limit: MAX_LINK_PLACE_COUNT,
        }),
    ].filter(Boolean);
    if (warnings.length === 0) {
      return true;
    }
    return confirm({
      title: t('lists.share.warningTitle'),
      message: warnings.join('\n\n'),
      confirmLabel: t('lists.share.confirm', { count: link.sharedCount }),
    });
  }

  const { submit } = useSubmit(async () => {
    const state = store.getState();
    const places = list.placeIds.map(placeId => requirePlace(state, placeId));
    const link = encodeListLink(list.name, places);
    if (link.sharedCount === 0) {
      await showNotice({
        title: t('lists.share.nothingTitle'),
        message: t('lists.share.nothingMessage'),
      });
    } else if (await confirmOmissions(link)) {
      await services.shareSheet.shareText(
        t('lists.share.message', {
          name: list.name,
          count: link.sharedCount,
          url: link.url,
        }),
      );
    }
  }, t('lists.share.failed'));
  return submit;
}
