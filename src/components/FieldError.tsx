import { faCircleExclamation } from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { InlineIcon } from './InlineIcon';
import { Text } from './Text';

interface FieldErrorProps {
  message: string | null | undefined;
}

/** The message below a control whose value was refused. Renders nothing without one. */
export function FieldError({ message }: FieldErrorProps) {
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <View style={styles.error}>
      <InlineIcon
        icon={faCircleExclamation}
        size={13}
        color="error"
        firstLineVariant="caption"
      />
      <Text role="alert" variant="caption" color="error" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', gap: 6 },
  message: { flex: 1 },
});
