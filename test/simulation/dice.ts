import { createCipheriv, hash } from 'node:crypto';
import { v4 } from 'uuid';

const ZEROES = Buffer.alloc(4096);

/** Every choice of a run, drawn from a keystream that its seed alone decides. */
export function diceFor(seed) {
  const key = hash('sha256', String(seed), 'buffer');
  const stream = createCipheriv('aes-256-ctr', key, Buffer.alloc(16));
  let unused = Buffer.alloc(0);

  function bytes(count) {
    if (unused.length < count) unused = stream.update(ZEROES);
    const taken = unused.subarray(0, count);
    unused = unused.subarray(count);
    return taken;
  }
  const random = () => bytes(4).readUInt32LE() / 2 ** 32;
  const between = (least, most) => least + Math.floor(random() * (most - least + 1));
  const chance = (share) => random() < share;
  const pick = (values) => values[between(0, values.length - 1)];

  return {
    random,
    between,
    chance,
    pick,
    id: () => v4({ random: bytes(16) }),
    oneField: (fields) => Object.fromEntries([pick(Object.entries(fields))]),
    /** A key of `weights`, as often as its value says. */
    weighted(weights) {
      let left = random() * Object.values(weights).reduce((sum, weight) => sum + weight);
      return Object.keys(weights).find((key) => (left -= weights[key]) < 0);
    },
  };
}
