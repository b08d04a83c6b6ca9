import type { TextStyle } from 'react-native';

import materialTheme from './materialTheme.json';

export const COLOR_SCHEMES = materialTheme.schemes;
export type Colors = typeof COLOR_SCHEMES.light;
export type ColorName = keyof Colors;

/** The color roles of one meaning, such as success. */
export const TONES = {
  primary: {
    main: 'primary',
    onMain: 'onPrimary',
    container: 'primaryContainer',
    onContainer: 'onPrimaryContainer',
  },
  neutral: {
    main: 'primary',
    onMain: 'onPrimary',
    container: 'surfaceContainerHigh',
    onContainer: 'onSurface',
  },
  success: {
    main: 'success',
    onMain: 'onSuccess',
    container: 'successContainer',
    onContainer: 'onSuccessContainer',
  },
  warning: {
    main: 'warning',
    onMain: 'onWarning',
    container: 'warningContainer',
    onContainer: 'onWarningContainer',
  },
  error: {
    main: 'error',
    onMain: 'onError',
    container: 'errorContainer',
    onContainer: 'onErrorContainer',
  },
} satisfies Record<string, Record<string, ColorName>>;
export type Tone = keyof typeof TONES;

export const TEXT_STYLES = {
  display: { fontSize: 32, lineHeight: 40 },
  headline: { fontSize: 24, lineHeight: 32 },
  title: { fontSize: 22, lineHeight: 28 },
  body: { fontSize: 16, lineHeight: 24 },
  supporting: { fontSize: 14, lineHeight: 20 },
  caption: { fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export const RADII = { small: 8, icon: 12, section: 16, tile: 20, card: 28, pill: 999 };
export const PAGE_MARGIN = 16;
export const TOUCH_TARGET = 48;
export const DISABLED_OPACITY = 0.38;

/** `color` is `#RRGGBB`. */
export function withOpacity(color: string, opacity: number): string {
  return (
    color +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}
