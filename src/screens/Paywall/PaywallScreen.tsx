import { useState } from 'react';
import type { RootScreenProps } from '../../navigation/types';
import { useActivePlan } from '../../store/useActivePlan';
import { ThemeProvider } from '../../theme/ThemeProvider';
import { PlanConfirmation } from './PlanConfirmation';
import { PlanOffer } from './PlanOffer';
import { usePurchase } from './usePurchase';

export function PaywallScreen({
  navigation,
  route,
}: RootScreenProps<'Paywall'>) {
  const feature = route.params?.feature;
  const activePlan = useActivePlan();
  const [initialPlan] = useState(activePlan);
  const purchase = usePurchase(activePlan);
  // The plan also changes through a restore or a pending purchase that completes.
  const isConfirmed =
    activePlan !== initialPlan ||
    activePlan === 'lifetime' ||
    purchase.status === 'purchased';

  return (
    <ThemeProvider themeName="classic" scheme="dark">
      {activePlan !== null && isConfirmed ? (
        <PlanConfirmation
          feature={feature}
          initialPlan={initialPlan}
          activePlan={activePlan}
          onDone={() => navigation.goBack()}
        />
      ) : (
        <PlanOffer
          feature={feature}
          activePlan={activePlan}
          purchase={purchase}
        />
      )}
    </ThemeProvider>
  );
}
