import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import { TextField } from '../TextField';
import { DialogCard } from './DialogCard';

export interface TextPromptOptions {
  title: string;
  message?: string;
  /** The label of the field. */
  label: string;
  initialValue?: string;
  placeholder?: string;
  /** Defaults to "Save". */
  confirmLabel?: string;
  isDestructive?: boolean;
  characterLimit?: number;
  autoCapitalize?: TextInputProps['autoCapitalize'];
  multiline?: boolean;
  /** Returns the message that refuses the trimmed text, or null to accept it. */
  validate?: (text: string) => string | null;
}

interface TextPromptProps extends TextPromptOptions {
  /** Receives the trimmed text, or null if the user cancels. */
  onResolve: (text: string | null) => void;
}

export function TextPrompt({
  title,
  message,
  initialValue = '',
  confirmLabel,
  isDestructive = false,
  validate,
  onResolve,
  ...fieldProps
}: TextPromptProps) {
  const { t } = useTranslation();
  const [text, setText] = useState(initialValue);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const error = validate?.(text.trim());

  function handleSubmit() {
    setHasSubmitted(true);
    if (!error) {
      onResolve(text.trim());
    }
  }

  return (
    <DialogCard
      title={title}
      message={message}
      actions={[
        {
          label: confirmLabel ?? t('common.save'),
          variant: isDestructive ? 'destructive' : 'primary',
          onPress: handleSubmit,
        },
        {
          label: t('common.cancel'),
          variant: 'neutral',
          onPress: () => onResolve(null),
        },
      ]}
    >
      <TextField
        {...fieldProps}
        autoFocus
        autoCorrect={false}
        enterKeyHint="done"
        submitBehavior="submit"
        value={text}
        error={hasSubmitted ? error : null}
        onChangeText={setText}
        onSubmitEditing={handleSubmit}
      />
    </DialogCard>
  );
}
