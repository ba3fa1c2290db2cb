import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from '../../components/Divider';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { NavigationHeader } from '../../components/NavigationHeader';
import { PersonAvatar } from '../../components/PersonAvatar';
import { RecyclingList } from '../../components/RecyclingList';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { sortPeopleByName, type Person } from '../../domain/person';
import { useBottomInset } from '../../hooks/useBottomInset';
import type { RootScreenProps } from '../../navigation/types';
import { useDiaryState } from '../../store/DiaryContext';
import { getPersonVisitCounts } from '../../store/queries/counts';
import { useVisitQuery } from '../../store/useVisitQuery';
import { GUTTER, SPACING } from '../../theme/tokens';
import { PersonMenu } from './PersonMenu';

export function PeopleScreen({ navigation }: RootScreenProps<'People'>) {
  const { t } = useTranslation();
  const bottomInset = useBottomInset();
  const people = useDiaryState(state => state.people);
  const sortedPeople = useMemo(() => sortPeopleByName(people), [people]);
  const visitCounts = useVisitQuery(getPersonVisitCounts);
  const [selectedPerson, setSelectedPerson] = useState<Person | null>(null);
  const header = <NavigationHeader title={t('people.title')} />;

  if (people.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          emojis={['🍕', '🥂', '🥟']}
          title={t('people.empty.title')}
          message={t('people.empty.message')}
          action={{
            label: t('common.logVisit'),
            onPress: () => navigation.navigate('VisitEditor'),
          }}
        />
      </Screen>
    );
  }

  function renderPerson({ item: person }: { item: Person }) {
    return (
      <View style={styles.row}>
        <ListRow
          leading={<PersonAvatar name={person.name} size={40} />}
          label={person.name}
          description={
            visitCounts.status === 'success'
              ? t('common.visitCount', {
                  count: visitCounts.data.get(person.id) ?? 0,
                })
              : undefined
          }
          onPress={() => setSelectedPerson(person)}
        />
      </View>
    );
  }

  return (
    <Screen header={header} layout="fixed">
      <RecyclingList
        data={sortedPeople}
        keyExtractor={person => person.id}
        renderItem={renderPerson}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={
          <Text variant="subhead" color="muted" style={styles.introduction}>
            {t('people.introduction')}
          </Text>
        }
        contentContainerStyle={{
          paddingHorizontal: GUTTER,
          paddingBottom: bottomInset + SPACING.xl,
        }}
      />
      <PersonMenu
        person={selectedPerson}
        people={sortedPeople}
        onClose={() => setSelectedPerson(null)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.xs },
  introduction: { paddingVertical: SPACING.sm },
});
