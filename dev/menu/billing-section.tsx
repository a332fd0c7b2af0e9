import { useState, type ReactNode } from 'react';

import type { EntitlementSource, FakeBilling } from '../FakeBilling';
import { MenuButton, MenuSection, MenuSwitch, MenuText } from './menu-controls';

type Switches = Pick<FakeBilling, 'latencyMs' | 'isOffline' | 'refusal' | 'isApprovalRequired'>;

const LATENCIES_MS = [2000, 12_000];
const REFUSALS = ['cancelled', 'failed'] as const;
const SOURCE_LABELS: [EntitlementSource, string][] = [
  ['monthly', 'Grant monthly'],
  ['yearly', 'Grant yearly'],
  ['lifetime', 'Grant lifetime'],
  ['family', 'Join a family plan'],
  ['none', 'Lapse'],
];

export function BillingSection({ billing }: { billing: FakeBilling }): ReactNode {
  const [snapshot, setSnapshot] = useState({ ...billing });

  function setSwitches(changes: Partial<Switches>): void {
    setSnapshot({ ...Object.assign(billing, changes) });
  }

  function setSource(source: EntitlementSource): void {
    billing.setEntitlementSource(source);
    setSnapshot({ ...billing });
  }

  function approvePurchase(): void {
    billing.approvePendingPurchase();
    setSnapshot({ ...billing });
  }

  return (
    <MenuSection title="Store">
      <MenuText>Entitlement: {snapshot.entitlement.source}</MenuText>
      <MenuSwitch
        label="Store offline"
        value={snapshot.isOffline}
        onChange={(isOffline) => setSwitches({ isOffline })}
      />
      {LATENCIES_MS.map((latencyMs) => (
        <MenuSwitch
          key={latencyMs}
          label={`Latency of ${latencyMs / 1000} s`}
          value={snapshot.latencyMs === latencyMs}
          onChange={(isOn) => setSwitches({ latencyMs: isOn ? latencyMs : 0 })}
        />
      ))}
      {REFUSALS.map((refusal) => (
        <MenuSwitch
          key={refusal}
          label={`Refuse as ${refusal}`}
          value={snapshot.refusal === refusal}
          onChange={(isOn) => setSwitches({ refusal: isOn ? refusal : null })}
        />
      ))}
      <MenuSwitch
        label="Leave purchases pending"
        value={snapshot.isApprovalRequired}
        onChange={(isApprovalRequired) => setSwitches({ isApprovalRequired })}
      />
      <MenuButton label="Approve the pending purchase" onPress={approvePurchase} />
      {SOURCE_LABELS.map(([source, label]) => (
        <MenuButton key={source} label={label} onPress={() => setSource(source)} />
      ))}
    </MenuSection>
  );
}
