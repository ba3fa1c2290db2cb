import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { KeyboardInsetView } from '../../components/KeyboardInsetView';
import { SearchField } from '../../components/SearchField';
import { TextButton } from '../../components/TextButton';
import type { Place } from '../../domain/place';
import { useAndroidBackButton } from '../../hooks/useAndroidBackButton';
import { useBottomInset } from '../../hooks/useBottomInset';
import { MaxFontScaleContext } from '../../theme/MaxFontScaleContext';
import { useTheme } from '../../theme/ThemeProvider';
import { CONTROL_HEIGHT, GUTTER, SPACING } from '../../theme/tokens';
import { SearchResults } from './SearchResults';
import { useControlFontScale } from './useControlFontScale';

interface MapSearchProps {
  isActive: boolean;
  onActiveChange: (isActive: boolean) => void;
  onSelect: (place: Place) => void;
  /** Shown below the field while the search is inactive. */
  children: ReactNode;
}

/** The search field over the map. While it is active, its results replace the map. */
export function MapSearch({
  isActive,
  onActiveChange,
  onSelect,
  children,
}: MapSearchProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const tabBarHeight = useBottomInset();
  const controlFontScale = useControlFontScale();
  const isFocused = useIsFocused();
  const [text, setText] = useState('');
  const query = text.trim();

  function closeSearch() {
    Keyboard.dismiss();
    onActiveChange(false);
  }

  function handleFocus() {
    if (!isActive) {
      setText('');
      onActiveChange(true);
    }
  }

  useAndroidBackButton(closeSearch, isActive && isFocused);

  return (
    <View
      style={[
        StyleSheet.absoluteFill,
        { paddingTop: insets.top + SPACING.sm },
        isActive ? { backgroundColor: colors.background } : styles.inactive,
      ]}
    >
      <View style={styles.header}>
        <SearchField
          placeholder={t('map.search.placeholder')}
          value={isActive ? text : ''}
          onChangeText={setText}
          onFocus={handleFocus}
          isFloating={!isActive}
          style={styles.field}
        />
        {isActive && (
          <TextButton label={t('common.cancel')} onPress={closeSearch} />
        )}
      </View>
      {isActive ? (
        <KeyboardInsetView bottomOffset={tabBarHeight} style={styles.results}>
          <SearchResults
            query={query}
            onSelect={place => {
              closeSearch();
              onSelect(place);
            }}
            onAddPlace={() => {
              closeSearch();
              navigation.navigate('AddPlace', { query });
            }}
          />
        </KeyboardInsetView>
      ) : (
        <MaxFontScaleContext value={controlFontScale}>
          {children}
        </MaxFontScaleContext>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  inactive: { pointerEvents: 'box-none' },
  header: { flexDirection: 'row', gap: SPACING.md, marginHorizontal: GUTTER },
  field: { flex: 1, minHeight: CONTROL_HEIGHT },
  results: { flex: 1 },
});
