import type { ReactNode } from 'react';

import type { Tone } from '@/constants/theme';
import type { RunTotals } from '@/lib/storage/runSchemas';
import { describeBytes, getPercent } from '@/lib/text/describeProgress';

import { AppText } from '../ui/AppText';
import { ProgressRing } from '../ui/ProgressRing';

/** The ring has a fixed size, which limits how far its text can grow. */
const MAX_FONT_SCALE = 1.3;

type RunRingProps = { tone: Tone } & ({ totals: RunTotals } | { value: string; caption: string });

/** Shows the percentage of `totals`, or spins around `value` while the total is unknown. */
export function RunRing(props: RunRingProps): ReactNode {
  const { percent, value, caption } =
    'totals' in props
      ? {
          percent: getPercent(props.totals),
          value: `${getPercent(props.totals)}%`,
          caption: describeBytes(props.totals),
        }
      : { ...props, percent: null };

  return (
    <ProgressRing percent={percent} tone={props.tone}>
      <AppText variant="display" weight="bold" isTabular maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {value}
      </AppText>
      <AppText
        variant="supporting"
        color="onSurfaceVariant"
        isCentered
        isTabular
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {caption}
      </AppText>
    </ProgressRing>
  );
}
