import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LAYOUT } from '@/constants/layout';
import type { PaywallReason } from '@/constants/routes';
import { useAppState } from '@/hooks/use-app';
import { getPaywallHeading } from '@/lib/premium/paywall-heading';
import { getPaymentTerms, PRODUCT_IDS, type ProductId } from '@/lib/premium/plans';
import { selectActiveTrackers } from '@/store/selectors';

import { AppText } from '../base/app-text';
import { Banner } from '../base/banner';
import { Button } from '../base/button';
import { ScreenScrollView } from '../layout/screen';
import { LegalLinks } from './legal-links';
import { NOTICES } from './notices';
import { PaywallHero } from './paywall-hero';
import { PlanOption, PlanOptionSkeleton } from './plan-option';
import { useProducts } from './use-products';
import type { StoreRequests } from './use-store-requests';

interface PaywallOfferProps {
  reason: PaywallReason;
  requests: StoreRequests;
}

export function PaywallOffer({ reason, requests }: PaywallOfferProps): ReactNode {
  const activeTrackerCount = useAppState((state) => selectActiveTrackers(state).length);
  const isPurchasePending = useAppState((state) => state.isPurchasePending);
  const { products, reload } = useProducts();
  const [selectedId, setSelectedId] = useState<ProductId>('yearly');
  const plans = Array.isArray(products) ? products : [];
  const selectedPlan = plans.find(({ id }) => id === selectedId) ?? plans[0];
  const { activeRequest, purchaseNotice } = requests;
  const notice = purchaseNotice ?? (isPurchasePending ? NOTICES.pending : null);

  return (
    <ScreenScrollView contentContainerStyle={styles.content}>
      <PaywallHero {...getPaywallHeading(reason, activeTrackerCount)} />
      {products === 'loading' && (
        <View accessible role="progressbar" aria-label="Loading plans" style={styles.plans}>
          {PRODUCT_IDS.map((id) => (
            <PlanOptionSkeleton key={id} />
          ))}
        </View>
      )}
      {products === 'unavailable' && (
        <>
          <Banner {...NOTICES.unavailable} />
          <Button label="Try again" kind="secondary" icon="refresh-cw" onPress={reload} />
        </>
      )}
      {selectedPlan && (
        <>
          <View role="radiogroup" aria-label="Plans" style={styles.plans}>
            {plans.map((product) => (
              <PlanOption
                key={product.id}
                product={product}
                isSelected={product === selectedPlan}
                isDisabled={activeRequest !== null}
                onSelect={() => setSelectedId(product.id)}
              />
            ))}
          </View>
          {notice && <Banner {...notice} />}
          <Button
            label="Continue"
            isBusy={activeRequest === 'purchase'}
            onPress={() => requests.purchase(selectedPlan.id)}
          />
          <AppText variant="bodySmall" tone="textMuted" isCentered>
            {getPaymentTerms(selectedPlan)}
          </AppText>
        </>
      )}
      <LegalLinks />
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: LAYOUT.cardGap },
  plans: { gap: LAYOUT.cardGap },
});
