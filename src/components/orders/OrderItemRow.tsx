import { itemTitle } from '@homebaker/domain';
import type { OrderItem } from '@homebaker/domain/contract';
import { itemOptions } from '../../helpers/format';
import { Row, Stack } from '../ui/Layout';
import { PictureTile } from '../ui/PictureTile';
import { Text } from '../ui/Text';

export function OrderItemRow({ item }: { item: OrderItem }) {
  const details = [itemOptions(item), item.notes].filter(Boolean).join('\n');
  return (
    <Row gap="md">
      <PictureTile picture={item.picture} width={72} />
      <Stack grow gap="none">
        <Text variant="strong">{itemTitle(item)}</Text>
        {details ? (
          <Text variant="small" colour="quiet">
            {details}
          </Text>
        ) : null}
        {item.message ? <Text variant="small">“{item.message}”</Text> : null}
      </Stack>
    </Row>
  );
}
