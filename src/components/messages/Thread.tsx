import { formatDay } from '@homebaker/domain';
import type { Conversation, OrderMessage } from '@homebaker/domain/contract';
import { useIsFocused } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { useAppSelector } from '../../hooks/useStore';
import { useOrderMessagesInfiniteQuery, useReadOrderMessagesMutation } from '../../stores/messagesApi';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Stack } from '../ui/Layout';
import { Loaded } from '../ui/Loaded';
import { Text } from '../ui/Text';
import { space } from '../ui/theme';
import { Bubble } from './Bubble';

const INVITATIONS = {
  buyer: 'Ask about your order, or send a photo of what you have in mind.',
  baker: 'Ask your buyer anything that you need to get this order right.',
};

/** Marks messages as read only while someone can be looking at them. */
function useReadReceipt(orderId: string, newestFirst: OrderMessage[]): void {
  const [markRead] = useReadOrderMessagesMutation();
  const isInFront = useIsFocused();
  const isAppActive = useAppSelector(state => state.api.config.focused && state.api.config.online);
  const upToId = newestFirst.find(message => !message.isMine && !message.isRead)?.id;
  useEffect(() => {
    if (upToId && isInFront && isAppActive) {
      void markRead({ params: { id: orderId }, body: { upToId } });
    }
  }, [orderId, upToId, isInFront, isAppActive, markRead]);
}

export function Thread({ orderId, conversation }: { orderId: string; conversation: Conversation }) {
  const now = useNow();
  const query = useOrderMessagesInfiniteQuery(
    { params: { id: orderId }, query: { limit: 30 } },
    { refetchOnMountOrArgChange: true },
  );
  const newestFirst = query.data?.pages.flatMap(page => page.items) ?? [];
  useReadReceipt(orderId, newestFirst);

  const list = useRef<ScrollView>(null);
  const scrolledTo = useRef<string>(undefined);
  const toEnd = (): void => list.current?.scrollToEnd({ animated: false });
  // Only for a new message, so that loading earlier ones does not throw the reader back down.
  function followNewest(): void {
    if (scrolledTo.current !== newestFirst[0]?.id) {
      scrolledTo.current = newestFirst[0]?.id;
      toEnd();
    }
  }

  const messages = [...newestFirst].reverse();
  const days = messages.map(message => formatDay(message.createdAt, conversation.timeZone, now));
  return (
    <Stack grow>
      <Loaded query={query}>
        {() => (
          <ScrollView
            ref={list}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            onLayout={toEnd}
            onContentSizeChange={followNewest}
          >
            {messages.length === 0 && (
              <EmptyState
                icon={MessageCircle}
                title="No messages"
                body={conversation.isOpen ? INVITATIONS[conversation.side] : undefined}
              />
            )}
            {query.hasNextPage && (
              <Button
                variant="link"
                label="Show earlier messages"
                busy={query.isFetchingNextPage}
                onPress={query.fetchNextPage}
              />
            )}
            <Stack gap="sm" role="log" aria-label="Messages" aria-live="polite">
              {messages.map((message, index) => (
                <Stack key={message.id} gap="sm">
                  {days[index] !== days[index - 1] && (
                    <Text variant="label" colour="quiet" centred style={styles.day}>
                      {days[index]}
                    </Text>
                  )}
                  <Bubble message={message} conversation={conversation} />
                </Stack>
              ))}
            </Stack>
          </ScrollView>
        )}
      </Loaded>
    </Stack>
  );
}

const styles = StyleSheet.create({ day: { paddingTop: space.sm } });
