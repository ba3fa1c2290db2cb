import { faLinkSlash } from '@fortawesome/free-solid-svg-icons/faLinkSlash';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { IconCircle } from '../../components/IconCircle';
import { NavigationHeader } from '../../components/NavigationHeader';
import { Screen } from '../../components/Screen';
import { decodeListLink } from '../../domain/decodeListLink';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { usePasteListLink } from '../../hooks/usePasteListLink';
import type { RootScreenProps } from '../../navigation/types';
import { ImportPreview } from './ImportPreview';

export function ImportListScreen({
  navigation,
  route,
}: RootScreenProps<'ImportList'>) {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const { text } = route.params;
  const decoded = useMemo(() => decodeListLink(text), [text]);
  const promptLink = usePasteListLink(pastedText =>
    navigation.setParams({ text: pastedText }),
  );

  const openList = (listId: string) =>
    closeScreen(routes => [
      ...routes,
      { name: 'ListDetail', params: { listId } },
    ]);

  if (decoded.ok) {
    return <ImportPreview sharedList={decoded.value} onOpenList={openList} />;
  }
  return (
    <Screen
      header={
        <NavigationHeader title={t('importList.title')} leading="close" />
      }
    >
      <EmptyState
        illustration={<IconCircle icon={faLinkSlash} tone="want" size={72} />}
        title={t('importList.unreadable.title')}
        message={t('importList.unreadable.message')}
        action={{ label: t('lists.paste.title'), onPress: promptLink }}
      />
    </Screen>
  );
}
