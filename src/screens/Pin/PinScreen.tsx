import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { NavigationHeader } from '../../components/NavigationHeader';
import { ProgressBar } from '../../components/ProgressBar';
import { Screen } from '../../components/Screen';
import { TextButton } from '../../components/TextButton';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useReturnFromPlaceEdit } from '../../hooks/useReturnFromPlaceEdit';
import type { RootScreenProps } from '../../navigation/types';
import { GUTTER, SPACING } from '../../theme/tokens';
import { PinFinished } from './PinFinished';
import { PinStep } from './PinStep';
import { usePinQueue } from './usePinQueue';

export function PinScreen({ navigation, route }: RootScreenProps<'Pin'>) {
  const { t } = useTranslation();
  const bottomInset = useBottomInset();
  const returnFromEdit = useReturnFromPlaceEdit();
  const placeId = route.params?.placeId;
  const isQueue = placeId === undefined;
  const { place, index, placeCount, advance } = usePinQueue(placeId);

  if (!place) {
    return <PinFinished onDone={() => navigation.goBack()} />;
  }

  const hasSeveralPlaces = placeCount > 1;
  const title = hasSeveralPlaces
    ? t('pin.progress', { current: index + 1, total: placeCount })
    : t('pin.title');
  return (
    <Screen
      layout="fixed"
      contentStyle={{ paddingBottom: bottomInset + SPACING.md }}
      header={
        <NavigationHeader title={title} leading="close">
          {isQueue && (
            <TextButton
              align="end"
              label={t('common.skip')}
              onPress={advance}
            />
          )}
        </NavigationHeader>
      }
    >
      {hasSeveralPlaces && (
        <View style={styles.progress}>
          <ProgressBar fraction={(index + 1) / placeCount} height={4} />
        </View>
      )}
      <PinStep
        key={place.id}
        place={place}
        onSaved={isQueue ? advance : returnFromEdit}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: GUTTER, paddingBottom: SPACING.md },
});
