import { StyleSheet, View } from 'react-native';
import { AVATAR_COLORS } from '../theme/colors';
import { RADII } from '../theme/tokens';
import { Text } from './Text';

interface PersonAvatarProps {
  name: string;
  size?: number;
}

/** A decorative initial on a colour that depends only on `name`. */
export function PersonAvatar({ name, size = 22 }: PersonAvatarProps) {
  const characters = Array.from(name);
  const checksum = characters.reduce(
    (sum, character) => sum + character.charCodeAt(0),
    0,
  );
  const backgroundColor = AVATAR_COLORS[checksum % AVATAR_COLORS.length];
  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, backgroundColor }]}
    >
      <Text
        weight="bold"
        color="onMedia"
        allowFontScaling={false}
        style={{ fontSize: size * 0.48, lineHeight: size * 0.7 }}
      >
        {characters[0]?.toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
