import type { SocialProvider } from '@homebaker/domain/contract';
import { html, type Html } from '@homebaker/server';
import { DEMO_BUYER } from '../demo/people';
import type { Host } from '../host';
import { sendPage } from '../page';
import { signIdToken, WEB_CLIENT_IDS, type Person } from './tokens';

const WAYS = {
  google: { title: 'Google', cancelled: 'access_denied' },
  apple: { title: 'Apple', cancelled: 'user_cancelled_authorize' },
};

const hidden = (fields: Record<string, string | undefined>): Html[] =>
  Object.entries(fields).map(
    ([name, value]) => html`<input type="hidden" name="${name}" value="${value}" />`,
  );

/** Stands in for the provider's account chooser, and answers by `form_post` as it does. */
export function addChooser(host: Host, provider: SocialProvider, newAppleCode: () => string): void {
  const { title, cancelled } = WAYS[provider];
  const returnUrl = `${host.publicUrl}/api/v1/auth/return`;

  host.app.get<{ Querystring: Record<string, string | undefined> }>(
    `/sandbox/${provider}/authorize`,
    async ({ query: { email, ...query } }, reply) => {
      const { client_id, redirect_uri, response_mode, state, nonce } = query;
      if (
        client_id !== WEB_CLIENT_IDS[provider] ||
        redirect_uri !== returnUrl ||
        response_mode !== 'form_post' ||
        !nonce
      ) {
        return sendPage(
          reply.code(400),
          'Invalid request',
          html`<p>Open the demo at ${host.publicUrl} to sign in.</p>`,
        );
      }
      const answer = (fields: Record<string, string>, label: Html): Html =>
        html`<form method="post" action="${returnUrl}">${hidden({ state, ...fields })}${label}</form>`;

      async function choice(person: Person): Promise<Html> {
        const [firstName, lastName] = person.name?.split(' ') ?? [];
        return answer(
          {
            id_token: await signIdToken(provider, { ...person, nonce }, host.clock.now()),
            ...(provider === 'apple' && {
              code: newAppleCode(),
              user: JSON.stringify({ name: { firstName, lastName } }),
            }),
          },
          html`<button>${person.name} <small>${person.email}</small></button>`,
        );
      }
      const people = email
        ? [{ email }]
        : [{ name: 'Demo Newcomer', email: `newcomer.${provider}@example.com` }, DEMO_BUYER];
      return sendPage(
        reply,
        'Choose an account',
        html`<p>The demo’s stand-in for ${title}. No real account is used.</p>
          <section>${await Promise.all(people.map(choice))}</section>
          <form>
            ${hidden(query)}
            <input
              name="email"
              type="email"
              required
              aria-label="Another address"
              placeholder="Another address"
            />
            <button>Add</button>
          </form>
          ${answer({ error: cancelled }, html`<button>Cancel</button>`)}`,
      );
    },
  );
}
