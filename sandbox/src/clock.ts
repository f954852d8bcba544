import { formatDateTime, HOUR_MS, MINUTE_MS } from '@homebaker/domain';
import { catchUp, html } from '@homebaker/server';
import type { Host, StandIn } from './host';

export interface ClockControl extends StandIn {
  advance(ms: number): void;
}

const JUMPS = { '15 minutes': 15, '30 minutes': 30, '4 hours': 240, '1 day': 1440, '3 days': 4320 };

export function addClockControl(host: Host, advance: (ms: number) => void): ClockControl {
  host.app.post<{ Body: { minutes: string } }>('/sandbox/clock', async ({ body }, reply) => {
    advance(Math.min(Math.max(0, Number(body.minutes) || 0) * MINUTE_MS, 24 * 366 * HOUR_MS));
    await catchUp(host.server().ctx);
    return reply.redirect('/sandbox', 303);
  });
  return {
    advance,
    panel: () =>
      html`<h2>Clock</h2>
        <p>
          It is ${formatDateTime(host.clock.now(), 'Africa/Lagos')} in Lagos. It cannot be turned back. Move
          it ahead by:
        </p>
        <form method="post" action="/sandbox/clock">
          ${Object.entries(JUMPS).map(([label, minutes]) => html`<button name="minutes" value="${minutes}">${label}</button>`)}
        </form>`,
  };
}
