import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import { type ColorName, TEXT_STYLES } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

const FONT_WEIGHTS = { regular: '400', medium: '500', bold: '700' } as const;

interface AppTextProps extends TextProps {
  variant?: keyof typeof TEXT_STYLES;
  color?: ColorName;
  weight?: keyof typeof FONT_WEIGHTS;
  isCentered?: boolean;
  /** Gives all digits one width, so that a changing number does not jitter. */
  isTabular?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'onSurface',
  weight = 'regular',
  isCentered,
  isTabular,
  style,
  ...props
}: AppTextProps): ReactNode {
  const colors = useColors();
  return (
    <Text
      style={[
        TEXT_STYLES[variant],
        { color: colors[color], fontWeight: FONT_WEIGHTS[weight] },
        isCentered && { textAlign: 'center' },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...props}
    />
  );
}
