import { randomInt } from 'node:crypto';
import { parseArgs } from 'node:util';

import { simulate } from './simulate';

async function main(): Promise<void> {
  const { values } = parseArgs({
    options: { seed: { type: 'string' }, count: { type: 'string', default: '2000' } },
  });
  const seed = values.seed === undefined ? randomInt(2 ** 31) : Number(values.seed);
  console.log(`Simulating ${values.count} scenarios with seed ${seed}`);

  const { failure, ...statistics } = await simulate(seed, Number(values.count));
  console.log(failure ?? statistics);
  if (failure) {
    console.log(`Repeat with: npm run test:simulation -- --seed ${seed}`);
    process.exitCode = 1;
  }
}

void main();
