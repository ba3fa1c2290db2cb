import { useTranslation } from 'react-i18next';
import { containsListLink } from '../domain/decodeListLink';
import { useDialogs } from './useDialogs';
import { useSubmit } from './useSubmit';

/** Returns a function that asks for a text with a list link and passes it to `onPaste`. */
export function usePasteListLink(onPaste: (text: string) => void): () => void {
  const { t } = useTranslation();
  const { promptText } = useDialogs();
  const { submit } = useSubmit(async () => {
    const pastedText = await promptText({
      title: t('lists.paste.title'),
      message: t('lists.paste.message'),
      label: t('lists.paste.label'),
      confirmLabel: t('lists.paste.confirm'),
      autoCapitalize: 'none',
      multiline: true,
      validate: text =>
        containsListLink(text) ? null : t('lists.paste.missing'),
    });
    if (pastedText !== null) {
      onPaste(pastedText);
    }
  });
  return submit;
}
