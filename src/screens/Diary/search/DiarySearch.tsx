import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { SearchField } from '../../../components/SearchField';
import { TextButton } from '../../../components/TextButton';
import { toSearchTerms } from '../../../domain/text';
import { useAndroidBackButton } from '../../../hooks/useAndroidBackButton';
import { GUTTER, SPACING } from '../../../theme/tokens';
import { CenteredContent } from '../CenteredContent';
import { SearchResults } from './SearchResults';

/** Each term is a SQL parameter and a level of the expression tree, and SQLite limits both. */
const MAX_QUERY_LENGTH = 200;

interface DiarySearchProps {
  onClose: () => void;
}

export function DiarySearch({ onClose }: DiarySearchProps) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const query = useDeferredValue(text.trim());
  // Not `memo`, inside which React 19.2 never updates the callback of `useEffectEvent`.
  const results = useMemo(() => <SearchResults query={query} />, [query]);
  useAndroidBackButton(onClose, useIsFocused());

  return (
    <Screen
      layout="fixed"
      header={
        <View style={styles.header}>
          <SearchField
            autoFocus
            placeholder={t('diary.search.placeholder')}
            maxLength={MAX_QUERY_LENGTH}
            value={text}
            onChangeText={setText}
            style={styles.field}
          />
          <TextButton label={t('common.cancel')} onPress={onClose} />
        </View>
      }
    >
      {toSearchTerms(query).length > 0 ? (
        results
      ) : (
        <CenteredContent>
          <EmptyState
            emojis={['🥟', '🔍', '🍕']}
            title={t('diary.search.promptTitle')}
            message={t('diary.search.promptMessage')}
          />
        </CenteredContent>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: GUTTER,
  },
  field: { flex: 1 },
});
