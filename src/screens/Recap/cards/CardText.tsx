import type { ComponentProps } from 'react';
import { Text } from '../../../components/Text';
import { countCharacters } from '../../../domain/text';

/** From this size, text is a headline and is set tighter. */
const MIN_HEADLINE_SIZE = 22;

interface CardTextProps extends ComponentProps<typeof Text> {
  size: number;
}

/** Text in a picture: its size is part of the composition and ignores the device's text scale. */
export function CardText({
  size,
  weight = 'bold',
  style,
  ...textProps
}: CardTextProps) {
  const isHeadline = size >= MIN_HEADLINE_SIZE;
  const tracking = isHeadline ? -0.028 : 0;
  return (
    <Text
      {...textProps}
      weight={weight}
      allowFontScaling={false}
      style={[
        {
          fontSize: size,
          lineHeight: Math.round(size * (isHeadline ? 1.21 : 1.35)),
          letterSpacing: size * tracking,
        },
        style,
      ]}
    />
  );
}

const NAME_SIZES = [
  { maxCharacterCount: 13, size: 42 },
  { maxCharacterCount: 26, size: 36 },
  { maxCharacterCount: 44, size: 28 },
];

/** The headline size at which a name of the user's takes no more than a quarter of the card. */
export function getNameSize(name: string): number {
  const characterCount = countCharacters(name);
  return (
    NAME_SIZES.find(step => characterCount <= step.maxCharacterCount)?.size ??
    MIN_HEADLINE_SIZE
  );
}
