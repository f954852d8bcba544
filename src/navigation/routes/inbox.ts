import type { ScreenRoute } from '../screens';

declare module '../../helpers/routes' {
  interface RootParams {
    Inbox: undefined;
    NotificationSettings: undefined;
    Reminders: undefined;
    Conversation: { orderId: string };
  }
}

export const inboxRoutes: ScreenRoute[] = [];
