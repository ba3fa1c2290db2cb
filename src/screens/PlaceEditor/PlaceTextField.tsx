import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/TextField';
import type { TextInputProps } from '../../components/TextInput';
import type { PlaceFormControl } from './formControl';

interface PlaceTextFieldProps extends Pick<
  TextInputProps,
  'placeholder' | 'multiline' | 'autoFocus'
> {
  control: PlaceFormControl;
  name: 'name' | 'areaName' | 'note';
  label: string;
  characterLimit: number;
}

export function PlaceTextField({
  control,
  name,
  ...fieldProps
}: PlaceTextFieldProps) {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const errorMessage =
    error?.message === 'required'
      ? t('placeEditor.nameRequired')
      : t('placeEditor.tooLong', { limit: fieldProps.characterLimit });
  const isProse = fieldProps.multiline ?? false;
  return (
    <TextField
      {...fieldProps}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error && errorMessage}
      autoCapitalize={isProse ? 'sentences' : 'words'}
      autoCorrect={isProse}
      enterKeyHint={isProse ? undefined : 'done'}
    />
  );
}
