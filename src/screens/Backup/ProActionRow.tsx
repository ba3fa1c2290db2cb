import type { IconDefinition } from '@fortawesome/fontawesome-svg-core';
import { useNavigation } from '@react-navigation/native';
import { ActivityIndicator } from 'react-native';
import { ListRow } from '../../components/ListRow';
import { ProBadge } from '../../components/ProBadge';
import type { ProFeature } from '../../domain/entitlement';
import { useIsPro } from '../../store/useIsPro';
import { useTheme } from '../../theme/ThemeProvider';

interface ProActionRowProps {
  feature: ProFeature;
  icon: IconDefinition;
  label: string;
  description?: string;
  isBusy: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

/** Without Pro, opens the paywall for `feature` instead of calling `onPress`. */
export function ProActionRow({
  feature,
  isBusy,
  isDisabled,
  onPress,
  ...rowProps
}: ProActionRowProps) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const isPro = useIsPro();
  if (!isPro) {
    return (
      <ListRow
        {...rowProps}
        trailing={<ProBadge />}
        onPress={() => navigation.navigate('Paywall', { feature })}
      />
    );
  }
  return (
    <ListRow
      {...rowProps}
      trailing={
        isBusy && <ActivityIndicator aria-hidden color={colors.muted} />
      }
      hasChevron={!isBusy}
      isDisabled={isDisabled}
      onPress={onPress}
    />
  );
}
