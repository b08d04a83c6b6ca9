import fc from 'fast-check';

import { DAY_MS } from '@/lib/units';

import { runScenario } from './runScenario';
import { scenarioArbitrary } from './scenario';

export interface SimulationReport {
  /** fast-check's report with the seed and the shrunk scenario, or undefined without a violation. */
  failure: string | undefined;
  scenarioCount: number;
  virtualDayCount: number;
  runCountsByEndReason: Record<string, number>;
}

export async function simulate(seed: number, scenarioCount: number): Promise<SimulationReport> {
  const runCountsByEndReason: Record<string, number> = {};
  let totalElapsedMs = 0;
  const property = fc.asyncProperty(fc.noBias(scenarioArbitrary), async (scenario) => {
    const { violations, endReasons, elapsedMs } = await runScenario(scenario);
    totalElapsedMs += elapsedMs;
    for (const reason of endReasons) {
      runCountsByEndReason[reason] = (runCountsByEndReason[reason] ?? 0) + 1;
    }
    if (violations.length > 0) throw new Error(violations.join('\n'));
  });

  const details = await fc.check(property, {
    seed,
    numRuns: scenarioCount,
    includeErrorInReport: true,
  });
  return {
    failure: details.failed ? fc.defaultReportMessage(details) : undefined,
    scenarioCount: details.numRuns,
    virtualDayCount: Math.round(totalElapsedMs / DAY_MS),
    runCountsByEndReason,
  };
}
