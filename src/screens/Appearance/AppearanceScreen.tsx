import { useTranslation } from 'react-i18next';
import { AppIconImage } from '../../components/AppIconImage';
import { NavigationHeader } from '../../components/NavigationHeader';
import { Screen } from '../../components/Screen';
import {
  APP_ICON_NAMES,
  THEME_NAMES,
  type AppIconName,
  type ThemeName,
} from '../../domain/appearance';
import { useSubmit } from '../../hooks/useSubmit';
import type { RootScreenProps } from '../../navigation/types';
import { changeAppIcon, changeTheme } from '../../store/actions/appearance';
import { useDiary, useDiaryState } from '../../store/DiaryContext';
import { useIsPro } from '../../store/useIsPro';
import { useTheme } from '../../theme/ThemeProvider';
import { AppearanceOption } from './AppearanceOption';
import { OptionGroup } from './OptionGroup';
import { ThemePreview } from './ThemePreview';

export function AppearanceScreen({
  navigation,
}: RootScreenProps<'Appearance'>) {
  const { t } = useTranslation();
  const diary = useDiary();
  const isPro = useIsPro();
  const icon = useDiaryState(state => state.settings.icon);
  // A lapse suspends the chosen theme, while the home screen keeps its icon.
  const activeTheme = useTheme().name;
  const isLocked = (name: ThemeName | AppIconName) =>
    !isPro && name !== 'classic';

  const { submit: selectTheme } = useSubmit(async (name: ThemeName) => {
    if (isLocked(name)) {
      navigation.navigate('Paywall', { feature: 'themes' });
      return;
    }
    diary.services.haptics.trigger('selection');
    await changeTheme(diary, name);
  });

  const { submit: selectIcon } = useSubmit(async (name: AppIconName) => {
    if (name === icon) {
      return;
    }
    if (isLocked(name)) {
      navigation.navigate('Paywall', { feature: 'icons' });
      return;
    }
    diary.services.haptics.trigger('selection');
    await changeAppIcon(diary, name);
  }, t('settings.appearance.iconFailed'));

  return (
    <Screen
      header={<NavigationHeader title={t('settings.appearance.title')} />}
    >
      <OptionGroup
        title={t('settings.appearance.theme')}
        hint={t('settings.appearance.themeHint')}
      >
        {THEME_NAMES.map(name => (
          <AppearanceOption
            key={name}
            name={name}
            kind="theme"
            isSelected={name === activeTheme}
            isLocked={isLocked(name)}
            onPress={() => selectTheme(name)}
          >
            <ThemePreview themeName={name} />
          </AppearanceOption>
        ))}
      </OptionGroup>
      <OptionGroup
        title={t('settings.appearance.icon')}
        hint={t(`settings.appearance.iconHint.${diary.services.platform}`)}
      >
        {APP_ICON_NAMES.map(name => (
          <AppearanceOption
            key={name}
            name={name}
            kind="icon"
            isSelected={name === icon}
            isLocked={name !== icon && isLocked(name)}
            onPress={() => selectIcon(name)}
          >
            <AppIconImage name={name} size={64} />
          </AppearanceOption>
        ))}
      </OptionGroup>
    </Screen>
  );
}
