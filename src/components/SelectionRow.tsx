import { joinWithCommas } from '../i18n/placeFormatters';
import { CheckIndicator } from './CheckIndicator';
import { ROW_STYLE, RowContent, type RowContentProps } from './RowContent';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SelectionRowProps extends RowContentProps {
  role: 'checkbox' | 'radio';
  isChecked: boolean;
  onPress: () => void;
  /** Muted text before the indicator, such as a count. */
  detail?: string;
}

export function SelectionRow({
  role,
  isChecked,
  onPress,
  detail,
  ...contentProps
}: SelectionRowProps) {
  return (
    <Touchable
      role={role}
      aria-label={joinWithCommas([
        contentProps.label,
        contentProps.description,
        detail,
      ])}
      aria-checked={isChecked}
      onPress={onPress}
      style={ROW_STYLE}
    >
      <RowContent {...contentProps} />
      {detail ? (
        <Text variant="subhead" color="muted" isTabular>
          {detail}
        </Text>
      ) : null}
      <CheckIndicator isChecked={isChecked} isRound={role === 'radio'} />
    </Touchable>
  );
}
