import { createHash } from 'node:crypto';

export interface Dice {
  /** From `least` to `most`, both included. */
  int(least: number, most: number): number;
  chance(probability: number): boolean;
  /** Name a choice twice to make it twice as likely. */
  pick<const Choice>(choices: readonly Choice[]): Choice;
}

export function diceFor(seed: number): Dice {
  let rolls = 0;
  const roll = (): number =>
    createHash('sha256').update(`${seed}:${rolls++}`).digest().readUInt32BE() / 2 ** 32;
  const int: Dice['int'] = (least, most) => least + Math.floor(roll() * (most - least + 1));
  return {
    int,
    chance: probability => roll() < probability,
    pick: choices => choices[int(0, choices.length - 1)] as (typeof choices)[number],
  };
}
