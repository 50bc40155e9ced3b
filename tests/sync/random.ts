import { createHash } from 'node:crypto';

export type Random = ReturnType<typeof createRandom>;

export function createRandom(seed: number) {
  let counter = 0;
  const next = () =>
    createHash('sha256').update(`${seed} ${counter++}`).digest().readUInt32BE() / 2 ** 32;
  return { next, pick: <Item>(items: Item[]) => items[Math.floor(next() * items.length)]! };
}
