import { useWindowDimensions } from 'react-native';

import { Text, type TextProps } from '@/components';

interface FittedHanziProps extends Pick<TextProps, 'color' | 'testID'> {
  text: string;
  maximumSize: number;
  /** The share of the window's width that the text may take, from 0 to 1. */
  widthRatio: number;
}

const MINIMUM_SIZE = 20;

/** Large characters that shrink to stay on one line. */
export function FittedHanzi({ text, maximumSize, widthRatio, ...textProps }: FittedHanziProps) {
  const fittingSize = Math.floor((useWindowDimensions().width * widthRatio) / text.length);
  const size = Math.max(MINIMUM_SIZE, Math.min(maximumSize, fittingSize));
  return (
    <Text
      size={size}
      align="center"
      allowFontScaling={false}
      accessibilityLanguage="zh-CN"
      {...textProps}
    >
      {text}
    </Text>
  );
}
