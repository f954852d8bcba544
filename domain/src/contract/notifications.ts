import { z } from 'zod';
import { id, instant, listOf, pageQuery } from './fields';
import type { Routes } from './route';

const kind = z.enum(['orders', 'refunds', 'messages', 'quotes', 'reminders', 'kitchen']);
export type NotificationKind = z.output<typeof kind>;

const notification = z.object({
  id: z.string(),
  kind,
  title: z.string(),
  body: z.string(),
  /** The app path that it opens. */
  link: z.string(),
  createdAt: instant,
  isRead: z.boolean(),
});
export type InboxNotification = z.output<typeof notification>;

const settings = z.object({ muted: z.array(kind) });

export const notificationRoutes = {
  'GET /notifications': {
    summary: 'The inbox, newest first',
    access: 'user',
    query: pageQuery,
    response: listOf(notification),
  },
  'GET /notifications/unread': {
    summary: 'How many are unread, and the newest of those that may interrupt',
    access: 'user',
    response: z.object({ count: z.number(), latest: notification.nullable() }),
  },
  'POST /notifications/read': {
    summary: 'Marks one notification as read, and with `andEarlier` all before it too',
    access: 'user',
    body: z.object({ id, andEarlier: z.boolean().default(false) }),
  },
  'GET /notifications/settings': {
    summary: 'The kinds that reach the inbox without a push or a banner',
    access: 'user',
    response: settings,
  },
  'PUT /notifications/settings/:kind': {
    summary: 'Turns alerts of one kind on or off',
    access: 'user',
    params: z.object({ kind }),
    body: z.object({ isOn: z.boolean() }),
  },
  'POST /devices': {
    summary: 'Sends pushes to this phone for as long as this session lasts',
    access: 'user',
    body: z.object({
      token: z.string().regex(/^[\x21-\x7e]{1,1024}$/, 'That is not a push token.'),
      platform: z.enum(['ios', 'android']),
    }),
  },
} as const satisfies Routes;
