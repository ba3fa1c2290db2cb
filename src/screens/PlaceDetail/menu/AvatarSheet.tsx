import { faImage } from '@fortawesome/free-solid-svg-icons/faImage';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Emoji } from '../../../components/Emoji';
import { Sheet } from '../../../components/overlays/Sheet';
import { Touchable } from '../../../components/Touchable';
import type { Place } from '../../../domain/place';
import { useMediaPicker } from '../../../hooks/useMediaPicker';
import { useSubmit } from '../../../hooks/useSubmit';
import { setEmojiAvatar, setPhotoAvatar } from '../../../store/actions/avatars';
import { useDiary } from '../../../store/DiaryContext';
import { useTheme } from '../../../theme/ThemeProvider';
import { RADII } from '../../../theme/tokens';

const COLUMN_COUNT = 6;

const EMOJIS = [
  '🍕 🍝 🍔 🌮 🥙 🥪',
  '🍜 🍣 🥟 🍛 🥘 🥗',
  '🥩 🍗 🦞 🦪 🧀 🌶️',
  '🥐 🥞 🍰 🍩 🍦 🍓',
  '☕ 🍵 🍷 🍸 🍺 🥂',
  '❤️ ⭐ 🔥 👑 💎 🎉',
  '🌿 🌸 🌊 🌙 🎷 🏡',
].flatMap(row => row.split(' '));

interface AvatarSheetProps {
  place: Place;
  isOpen: boolean;
  onClose: () => void;
}

export function AvatarSheet({ place, isOpen, onClose }: AvatarSheetProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const diary = useDiary();
  const pickMedia = useMediaPicker();
  const selectedEmoji =
    place.avatar?.kind === 'emoji' ? place.avatar.emoji : null;

  const emojiChoice = useSubmit(async (emoji: string) => {
    await setEmojiAvatar(diary, place.id, emoji);
    onClose();
  });

  const photoChoice = useSubmit(async () => {
    const [photo] = await pickMedia({
      selectionLimit: 1,
      includesVideos: false,
    });
    if (photo) {
      await setPhotoAvatar(diary, place.id, photo.path);
      onClose();
    }
  });

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('placeDetail.avatar.title')}
      message={t('placeDetail.avatar.message')}
      footer={
        <Button
          label={t('placeDetail.avatar.choosePhoto')}
          icon={faImage}
          variant="tinted"
          isBusy={photoChoice.isBusy}
          onPress={photoChoice.submit}
        />
      }
    >
      <View role="radiogroup" style={styles.grid}>
        {EMOJIS.map(emoji => (
          <Touchable
            key={emoji}
            role="radio"
            aria-label={emoji}
            aria-checked={emoji === selectedEmoji}
            onPress={() => emojiChoice.submit(emoji)}
            style={[
              styles.cell,
              emoji === selectedEmoji && [
                styles.selectedCell,
                {
                  backgroundColor: colors.primaryTint,
                  borderColor: colors.primary,
                },
              ],
            ]}
          >
            <Emoji emoji={emoji} size={30} />
          </Touchable>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: {
    // Rounded down, so that a rounding error never wraps the last column.
    flexBasis: `${Math.floor(100 / COLUMN_COUNT)}%`,
    flexGrow: 1,
    height: 54,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selectedCell: { borderWidth: 2, borderRadius: RADII.md },
});
