import { faArrowUpFromBracket } from '@fortawesome/free-solid-svg-icons/faArrowUpFromBracket';
import { faChevronLeft } from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import type { Recap } from '../../domain/recap';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useSubmit } from '../../hooks/useSubmit';
import { useServices } from '../../services/ServicesContext';
import type { PagerHandle } from '../../services/views';
import { shareRecapCard } from '../../store/actions/shareRecapCard';
import { useDiary } from '../../store/DiaryContext';
import { CONTROL_HEIGHT, GUTTER, SPACING } from '../../theme/tokens';
import { PageIndicator } from './PageIndicator';
import { RecapHeader } from './RecapHeader';
import { RecapPage } from './RecapPage';

interface RecapViewerProps {
  /** Has at least one card. */
  recap: Recap;
  yearChip: ReactNode;
}

export function RecapViewer({ recap, yearChip }: RecapViewerProps) {
  const { t } = useTranslation();
  const diary = useDiary();
  const { Pager } = useServices().views;
  const bottomInset = useBottomInset();
  const pagerRef = useRef<PagerHandle>(null);
  const currentCardRef = useRef<View>(null);
  const [pageIndex, setPageIndex] = useState(0);
  const { year, cards } = recap;

  const positionLabel = t('recap.position', {
    position: pageIndex + 1,
    total: cards.length,
    subject: t(`recap.${cards[pageIndex]?.kind ?? 'visits'}.subject`),
  });
  useAnnouncement(positionLabel);

  const { submit: shareCard, isBusy } = useSubmit(async () => {
    if (currentCardRef.current) {
      await shareRecapCard(diary, currentCardRef.current, year);
    }
  }, t('recap.shareFailed'));

  function movePage(step: -1 | 1) {
    if (cards[pageIndex + step]) {
      pagerRef.current?.setPage(pageIndex + step);
    }
  }

  return (
    <Screen
      layout="fixed"
      header={
        <RecapHeader>
          {yearChip}
          <PageIndicator
            pageIndex={pageIndex}
            pageCount={cards.length}
            label={positionLabel}
          />
        </RecapHeader>
      }
    >
      <Pager ref={pagerRef} style={styles.fill} onPageChange={setPageIndex}>
        {cards.map((card, index) => (
          <RecapPage
            key={card.kind}
            card={card}
            year={year}
            isCurrent={index === pageIndex}
            captureRef={index === pageIndex ? currentCardRef : undefined}
            onMove={movePage}
          />
        ))}
      </Pager>
      <View
        style={[styles.actions, { paddingBottom: SPACING.md + bottomInset }]}
      >
        <IconButton
          icon={faChevronLeft}
          label={t('recap.previous')}
          shape="square"
          size={CONTROL_HEIGHT}
          isDisabled={pageIndex === 0}
          onPress={() => movePage(-1)}
        />
        <Button
          label={t('common.share')}
          icon={faArrowUpFromBracket}
          variant="inverse"
          isBusy={isBusy}
          onPress={shareCard}
          style={styles.fill}
        />
        <IconButton
          icon={faChevronRight}
          label={t('recap.next')}
          shape="square"
          size={CONTROL_HEIGHT}
          isDisabled={pageIndex === cards.length - 1}
          onPress={() => movePage(1)}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  actions: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    paddingHorizontal: GUTTER,
  },
});
