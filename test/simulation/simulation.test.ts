import { simulate } from './simulate';

test('holds every invariant through 60 seeded scenarios', async () => {
  const { failure, runCountsByEndReason } = await simulate(1, 60);

  expect(failure).toBeUndefined();
  expect(Object.keys(runCountsByEndReason)).toEqual(
    expect.arrayContaining(['processedAll', 'cancelled', 'waitTimeout']),
  );
});
