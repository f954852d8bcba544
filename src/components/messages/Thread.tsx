import { formatDay } from '@homebaker/domain';
import type { Conversation, OrderMessage } from '@homebaker/domain/contract';
import { useIsFocused } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useEffect, useRef } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { useAppSelector } from '../../hooks/useStore';
import { useOrderMessagesInfiniteQuery, useReadOrderMessagesMutation } from '../../stores/messagesApi';
import { EmptyState } from '../ui/EmptyState';
import { Stack } from '../ui/Layout';
import { Loaded } from '../ui/Loaded';
import { Text } from '../ui/Text';
import { SCROLLS_BY_KEYS, space } from '../ui/theme';
import { Bubble } from './Bubble';

const SCREENS_KEPT = 5;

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

  const list = useRef<FlatList<OrderMessage>>(null);
  // Only her own new message brings her down from reading earlier ones.
  const ownNewestId = newestFirst[0]?.isMine ? newestFirst[0].id : undefined;
  useEffect(() => {
    if (ownNewestId) {
      list.current?.scrollToOffset({ offset: 0, animated: false });
    }
  }, [ownNewestId]);

  const dayOf = (message: OrderMessage | undefined): string | undefined =>
    message && formatDay(message.createdAt, conversation.timeZone, now);
  return (
    <Stack grow role="log" aria-label="Messages" aria-live="polite">
      <Loaded query={query}>
        {() =>
          newestFirst.length === 0 ? (
            <EmptyState
              icon={MessageCircle}
              title="No messages"
              body={conversation.isOpen ? INVITATIONS[conversation.side] : undefined}
            />
          ) : (
            // Upside down, it starts at the newest message and stays there when the keyboard opens.
            <FlatList
              {...SCROLLS_BY_KEYS}
              ref={list}
              inverted
              data={newestFirst}
              keyExtractor={message => message.id}
              renderItem={({ item, index }) => (
                <Stack gap="sm" style={styles.above}>
                  {dayOf(item) !== dayOf(newestFirst[index + 1]) && (
                    <Text variant="label" colour="quiet" centred style={styles.above}>
                      {dayOf(item)}
                    </Text>
                  )}
                  <Bubble message={item} conversation={conversation} />
                </Stack>
              )}
              windowSize={SCREENS_KEPT}
              keyboardShouldPersistTaps="handled"
              onEndReached={() => query.hasNextPage && !query.isFetching && query.fetchNextPage()}
            />
          )
        }
      </Loaded>
    </Stack>
  );
}

const styles = StyleSheet.create({ above: { paddingTop: space.sm } });
