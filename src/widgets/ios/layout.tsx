import {
  AccessoryWidgetBackground,
  HStack,
  Image,
  Label,
  Link,
  Spacer,
  Text,
  VStack,
  ZStack,
} from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  accessibilityLabel,
  background,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  layoutPriority,
  lineLimit,
  minimumScaleFactor,
  padding,
  shapes,
  widgetURL,
  type ViewModifier,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { JSX } from 'react';

import type { TimelineContent, TimelineProps, TimelineSlot } from './timeline';

/** `slot` is `slot1` to `slot4`. The medium widget has no configuration. */
type SlotConfiguration = { slot: string } | undefined;

/**
 * The layout of every iOS widget family. The `'widget'` directive turns this function into a
 * string that the widget extension evaluates, so it can refer to nothing outside itself except
 * `@expo/ui`, and can use no syntax that needs a Babel helper, such as array spread.
 */
export function renderIosWidget(
  props: TimelineProps,
  environment: WidgetEnvironment<SlotConfiguration>,
): JSX.Element {
  'widget';
  const clearBackground = containerBackground('clear', 'widget');
  if (!props.contentJson) return <Text modifiers={[clearBackground]}>Awhile</Text>;

  const content: TimelineContent = JSON.parse(props.contentJson);
  const family = environment.widgetFamily;
  const colorScheme = environment.colorScheme ?? 'light';
  const colors = content.colors[colorScheme];
  const isAccessory = family.startsWith('accessory');
  const primaryColor = isAccessory ? 'primary' : colors.text;
  const secondaryColor = isAccessory ? 'primary' : colors.textSecondary;
  const fillWidth = frame({ maxWidth: Infinity, alignment: 'leading' });

  function renderFigure(text: string, size: number): JSX.Element {
    const modifiers = [font({ size, weight: 'bold' }), foregroundStyle(primaryColor)];
    const fitModifiers = [lineLimit(1), minimumScaleFactor(0.5), layoutPriority(1)];
    return <Text modifiers={modifiers.concat(fitModifiers)}>{text}</Text>;
  }

  function renderTitle(text: string, lineCount: number): JSX.Element {
    const titleFont = font({ textStyle: 'subheadline', weight: 'semibold' });
    const modifiers = [titleFont, foregroundStyle(primaryColor), lineLimit(lineCount)];
    return <Text modifiers={modifiers.concat(minimumScaleFactor(0.85))}>{text}</Text>;
  }

  function renderCaption(text: string, lineCount: number): JSX.Element {
    const captionFont = font({ textStyle: isAccessory ? 'subheadline' : 'caption' });
    const modifiers = [captionFont, foregroundStyle(secondaryColor), lineLimit(lineCount)];
    return <Text modifiers={modifiers.concat(minimumScaleFactor(0.85))}>{text}</Text>;
  }

  function renderTile(slot: TimelineSlot): JSX.Element {
    const tileColors = slot.colors[colorScheme];
    const tile = background(tileColors.tile, shapes.roundedRectangle({ cornerRadius: 10 }));
    return (
      <ZStack modifiers={[frame({ width: 34, height: 34 }), tile]}>
        <Image systemName={slot.symbol} size={16} color={tileColors.icon} />
      </ZStack>
    );
  }

  function getSlotLabel(slot: TimelineSlot): ViewModifier[] {
    return [accessibilityElement(), accessibilityLabel(`${slot.name}, ${slot.count.sentence}`)];
  }

  function getBackground(tint: string): ViewModifier[] {
    if (isAccessory) return [clearBackground];
    const gradient = {
      type: 'linearGradient' as const,
      colors: [tint, colors.surface],
      startPoint: { x: 0, y: 0.2 },
      endPoint: { x: 1, y: 0.8 },
    };
    const fill = frame({ maxWidth: Infinity, maxHeight: Infinity, alignment: 'leading' });
    // iOS 16 has neither content margins nor container backgrounds.
    return environment.widgetContentMargins
      ? [fill, containerBackground(gradient, 'widget')]
      : [padding({ all: 16 }), fill, background(gradient)];
  }

  function renderNotice(): JSX.Element {
    const modifiers = getBackground(colors.surface);
    if (family === 'accessoryInline')
      return <Text modifiers={modifiers}>{content.notice.title}</Text>;
    if (family === 'accessoryCircular') {
      return (
        <ZStack
          modifiers={modifiers.concat(
            accessibilityElement(),
            accessibilityLabel(content.notice.title),
          )}
        >
          <AccessoryWidgetBackground />
          <Image systemName="circle.dashed" size={26} />
        </ZStack>
      );
    }
    return (
      <VStack alignment="leading" spacing={2} modifiers={modifiers}>
        {!isAccessory && <Image systemName="circle.dashed" size={26} color={secondaryColor} />}
        {!isAccessory && <Spacer minLength={0} />}
        {renderTitle(content.notice.title, 1)}
        {renderCaption(content.notice.message, 2)}
      </VStack>
    );
  }

  function renderCell(slotIndex: number | null): JSX.Element {
    const slot = slotIndex === null ? null : content.slots[slotIndex];
    if (!slot) return <Spacer modifiers={[fillWidth]} />;
    const cellFrame = frame({ maxWidth: Infinity, maxHeight: Infinity, alignment: 'leading' });
    return (
      <Link destination={slot.url}>
        <HStack spacing={8} modifiers={getSlotLabel(slot).concat(cellFrame)}>
          {renderTile(slot)}
          <VStack alignment="leading" spacing={0}>
            {renderFigure(slot.count.summary, 17)}
            {renderCaption(slot.name, 1)}
          </VStack>
        </HStack>
      </Link>
    );
  }

  if (family === 'systemMedium') {
    if (content.mediumRows.length === 0) return renderNotice();
    return (
      <VStack spacing={4} modifiers={getBackground(colors.surface)}>
        {content.mediumRows.map((slotIndexes, rowIndex) => (
          <HStack key={rowIndex} spacing={10}>
            {slotIndexes.map(renderCell)}
          </HStack>
        ))}
      </VStack>
    );
  }

  const slotNumber = Number(environment.configuration?.slot.replace('slot', '') ?? 1);
  const slot = content.slots[slotNumber - 1];
  if (!slot) return renderNotice();
  const modifiers = getSlotLabel(slot)
    .concat(getBackground(slot.colors[colorScheme].tint))
    .concat(widgetURL(slot.url));

  if (family === 'accessoryInline') {
    const title = `${slot.count.summary} · ${slot.name}`;
    return <Label title={title} systemImage={slot.symbol} modifiers={modifiers} />;
  }
  if (family === 'accessoryCircular') {
    return (
      <ZStack modifiers={modifiers}>
        <AccessoryWidgetBackground />
        <VStack spacing={1} modifiers={[padding({ horizontal: 7 })]}>
          <Image systemName={slot.symbol} size={15} />
          {renderFigure(slot.count.compact, 19)}
        </VStack>
      </ZStack>
    );
  }
  if (family === 'accessoryRectangular') {
    return (
      <VStack alignment="leading" spacing={2} modifiers={[fillWidth].concat(modifiers)}>
        <HStack spacing={5}>
          <Image systemName={slot.symbol} size={14} />
          {renderTitle(slot.name, 1)}
        </HStack>
        {renderCaption(slot.count.sentence, 1)}
      </VStack>
    );
  }
  return (
    <VStack alignment="leading" spacing={0} modifiers={modifiers}>
      {renderTile(slot)}
      <Spacer minLength={0} />
      <HStack alignment="firstTextBaseline" spacing={5}>
        {renderFigure(slot.count.headline, slot.count.headlineSize)}
        {slot.count.unit !== '' && renderCaption(slot.count.unit, 1)}
      </HStack>
      {renderTitle(slot.name, 2)}
    </VStack>
  );
}
