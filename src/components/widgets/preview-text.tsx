import type { ReactNode } from 'react';
import type { TextStyle } from 'react-native';

import { AppText, type AppTextProps } from '../base/app-text';

interface PreviewTextProps extends Pick<AppTextProps, 'tone' | 'numberOfLines' | 'children'> {
  size: number;
  weight?: TextStyle['fontWeight'];
}

/** Text in a widget preview: the system font, with font scaling disabled. */
export function PreviewText({ size, weight, ...props }: PreviewTextProps): ReactNode {
  return (
    <AppText
      allowFontScaling={false}
      maxFontSizeMultiplier={1}
      numberOfLines={1}
      style={{ flexShrink: 1, fontSize: size, lineHeight: size * 1.2, fontWeight: weight }}
      {...props}
    />
  );
}
