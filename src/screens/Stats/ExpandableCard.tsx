import { Fragment, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Sheet } from '../../components/overlays/Sheet';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { GUTTER, SPACING } from '../../theme/tokens';

const PREVIEW_ROW_COUNT = 5;

interface ExpandableCardProps<Entry> {
  title: string;
  detail?: string;
  emptyMessage: string;
  entries: readonly Entry[];
  getKey: (entry: Entry) => string;
  renderEntry: (entry: Entry) => ReactElement;
  /** Drawn between the title and the rows. */
  children?: ReactNode;
}

/** Shows the first few of `entries`, and all of them in a sheet. */
export function ExpandableCard<Entry>({
  title,
  detail,
  emptyMessage,
  entries,
  getKey,
  renderEntry,
  children,
}: ExpandableCardProps<Entry>) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const count = entries.length;
  const hasMore = count > PREVIEW_ROW_COUNT;
  return (
    <Card style={[styles.card, hasMore && styles.withButton]}>
      <SectionHeader title={title} detail={count > 0 ? detail : undefined} />
      {children}
      {count === 0 ? (
        <Text variant="subhead" color="muted">
          {emptyMessage}
        </Text>
      ) : (
        <View>
          {entries.slice(0, PREVIEW_ROW_COUNT).map(entry => (
            <Fragment key={getKey(entry)}>{renderEntry(entry)}</Fragment>
          ))}
          {hasMore && (
            <TextButton
              label={t('stats.showAll', { count })}
              aria-label={t('stats.showAllLabel', { title, count })}
              onPress={() => setIsSheetOpen(true)}
            />
          )}
        </View>
      )}
      <Sheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={title}
        message={detail}
        layout="fixed"
      >
        <FlatList
          // The rows have no control, so a keyboard scrolls the list itself.
          tabIndex={0}
          data={entries}
          keyExtractor={getKey}
          renderItem={({ item }) => renderEntry(item)}
          initialNumToRender={24}
          alwaysBounceVertical={false}
          contentContainerStyle={styles.list}
        />
      </Sheet>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  withButton: { paddingBottom: SPACING.xs },
  list: { paddingHorizontal: GUTTER, paddingBottom: SPACING.sm },
});
