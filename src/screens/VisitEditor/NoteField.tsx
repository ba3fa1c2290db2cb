import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/TextField';
import { MAX_NOTE_LENGTH } from '../../domain/place';
import type { VisitFormControl } from './useVisitForm';

interface NoteFieldProps {
  control: VisitFormControl;
}

export function NoteField({ control }: NoteFieldProps) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'note' });
  return (
    <TextField
      ref={field.ref}
      label={t('visitEditor.note.label')}
      placeholder={t('visitEditor.note.placeholder')}
      multiline
      characterLimit={MAX_NOTE_LENGTH}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={
        fieldState.error && t('visitEditor.tooLong', { limit: MAX_NOTE_LENGTH })
      }
    />
  );
}
