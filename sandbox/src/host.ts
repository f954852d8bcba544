import type { Clock, Context, Html } from '@homebaker/server';
import type { FastifyInstance } from 'fastify';

export interface Saved<State> {
  state: State;
  /** Writes the state to the demo's folder. In tests it does nothing. */
  save(): void;
}

/** What a stand-in is given. Its routes go under `/sandbox/`. */
export interface Host {
  app: FastifyInstance;
  clock: Clock;
  /** Where the server reaches the sandbox, ending in `/sandbox`. Known once the sandbox listens. */
  url(): string;
  /** Where browsers and phones reach the server, which passes `/sandbox` on. */
  publicUrl: string;
  saved<State extends object>(name: string, initial: State): Saved<State>;
  /** `bakersAnswer` makes the demo's bakers accept, bake and quote by themselves. */
  switches: Saved<{ bakersAnswer: boolean }>;
  /** The running server. */
  server(): { ctx: Context; url: string };
}

export interface StandIn {
  /** The settings that point the production client here. */
  env?(): Record<string, string>;
  /** Its part of the `/sandbox` page. */
  panel?(): Html | Promise<Html>;
  /** What it does by itself in the demo, every second or so. Tests call it through `bakery.settle()`. */
  tick?(): Promise<void>;
  close?(): Promise<void>;
}
