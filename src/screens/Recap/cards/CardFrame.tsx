import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gradient } from '../../../components/Gradient';
import { Icon } from '../../../components/Icon';
import type { RecapCard, RecapCardKind } from '../../../domain/recap';
import { joinDetails, joinWithCommas } from '../../../i18n/placeFormatters';
import { RECAP_PALETTES } from '../../../theme/recapColors';
import { SPACING } from '../../../theme/tokens';
import { CardText } from './CardText';

/** Every card is laid out at this 9:16 size, then scaled to the screen. */
export const CANVAS_WIDTH = 360;
export const CANVAS_HEIGHT = 640;

const CANVAS_PADDING = 28;

export const CONTENT_WIDTH = CANVAS_WIDTH - 2 * CANVAS_PADDING;

export interface RecapCardProps<Kind extends RecapCardKind> {
  card: Extract<RecapCard, { kind: Kind }>;
  year: number;
}

interface CardFrameProps {
  kind: RecapCardKind;
  year: number;
  /** The card's text alternative, without its caption. */
  summary: string;
  /** The two lines of the caption. */
  highlight: string;
  detail: string | null;
  align?: 'left' | 'center';
  children: ReactNode;
}

/** The background, label, caption and logo that every card has. Screen readers read it as one picture. */
export function CardFrame({
  kind,
  year,
  summary,
  highlight,
  detail,
  align = 'left',
  children,
}: CardFrameProps) {
  const { t } = useTranslation();
  const { gradient } = RECAP_PALETTES[kind];
  const label = joinDetails([String(year), t(`recap.${kind}.subject`)]);
  return (
    <View
      accessible
      role="img"
      aria-label={joinWithCommas([
        label,
        summary.replaceAll('\n', ' '),
        highlight,
        detail,
      ])}
      style={[styles.frame, { backgroundColor: gradient[1] }]}
    >
      <Gradient colors={gradient} />
      <View style={styles.content}>
        <CardText
          size={13}
          weight="semibold"
          align={align}
          style={styles.label}
        >
          {label}
        </CardText>
        <View style={styles.body}>{children}</View>
        <View>
          <CardText size={19} align={align}>
            {highlight}
          </CardText>
          {detail ? (
            <CardText
              size={17}
              weight="regular"
              align={align}
              numberOfLines={4}
            >
              {detail}
            </CardText>
          ) : null}
        </View>
        <View style={[styles.logo, align === 'center' && styles.centered]}>
          <Icon icon={faLocationDot} size={14} />
          <CardText size={15} weight="semibold">
            {t('common.appName')}
          </CardText>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  content: { flex: 1, gap: SPACING.sm, padding: CANVAS_PADDING },
  label: { letterSpacing: 1.4, textTransform: 'uppercase' },
  body: { flex: 1 },
  logo: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingTop: SPACING.lg,
  },
  centered: { justifyContent: 'center' },
});
