import { faBookmark } from '@fortawesome/free-solid-svg-icons/faBookmark';
import { faCircleXmark } from '@fortawesome/free-solid-svg-icons/faCircleXmark';
import { faFaceSmile } from '@fortawesome/free-solid-svg-icons/faFaceSmile';
import { faMapLocationDot } from '@fortawesome/free-solid-svg-icons/faMapLocationDot';
import { faPenToSquare } from '@fortawesome/free-solid-svg-icons/faPenToSquare';
import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActionSheet,
  type SheetAction,
} from '../../../components/overlays/ActionSheet';
import { ProBadge } from '../../../components/ProBadge';
import type { Place } from '../../../domain/place';
import { useSubmit } from '../../../hooks/useSubmit';
import type { RootScreenProps } from '../../../navigation/types';
import { removeAvatar } from '../../../store/actions/avatars';
import { useDiary } from '../../../store/DiaryContext';
import { useIsPro } from '../../../store/useIsPro';
import { AvatarSheet } from './AvatarSheet';
import { useDeletePlace } from './useDeletePlace';
import { useMoveToWant } from './useMoveToWant';

interface PlaceMenuProps {
  place: Place;
  isOpen: boolean;
  onClose: () => void;
}

export function PlaceMenu({ place, isOpen, onClose }: PlaceMenuProps) {
  const { t } = useTranslation();
  const navigation =
    useNavigation<RootScreenProps<'PlaceDetail'>['navigation']>();
  const diary = useDiary();
  const isPro = useIsPro();
  const [isChoosingAvatar, setIsChoosingAvatar] = useState(false);
  const confirmMoveToWant = useMoveToWant(place);
  const confirmDelete = useDeletePlace(place);
  const avatarRemoval = useSubmit(() => removeAvatar(diary, place.id));

  function chooseAvatar() {
    if (isPro) {
      setIsChoosingAvatar(true);
    } else {
      navigation.navigate('Paywall', { feature: 'avatars' });
    }
  }

  const actions: (SheetAction | false)[] = [
    {
      label: t('placeDetail.menu.edit'),
      icon: faPenToSquare,
      onPress: () => navigation.navigate('PlaceEditor', { placeId: place.id }),
    },
    place.location !== null && {
      label: t('placeDetail.menu.showOnMap'),
      icon: faMapLocationDot,
      onPress: () =>
        navigation.popTo('Tabs', {
          screen: 'Map',
          params: { focusedPlaceId: place.id },
        }),
    },
    {
      label: t(
        `placeDetail.menu.${place.avatar ? 'changeAvatar' : 'setAvatar'}`,
      ),
      icon: faFaceSmile,
      trailing: !isPro && <ProBadge />,
      onPress: chooseAvatar,
    },
    place.avatar !== null && {
      label: t('placeDetail.menu.removeAvatar'),
      icon: faCircleXmark,
      onPress: avatarRemoval.submit,
    },
    place.status === 'been' && {
      label: t('placeDetail.menu.moveToWant'),
      icon: faBookmark,
      onPress: confirmMoveToWant,
    },
    {
      label: t('placeDetail.menu.delete'),
      icon: faTrashCan,
      isDestructive: true,
      onPress: confirmDelete,
    },
  ];

  return (
    <>
      <ActionSheet
        isOpen={isOpen}
        onClose={onClose}
        title={place.name}
        actions={actions.filter(action => action !== false)}
      />
      <AvatarSheet
        place={place}
        isOpen={isChoosingAvatar}
        onClose={() => setIsChoosingAvatar(false)}
      />
    </>
  );
}
