import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { faWallet } from '@fortawesome/free-solid-svg-icons/faWallet';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconCircle } from '../../components/IconCircle';
import { ProBadge } from '../../components/ProBadge';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { SPACING } from '../../theme/tokens';

export function LockedSpendingCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card style={styles.card}>
      <SectionHeader title={t('stats.spending.title')}>
        <ProBadge />
      </SectionHeader>
      <View style={styles.summary}>
        <IconCircle icon={faWallet} tone="pro" size={48} />
        <Text variant="subhead" color="muted" style={styles.message}>
          {t('stats.spending.lockedMessage')}
        </Text>
      </View>
      <Button
        label={t('stats.spending.unlock')}
        icon={faLock}
        variant="tinted"
        isCompact
        onPress={() => navigation.navigate('Paywall', { feature: 'spending' })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  message: { flex: 1 },
});
