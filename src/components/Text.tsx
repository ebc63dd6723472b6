import { Children, type ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import {
  calculateLineHeight,
  fontFamilies,
  splitByScript,
  textVariants,
  useColors,
  type ColorName,
  type FontWeight,
  type ScriptRun,
  type TextVariant,
} from '@/lib/theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Overrides the variant's size. The line height follows it. */
  size?: number;
  weight?: FontWeight;
  align?: 'left' | 'center' | 'right';
}

const MAXIMUM_FONT_SCALE = 1.6;

/** All text goes through this component, which picks the bundled font for each script. */
export function Text({
  variant = 'body',
  color = 'text',
  size = textVariants[variant].size,
  weight = textVariants[variant].weight,
  align,
  style,
  children,
  ...textProps
}: TextProps) {
  const colors = useColors();
  const parts = Children.toArray(children).flatMap<ScriptRun | { node: ReactNode }>((child) =>
    typeof child === 'string' ? splitByScript(child) : [{ node: child }],
  );
  const scripts = new Set(parts.flatMap((part) => ('script' in part ? [part.script] : [])));
  const [baseScript = 'latin'] = scripts;

  return (
    <NativeText
      maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
      {...textProps}
      style={[
        {
          color: colors[color],
          fontFamily: fontFamilies[baseScript][weight],
          fontSize: size,
          lineHeight: calculateLineHeight(size, scripts.has('thai')),
          textAlign: align,
          textTransform: variant === 'overline' ? 'uppercase' : undefined,
          includeFontPadding: false,
        },
        style,
      ]}
    >
      {parts.map((part, index) => {
        if ('node' in part) return part.node;
        if (part.script === baseScript) return part.text;
        return (
          <NativeText key={index} style={{ fontFamily: fontFamilies[part.script][weight] }}>
            {part.text}
          </NativeText>
        );
      })}
    </NativeText>
  );
}
