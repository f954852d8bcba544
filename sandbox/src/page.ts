import { html, type Html } from '@homebaker/server';
import type { FastifyReply } from 'fastify';

export function sendPage(reply: FastifyReply, title: string, body: Html): FastifyReply {
  // prettier-ignore
  const page = html`<!doctype html>
<html lang="en"><meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title}</title><link rel="icon" href="data:,">
<style>
  :root { color-scheme: light dark; font: 16px/1.5 system-ui, sans-serif; background: light-dark(#FFF9F2, #1B1310); color: light-dark(#2E1B14, #F8EEE6) }
  main { max-width: 720px; margin: 0 auto; padding: 16px; overflow-wrap: anywhere }
  @media (min-width: 1100px) { main:has(.panels) { max-width: 1240px } .panels { columns: 2 } .panels section { break-inside: avoid; margin-top: 0 } #paystack { break-before: column } }
  form + h2 { margin-top: 24px }
  h1, h2 { font-family: Georgia, serif; margin: 0 0 8px }
  section { background: light-dark(#FFF, #281D18); border: 1px solid light-dark(#EADBCE, #44332B); border-radius: 18px; padding: 16px; margin: 16px 0 }
  form, nav { display: flex; flex-wrap: wrap; gap: 8px; margin: 8px 0 }
  a { color: light-dark(#B02A4A, #FF93A8) }
  button, input, nav a { font: inherit; color: inherit; background: none; text-decoration: none; box-sizing: border-box; min-height: 44px; padding: 9px 16px; border: 1px solid light-dark(#B9A393, #73594D); border-radius: 14px }
  button, nav a { font-weight: 600; cursor: pointer }
  input { max-width: 100% } label { width: 100% }
  .main, [aria-pressed=true] { background: light-dark(#B02A4A, #FF93A8); color: light-dark(#FFF, #2E1B14); border-color: transparent }
  small { color: light-dark(#73594D, #C2ACA0); font-size: 14px }
  pre { white-space: pre-wrap; font: inherit } summary { padding: 10px 0; cursor: pointer }
</style>
<main><h1>${title}</h1>${body}</main></html>`;
  return reply.type('text/html; charset=utf-8').header('cache-control', 'no-store').send(page.markup);
}
