import { Image } from 'expo-image';
import basil from '../../assets/icons/basil.png';
import classic from '../../assets/icons/classic.png';
import midnight from '../../assets/icons/midnight.png';
import saffron from '../../assets/icons/saffron.png';
import tomato from '../../assets/icons/tomato.png';
import type { AppIconName } from '../domain/appearance';

const SOURCES = { basil, classic, midnight, saffron, tomato };

const APP_ICON_RADIUS_RATIO = 0.22;

interface AppIconImageProps {
  name: AppIconName;
  size: number;
}

/** A decorative picture of a home-screen icon. */
export function AppIconImage({ name, size }: AppIconImageProps) {
  return (
    <Image
      source={SOURCES[name]}
      accessible={false}
      accessibilityLabel=""
      style={{
        width: size,
        height: size,
        borderRadius: size * APP_ICON_RADIUS_RATIO,
      }}
    />
  );
}
