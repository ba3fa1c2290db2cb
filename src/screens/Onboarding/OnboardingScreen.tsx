import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppIconImage } from '../../components/AppIconImage';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { useAndroidBackButton } from '../../hooks/useAndroidBackButton';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useSubmit } from '../../hooks/useSubmit';
import { useServices } from '../../services/ServicesContext';
import type { PagerHandle } from '../../services/views';
import { completeOnboarding } from '../../store/actions/settings';
import { useDiary } from '../../store/DiaryContext';
import { GUTTER, SPACING } from '../../theme/tokens';
import { JournalArt } from './JournalArt';
import { LocationArt } from './LocationArt';
import { MapArt } from './MapArt';
import { OnboardingPage } from './OnboardingPage';
import { PageDots } from './PageDots';
import { RankingArt } from './RankingArt';

const CARDS = [
  { topic: 'map', Art: MapArt },
  { topic: 'ranking', Art: RankingArt },
  { topic: 'journal', Art: JournalArt },
] as const;

function CardPager({ onFinish }: { onFinish: () => void }) {
  const { t } = useTranslation();
  const { Pager } = useServices().views;
  const pagerRef = useRef<PagerHandle>(null);
  const [pageIndex, setPageIndex] = useState(0);
  const isLastPage = pageIndex === CARDS.length - 1;
  const showNextPage = () => pagerRef.current?.setPage(pageIndex + 1);
  const showPreviousPage = () => pagerRef.current?.setPage(pageIndex - 1);
  useAndroidBackButton(showPreviousPage, pageIndex > 0);

  return (
    <>
      <Pager ref={pagerRef} onPageChange={setPageIndex} style={styles.pager}>
        {CARDS.map(({ topic, Art }) => (
          <OnboardingPage key={topic} topic={topic}>
            <Art />
          </OnboardingPage>
        ))}
      </Pager>
      <View style={styles.footer}>
        <PageDots pageIndex={pageIndex} pageCount={CARDS.length} />
        <Button
          label={t(isLastPage ? 'onboarding.getStarted' : 'onboarding.next')}
          onPress={isLastPage ? onFinish : showNextPage}
        />
      </View>
    </>
  );
}

/** App Store guidelines allow only one button before the system's prompt, where the user can decline. */
function LocationRequest() {
  const { t } = useTranslation();
  const diary = useDiary();
  const { submit, isBusy } = useSubmit(async () => {
    await diary.services.geolocation.requestPermission();
    await completeOnboarding(diary);
  });
  return (
    <>
      <OnboardingPage topic="location">
        <LocationArt />
      </OnboardingPage>
      <View style={styles.footer}>
        <Button label={t('common.continue')} isBusy={isBusy} onPress={submit} />
      </View>
    </>
  );
}

export function OnboardingScreen() {
  const { t } = useTranslation();
  const bottomInset = useBottomInset();
  const [hasSeenCards, setHasSeenCards] = useState(false);
  const finishCards = () => setHasSeenCards(true);
  useAndroidBackButton(() => setHasSeenCards(false), hasSeenCards);

  return (
    <Screen
      layout="fixed"
      contentStyle={{ paddingBottom: bottomInset }}
      header={
        <View style={styles.header}>
          <View style={styles.brand}>
            <AppIconImage name="classic" size={28} />
            <Text variant="section" maxFontSizeMultiplier={1.5}>
              {t('common.appName')}
            </Text>
          </View>
          {!hasSeenCards && (
            <TextButton
              label={t('common.skip')}
              align="end"
              onPress={finishCards}
            />
          )}
        </View>
      }
    >
      {hasSeenCards ? (
        <LocationRequest />
      ) : (
        <CardPager onFinish={finishCards} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: GUTTER,
  },
  brand: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  pager: { flex: 1 },
  footer: {
    gap: SPACING.xl,
    paddingVertical: SPACING.md,
    paddingHorizontal: GUTTER,
  },
});
