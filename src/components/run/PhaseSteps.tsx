import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsNarrow } from '@/hooks/useIsNarrow';
import { type Phase, PHASES } from '@/lib/backup/ProgressTracker';
import { PHASE_LABELS } from '@/lib/text/describeProgress';

import { AppText } from '../ui/AppText';
import { ProgressBar } from '../ui/ProgressBar';

/** `percent` is the progress of the current phase, or null when it is unknown. */
export function PhaseSteps({
  phase,
  percent,
}: {
  phase: Phase;
  percent: number | null;
}): ReactNode {
  const isNarrow = useIsNarrow();
  const currentIndex = PHASES.indexOf(phase);
  const getStepPercent = (index: number): number | null => {
    if (index === currentIndex) return percent;
    return index < currentIndex ? 100 : 0;
  };

  return (
    <View
      accessible
      aria-label={`Step ${currentIndex + 1} of ${PHASES.length}: ${PHASE_LABELS[phase]}`}
      style={styles.container}
    >
      <View style={styles.steps}>
        {PHASES.map((step, index) => (
          <View key={step} style={styles.step}>
            <ProgressBar label={PHASE_LABELS[step]} percent={getStepPercent(index)} />
            {!isNarrow && <PhaseLabel phase={step} isCurrent={step === phase} />}
          </View>
        ))}
      </View>
      {isNarrow && <PhaseLabel phase={phase} isCurrent />}
    </View>
  );
}

function PhaseLabel({ phase, isCurrent }: { phase: Phase; isCurrent: boolean }): ReactNode {
  return (
    <AppText
      variant="caption"
      weight={isCurrent ? 'bold' : 'regular'}
      color={isCurrent ? 'primary' : 'onSurfaceVariant'}
      isCentered
    >
      {PHASE_LABELS[phase]}
    </AppText>
  );
}

const styles = StyleSheet.create({
  container: { gap: 8, paddingHorizontal: 4 },
  steps: { flexDirection: 'row', gap: 6 },
  step: { flex: 1, gap: 8 },
});
