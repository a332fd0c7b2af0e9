import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { ANIMATION_IDS, COMPLETION_DURATION_MS } from '@/constants/animations';

import { buildDatasetTracker } from '../support/builders';
import {
  advanceTime,
  holdToLog,
  launchApp,
  openDetail,
  openSettings,
  pressButton,
  pressElement,
  selectOption,
} from '../support/launch-app';
import { getButton, getOption } from '../support/queries';

const trackers = [buildDatasetTracker('Water ferns')];

const queryOverlay = (testId) => screen.queryByTestId(testId, { includeHiddenElements: true });
const getEffectId = () => queryOverlay(/^effect-/)?.props.testID.replace('effect-', '') ?? null;

function setReduceMotion(isEnabled) {
  jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValue(isEnabled);
}

async function openStyleScreen(settings) {
  await openSettings({ trackers, settings });
  await pressButton(/^Style,/);
}

async function toggleAnimation() {
  await pressElement(screen.getByRole('switch', { name: 'Completion animation' }));
}

beforeEach(() => setReduceMotion(false));

describe('a log', () => {
  test.each(ANIMATION_IDS)('plays %s on the card when it is the style', async (animationId) => {
    await launchApp({ trackers, settings: { animationId } });

    await holdToLog('water-ferns');

    expect(getEffectId()).toBe(animationId);
  });

  test('plays the style on the ring in Detail', async () => {
    await launchApp({ trackers, settings: { animationId: 'sweep' } });
    await openDetail('water-ferns');

    await holdToLog('log-button');

    expect(getEffectId()).toBe('sweep');
  });

  test('removes the animation after COMPLETION_DURATION_MS', async () => {
    await launchApp({ trackers });
    await holdToLog('water-ferns');

    await advanceTime(COMPLETION_DURATION_MS);

    expect(queryOverlay('completion-animation')).toBeNull();
  });

  test('plays only the fade after the switch in Settings is turned off', async () => {
    await launchApp({ trackers });
    await pressButton('Settings');
    await toggleAnimation();
    await pressButton('Back');

    await holdToLog('water-ferns');

    expect(queryOverlay('completion-animation')).not.toBeNull();
    expect(getEffectId()).toBeNull();
  });

  test('plays only the fade when Reduce Motion is turned on after launch', async () => {
    await launchApp({ trackers });
    setReduceMotion(true);

    await holdToLog('water-ferns');

    expect(queryOverlay('completion-animation')).not.toBeNull();
    expect(getEffectId()).toBeNull();
  });
});

describe('the style screen', () => {
  test('plays a style when it is selected', async () => {
    await openStyleScreen();

    await selectOption('Sweep');

    expect(getEffectId()).toBe('sweep');
  });

  test('saves the selected style', async () => {
    await openStyleScreen();

    await selectOption('Sweep');
    await pressButton('Back');

    expect(getButton('Style, Sweep')).toBeOnTheScreen();
  });

  test('previews a locked style without selecting it', async () => {
    await openStyleScreen();

    await pressButton('Preview Leaves');

    expect(getEffectId()).toBe('leaves');
    expect(getOption('Ripple')).toBeChecked();
  });

  test('selects a locked style after a purchase', async () => {
    await openStyleScreen();

    await selectOption('Leaves, Premium');
    await pressButton('Continue');

    expect(getOption('Leaves')).toBeChecked();
  });

  test('keeps a premium style selected after a lapse and locks the others', async () => {
    await openStyleScreen({ animationId: 'bubbles' });

    expect(getOption('Bubbles')).toBeChecked();
    expect(getOption('Leaves, Premium')).not.toBeChecked();
  });

  test('previews the fade when the animation is turned off', async () => {
    await openStyleScreen();

    await toggleAnimation();

    expect(getButton('Replay Plain fade')).toBeOnTheScreen();
  });

  test('explains Reduce Motion and plays no effect', async () => {
    setReduceMotion(true);
    await openStyleScreen();

    await selectOption('Sweep');

    expect(screen.getByText('Reduce Motion is on')).toBeOnTheScreen();
    expect(getEffectId()).toBeNull();
  });
});
