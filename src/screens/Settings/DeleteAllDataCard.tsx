import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { RaisedCard } from '../../components/RaisedCard';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useDialogs } from '../../hooks/useDialogs';
import { useSubmit } from '../../hooks/useSubmit';
import { deleteAllData } from '../../store/actions/deleteAllData';
import { useDiary } from '../../store/DiaryContext';
import { getAllPlaces } from '../../store/selectors';
import { useIsPro } from '../../store/useIsPro';
import { useTheme } from '../../theme/ThemeProvider';
import { SPACING } from '../../theme/tokens';

const CONFIRMATION_WORD = 'DELETE';

export function DeleteAllDataCard() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const diary = useDiary();
  const isPro = useIsPro();
  const { promptText, showNotice } = useDialogs();

  // The deletion returns the app to onboarding, and the notice outlives this screen.
  const { submit: runDeletion, isBusy: isDeleting } = useSubmit(async () => {
    const { isComplete } = await deleteAllData(diary);
    await showNotice(
      isComplete
        ? {
            title: t('settings.deleteAll.done.title'),
            message: t(
              isPro
                ? 'settings.deleteAll.done.proMessage'
                : 'settings.deleteAll.done.message',
            ),
          }
        : {
            title: t('settings.deleteAll.incomplete.title'),
            message: t('settings.deleteAll.incomplete.message'),
          },
    );
  }, t('settings.deleteAll.failed'));

  const { submit: confirmDeletion } = useSubmit(async () => {
    const places = getAllPlaces(diary.store.getState());
    const visitCount = places.reduce((sum, place) => sum + place.visitCount, 0);
    const text = await promptText({
      title: t('settings.deleteAll.title'),
      message: t('settings.deleteAll.message', {
        places: t('common.placeCount', { count: places.length }),
        visits: t('common.visitCount', { count: visitCount }),
      }),
      label: t('settings.deleteAll.fieldLabel', { word: CONFIRMATION_WORD }),
      confirmLabel: t('settings.deleteAll.confirm'),
      isDestructive: true,
      autoCapitalize: 'characters',
      validate: typedText =>
        typedText === CONFIRMATION_WORD
          ? null
          : t('settings.deleteAll.mismatch', { word: CONFIRMATION_WORD }),
    });
    if (text !== null) {
      runDeletion();
    }
  });

  return (
    <View style={styles.container}>
      <RaisedCard padding="none">
        <Touchable
          onPress={confirmDeletion}
          isDisabled={isDeleting}
          style={styles.button}
        >
          {isDeleting && <ActivityIndicator aria-hidden color={colors.error} />}
          <Text
            variant="headline"
            color="error"
            align="center"
            style={styles.label}
          >
            {t(
              isDeleting
                ? 'settings.deleteAll.busyLabel'
                : 'settings.deleteAll.label',
            )}
          </Text>
        </Touchable>
      </RaisedCard>
      <Text variant="caption" color="muted" align="center">
        {t(isPro ? 'settings.deleteAll.proHint' : 'settings.deleteAll.hint')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.md },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.lg,
  },
  label: { flexShrink: 1 },
});
