import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import ColorPicker, { HueSlider, Panel1 } from 'reanimated-color-picker';

import { LAYOUT } from '@/constants/layout';
import { FONTS } from '@/constants/typography';
import { useTheme, useTrackerPalette } from '@/hooks/use-theme';
import { parseHexColor } from '@/lib/color';
import type { TrackerDraft } from '@/lib/drafts';

import { AppText } from '../base/app-text';
import { Button } from '../base/button';
import { Card } from '../base/card';
import { SectionLabel } from '../base/section-label';
import { Sheet } from '../base/sheet';
import { TextField } from '../base/text-field';
import { IconTile } from '../base/tracker-icon';
import { ProgressBar } from '../tracker-card/progress-bar';

const HEX_ERROR = 'Enter six digits from 0 to 9 and A to F, such as #4DA3FF';

/** Shows `color` as a card draws it, after any adjustment for contrast. */
function ColorPreview({ color }: { color: string }): ReactNode {
  const [name, icon] = useWatch<TrackerDraft, ['name', 'icon']>({ name: ['name', 'icon'] });
  const palette = useTrackerPalette(color);
  return (
    <Card aria-hidden tintColor={color} style={styles.preview}>
      <IconTile icon={icon} color={color} />
      <View style={styles.previewContent}>
        <AppText variant="name" numberOfLines={1}>
          {name.trim() || 'New tracker'}
        </AppText>
        <ProgressBar notchCount={7} filledCount={5} color={palette.fill} />
      </View>
    </Card>
  );
}

interface CustomColorSheetProps {
  initialColor: string;
  onSubmit(color: string): void;
  onClose(): void;
}

export function CustomColorSheet({
  initialColor,
  onSubmit,
  onClose,
}: CustomColorSheetProps): ReactNode {
  const theme = useTheme();
  const [color, setColor] = useState(initialColor);
  const [hexText, setHexText] = useState(initialColor.toUpperCase());
  const [error, setError] = useState<string>();

  function changeHexText(text: string): void {
    setHexText(text);
    setColor(parseHexColor(text) ?? color);
    setError(undefined);
  }

  function submitColor(): void {
    const parsedColor = parseHexColor(hexText);
    if (parsedColor) onSubmit(parsedColor);
    else setError(HEX_ERROR);
  }

  return (
    <Sheet title="Custom color" onClose={onClose}>
      <ColorPreview color={color} />
      {/* Above the picker, so that the keyboard leaves it and the preview visible. */}
      <SectionLabel label="Hex code" />
      <TextField
        label="Hex code"
        value={hexText}
        onChangeText={changeHexText}
        onSubmitEditing={submitColor}
        error={error}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
        leading={
          <View style={[styles.swatch, { backgroundColor: color, borderColor: theme.border }]} />
        }
        style={styles.input}
      />
      <ColorPicker
        boundedThumb
        value={color}
        thumbSize={32}
        sliderThickness={LAYOUT.touchTarget}
        colorAnnouncementFormat="hex"
        onCompleteJS={({ hex }) => changeHexText(hex.toUpperCase())}
        style={styles.picker}
      >
        <Panel1 accessibilityLabel="Saturation and brightness" style={styles.panel} />
        <HueSlider accessibilityLabel="Hue" style={styles.slider} />
      </ColorPicker>
      <Button label="Use this color" onPress={submitColor} style={styles.button} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  preview: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  previewContent: { flex: 1, gap: 8 },
  picker: { gap: 12, marginTop: 12 },
  panel: { height: 160, borderRadius: LAYOUT.controlRadius },
  slider: { borderRadius: LAYOUT.controlRadius },
  swatch: { width: 22, height: 22, borderRadius: 11, borderWidth: 1 },
  input: { fontFamily: FONTS.medium },
  button: { marginTop: 16 },
});
