import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import type { IconName } from '../base/icon';
import { ListGroup, ListRow } from '../base/list-group';

interface SetupStep {
  icon: IconName;
  label: string;
  description: string;
}

const IOS_STEPS: SetupStep[] = [
  {
    icon: 'grid',
    label: 'Home Screen',
    description: 'Touch and hold an empty area, tap Edit or +, then add a widget from Awhile.',
  },
  {
    icon: 'lock',
    label: 'Lock Screen',
    description: 'Touch and hold it, tap Customize, then tap the widget area and choose Awhile.',
  },
  {
    icon: 'sliders',
    label: 'Pick its slot',
    description:
      'Touch and hold a small widget and tap Edit Widget, or tap a Lock Screen widget while customizing. Both need iOS 17 or later.',
  },
];

const ANDROID_STEPS: SetupStep[] = [
  {
    icon: 'grid',
    label: 'Home screen',
    description: 'Touch and hold an empty area, tap Widgets, then drag a widget from Awhile.',
  },
  {
    icon: 'sliders',
    label: 'Pick its tracker',
    description:
      'A small widget asks for its tracker when you add it. To change it, touch and hold the widget, or add it again.',
  },
];

export function SetupSteps(): ReactNode {
  const steps = Platform.OS === 'android' ? ANDROID_STEPS : IOS_STEPS;
  return (
    <ListGroup>
      {steps.map((step) => (
        <ListRow key={step.label} {...step} />
      ))}
    </ListGroup>
  );
}
