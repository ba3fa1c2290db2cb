import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { toggleItem } from '../../domain/toggleItem';
import { SPACING } from '../../theme/tokens';
import { Button } from '../Button';
import { OptionList, type Option, type OptionValue } from './OptionList';
import { Sheet } from './Sheet';

interface BaseOptionSheetProps<Value extends OptionValue> {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  message?: string;
  options: readonly Option<Value>[];
  /** Adds a search field and makes the sheet full height. */
  searchPlaceholder?: string;
  /** Shown when `options` is empty. */
  emptyMessage?: string;
}

interface OptionSheetProps<
  Value extends OptionValue,
> extends BaseOptionSheetProps<Value> {
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** Picks one option, then closes. */
export function OptionSheet<Value extends OptionValue>({
  options,
  value,
  onChange,
  searchPlaceholder,
  emptyMessage,
  ...sheetProps
}: OptionSheetProps<Value>) {
  return (
    <Sheet {...sheetProps} layout="fixed" isFullHeight={!!searchPlaceholder}>
      <OptionList
        role="radio"
        options={options}
        selectedValues={value === undefined ? [] : [value]}
        searchPlaceholder={searchPlaceholder}
        emptyMessage={emptyMessage}
        onPress={pressedValue => {
          sheetProps.onClose();
          onChange(pressedValue);
        }}
      />
    </Sheet>
  );
}

interface MultiOptionSheetProps<
  Value extends OptionValue,
> extends BaseOptionSheetProps<Value> {
  values: readonly Value[];
  onChange: (values: Value[]) => void;
}

/** Picks any number of options and reports each change at once. */
export function MultiOptionSheet<Value extends OptionValue>({
  options,
  values,
  onChange,
  searchPlaceholder,
  emptyMessage,
  ...sheetProps
}: MultiOptionSheetProps<Value>) {
  const { t } = useTranslation();
  return (
    <Sheet
      {...sheetProps}
      layout="fixed"
      isFullHeight={!!searchPlaceholder}
      footer={
        <View style={styles.buttons}>
          <Button
            label={t('common.clear')}
            variant="neutral"
            isDisabled={values.length === 0}
            onPress={() => onChange([])}
            style={styles.button}
          />
          <Button
            label={t('common.done')}
            onPress={sheetProps.onClose}
            style={styles.button}
          />
        </View>
      }
    >
      <OptionList
        role="checkbox"
        options={options}
        selectedValues={values}
        searchPlaceholder={searchPlaceholder}
        emptyMessage={emptyMessage}
        onPress={pressedValue => onChange(toggleItem(values, pressedValue))}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: SPACING.md },
  button: { flex: 1 },
});
