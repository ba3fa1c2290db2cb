import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { toSearchKey, toSearchTerms } from '../../domain/text';
import { GUTTER, SPACING } from '../../theme/tokens';
import { Emoji } from '../Emoji';
import { SearchField } from '../SearchField';
import { SelectionRow } from '../SelectionRow';
import { Text } from '../Text';

export type OptionValue = string | number | null;

export interface Option<Value extends OptionValue> {
  value: Value;
  label: string;
  description?: string;
  /** Muted trailing text, such as a count. */
  detail?: string;
  emoji?: string;
  leading?: ReactNode;
}

interface OptionListProps<Value extends OptionValue> {
  options: readonly Option<Value>[];
  selectedValues: readonly Value[];
  role: 'checkbox' | 'radio';
  onPress: (value: Value) => void;
  /** Adds a search field over the labels and descriptions. */
  searchPlaceholder?: string;
  /** Shown when `options` is empty. */
  emptyMessage?: string;
}

export function OptionList<Value extends OptionValue>({
  options,
  selectedValues,
  role,
  onPress,
  searchPlaceholder,
  emptyMessage,
}: OptionListProps<Value>) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');

  const matchingOptions = useMemo(() => {
    const terms = toSearchTerms(query);
    if (terms.length === 0) {
      return options;
    }
    return options.filter(({ label, description = '' }) => {
      const searchKey = toSearchKey(`${label} ${description}`);
      return terms.every(term => searchKey.includes(term));
    });
  }, [options, query]);

  return (
    <>
      {searchPlaceholder ? (
        <SearchField
          placeholder={searchPlaceholder}
          value={query}
          onChangeText={setQuery}
          style={styles.search}
        />
      ) : null}
      {/* Unlike FlashList, FlatList takes the height of a short list. */}
      <FlatList
        data={matchingOptions}
        extraData={selectedValues}
        keyExtractor={option => String(option.value)}
        initialNumToRender={16}
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        renderItem={({ item: { value, emoji, leading, ...rowProps } }) => (
          <SelectionRow
            {...rowProps}
            role={role}
            leading={emoji ? <Emoji emoji={emoji} size={20} /> : leading}
            isChecked={selectedValues.includes(value)}
            onPress={() => onPress(value)}
          />
        )}
        ListEmptyComponent={
          <Text
            variant="callout"
            color="muted"
            align="center"
            style={styles.empty}
          >
            {options.length === 0 ? emptyMessage : t('common.noMatches')}
          </Text>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: GUTTER, marginBottom: SPACING.sm },
  list: { paddingHorizontal: GUTTER },
  empty: { padding: SPACING.xl },
});
