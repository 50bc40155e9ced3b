import { Simulation } from './Simulation';

test.each([1, 2, 3])('seed %i loses no answer, duplicates no form and converges', async (seed) => {
  const simulation = await Simulation.create(seed);
  for (let stepIndex = 0; stepIndex < 300; stepIndex++) await simulation.runStep();
  const { formCount, reviewCount } = await simulation.verify();
  expect(Math.min(formCount, reviewCount)).toBeGreaterThan(10);
});
