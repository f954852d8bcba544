import type { OrderItem } from '@homebaker/domain/contract';
import { itemOptions, itemTitle } from '../../helpers/format';
import { Row, Stack } from '../ui/Layout';
import { PictureTile } from '../ui/PictureTile';
import { Text } from '../ui/Text';

export function OrderItemRow({ item }: { item: OrderItem }) {
  const options = itemOptions(item);
  return (
    <Row gap="md">
      <PictureTile picture={item.picture} width={72} />
      <Stack grow gap="none">
        <Text variant="strong">{itemTitle(item)}</Text>
        {options ? (
          <Text variant="small" colour="quiet">
            {options}
          </Text>
        ) : null}
        {item.message ? <Text variant="small">“{item.message}”</Text> : null}
      </Stack>
    </Row>
  );
}
