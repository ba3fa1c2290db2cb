import type { IconDefinition } from '@fortawesome/fontawesome-svg-core';
import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faDiamondTurnRight } from '@fortawesome/free-solid-svg-icons/faDiamondTurnRight';
import { faLayerGroup } from '@fortawesome/free-solid-svg-icons/faLayerGroup';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { faScaleBalanced } from '@fortawesome/free-solid-svg-icons/faScaleBalanced';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import type { Place } from '../../../domain/place';
import { useDirections } from '../../../hooks/useDirections';
import { useLargeText } from '../../../hooks/useLargeText';
import { useTheme } from '../../../theme/ThemeProvider';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../../theme/tokens';

interface RoundActionProps {
  icon: IconDefinition;
  label: string;
  onPress: () => void;
  isPrimary?: boolean;
}

function RoundAction({ icon, label, onPress, isPrimary }: RoundActionProps) {
  const { colors } = useTheme();
  const isLargeText = useLargeText();
  return (
    <Touchable
      onPress={onPress}
      style={[styles.action, isLargeText && styles.halfWidthAction]}
    >
      <View
        style={[
          styles.circle,
          { backgroundColor: isPrimary ? colors.primary : colors.surface },
        ]}
      >
        <Icon
          icon={icon}
          size={18}
          color={isPrimary ? 'onPrimary' : 'primary'}
        />
      </View>
      <Text variant="footnote" align="center">
        {label}
      </Text>
    </Touchable>
  );
}

interface ActionBarProps {
  place: Place;
  isRanked: boolean;
  onLogVisit: () => void;
  onRank: () => void;
  onAddToList: () => void;
}

export function ActionBar({
  place,
  isRanked,
  onLogVisit,
  onRank,
  onAddToList,
}: ActionBarProps) {
  const { t } = useTranslation();
  const openDirections = useDirections();
  return (
    <View style={styles.bar}>
      <RoundAction
        icon={faPen}
        label={t('placeDetail.actions.logVisit')}
        onPress={onLogVisit}
        isPrimary
      />
      {place.status === 'want' ? (
        <RoundAction
          icon={faCheck}
          label={t('placeDetail.actions.markBeen')}
          onPress={onRank}
        />
      ) : (
        <RoundAction
          icon={faScaleBalanced}
          label={t(`placeDetail.actions.${isRanked ? 'rerank' : 'rank'}`)}
          onPress={onRank}
        />
      )}
      <RoundAction
        icon={faLayerGroup}
        label={t('placeDetail.actions.addToList')}
        onPress={onAddToList}
      />
      <RoundAction
        icon={faDiamondTurnRight}
        label={t('placeDetail.actions.directions')}
        onPress={() => openDirections(place)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACING.md,
    marginHorizontal: -SPACING.md,
  },
  action: { width: '25%', alignItems: 'center', gap: 6 },
  halfWidthAction: { width: '50%' },
  circle: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
