import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Emoji } from '../../components/Emoji';
import { IconCircle } from '../../components/IconCircle';
import { ListRow } from '../../components/ListRow';
import { PersonAvatar } from '../../components/PersonAvatar';
import { getCuisineEmoji } from '../../domain/cuisines';
import type { NamedCount } from '../../domain/stats';
import { useFormatters } from '../../hooks/useFormatters';
import type { ColorName } from '../../theme/colors';
import { BarRow } from './BarRow';
import { ExpandableCard } from './ExpandableCard';

/** Above this count, a value is too wide to share a line with its bar. */
const MAX_INLINE_COUNT = 999;

/** The window width that a row needs to put a name beside its bar: a fixed part, and a part for each character. */
const INLINE_BASE_WIDTH = 200;
const INLINE_CHARACTER_WIDTH = 13;

interface CountCardProps {
  /** Highest count first. */
  entries: readonly NamedCount[];
}

interface VisitChartCardProps extends CountCardProps {
  subject: 'cuisines' | 'companions';
  color: ColorName;
  renderLeading: (name: string) => ReactNode;
}

const getName = (entry: NamedCount) => entry.name;

function VisitChartCard({
  entries,
  subject,
  color,
  renderLeading,
}: VisitChartCardProps) {
  const { t } = useTranslation();
  const { formatCount } = useFormatters();
  const { width } = useWindowDimensions();
  const maxCount = entries[0]?.count ?? 0;
  const isStacked =
    maxCount > MAX_INLINE_COUNT ||
    entries.some(
      ({ name }) =>
        INLINE_BASE_WIDTH + name.length * INLINE_CHARACTER_WIDTH > width,
    );
  return (
    <ExpandableCard
      title={t(`stats.${subject}.title`)}
      detail={t(`stats.${subject}.detail`)}
      emptyMessage={t(`stats.${subject}.empty`)}
      entries={entries}
      getKey={getName}
      renderEntry={({ name, count }) => (
        <BarRow
          name={name}
          value={formatCount(count)}
          spokenValue={t('common.visitCount', { count })}
          fraction={count / maxCount}
          color={color}
          leading={renderLeading(name)}
          isStacked={isStacked}
        />
      )}
    />
  );
}

export function CuisinesCard({ entries }: CountCardProps) {
  return (
    <VisitChartCard
      entries={entries}
      subject="cuisines"
      color="primary"
      renderLeading={name => <Emoji emoji={getCuisineEmoji(name)} size={17} />}
    />
  );
}

export function CompanionsCard({ entries }: CountCardProps) {
  return (
    <VisitChartCard
      entries={entries}
      subject="companions"
      color="wantPin"
      renderLeading={name => <PersonAvatar name={name} size={24} />}
    />
  );
}

function AreaCountRow({ name, count }: NamedCount) {
  const { t } = useTranslation();
  const [neighbourhood = name, ...cityParts] = name.split(', ');
  return (
    <ListRow
      label={neighbourhood}
      description={cityParts.join(', ')}
      value={t('common.placeCount', { count })}
      leading={<IconCircle icon={faLocationDot} tone="been" size={32} />}
    />
  );
}

export function AreasCard({ entries }: CountCardProps) {
  const { t } = useTranslation();
  return (
    <ExpandableCard
      title={t('stats.areas.title')}
      detail={t('stats.areas.count', { count: entries.length })}
      emptyMessage={t('stats.areas.empty')}
      entries={entries}
      getKey={getName}
      renderEntry={entry => <AreaCountRow {...entry} />}
    />
  );
}
