import { faHeart as faHeartOutline } from '@fortawesome/free-regular-svg-icons/faHeart';
import { faHeart } from '@fortawesome/free-solid-svg-icons/faHeart';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FieldError } from '../../components/FieldError';
import { IconButton } from '../../components/IconButton';
import { Tag } from '../../components/Tag';
import { TextInput } from '../../components/TextInput';
import { Touchable } from '../../components/Touchable';
import { MAX_DISH_NAME_LENGTH } from '../../domain/visit';
import { useLargeText } from '../../hooks/useLargeText';
import { useNarrowWindow } from '../../hooks/useNarrowWindow';
import { SPACING } from '../../theme/tokens';
import type { VisitFormControl } from './useVisitForm';

interface DishRowProps {
  control: VisitFormControl;
  index: number;
  onRemove: () => void;
  onSubmit: () => void;
}

export function DishRow({ control, index, onRemove, onSubmit }: DishRowProps) {
  const { t } = useTranslation();
  const isNarrowWindow = useNarrowWindow();
  const isStacked = useLargeText() || isNarrowWindow;
  const { field: nameField, fieldState } = useController({
    control,
    name: `dishes.${index}.name`,
  });
  const { field: againField } = useController({
    control,
    name: `dishes.${index}.again`,
  });
  const inputLabel = t('visitEditor.dishes.name', { number: index + 1 });
  const name = nameField.value.trim() || inputLabel;

  const againToggle = (
    <Touchable
      role="checkbox"
      aria-checked={againField.value}
      aria-label={t('visitEditor.dishes.againLabel', { name })}
      onPress={() => againField.onChange(!againField.value)}
      style={styles.toggle}
    >
      <Tag
        label={t('visitEditor.dishes.again')}
        icon={againField.value ? faHeart : faHeartOutline}
        tone={againField.value ? 'been' : 'neutral'}
      />
    </Touchable>
  );

  return (
    <View>
      <View style={styles.row}>
        <TextInput
          ref={nameField.ref}
          aria-label={inputLabel}
          placeholder={t('visitEditor.dishes.placeholder')}
          enterKeyHint="next"
          submitBehavior="submit"
          value={nameField.value}
          onChangeText={nameField.onChange}
          onBlur={nameField.onBlur}
          onSubmitEditing={onSubmit}
          style={styles.input}
        />
        {!isStacked && againToggle}
        <IconButton
          icon={faXmark}
          label={t('visitEditor.dishes.remove', { name })}
          variant="plain"
          color="muted"
          size={32}
          onPress={onRemove}
          style={styles.removeButton}
        />
      </View>
      {isStacked && <View style={styles.line}>{againToggle}</View>}
      {fieldState.error && (
        <View style={styles.line}>
          <FieldError
            message={t('visitEditor.tooLong', { limit: MAX_DISH_NAME_LENGTH })}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  input: { marginRight: SPACING.sm },
  toggle: { alignSelf: 'flex-start', justifyContent: 'center' },
  removeButton: { marginRight: -SPACING.md },
  line: { paddingBottom: SPACING.sm },
});
