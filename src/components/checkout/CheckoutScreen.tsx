import { nanoid } from '@reduxjs/toolkit';
import { useState } from 'react';
import { itemTitle } from '../../helpers/format';
import { useAction } from '../../hooks/useAction';
import { useMoney } from '../../hooks/useMoney';
import { useAppSelector } from '../../hooks/useStore';
import { openPaymentPage } from '../../services/paymentPage';
import { useCheckoutPreviewQuery, usePlaceOrderMutation } from '../../stores/checkoutApi';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Fact } from '../ui/Fact';
import { Loaded } from '../ui/Loaded';
import { Screen } from '../ui/Screen';
import { Section } from '../ui/Section';
import { SlotPicker } from './SlotPicker';

export default function CheckoutScreen() {
  const money = useMoney();
  const [idempotencyKey] = useState(nanoid);
  const basket = { lines: useAppSelector(state => state.cart.lines), idempotencyKey };
  const preview = useCheckoutPreviewQuery({ body: basket });
  const [placeOrder] = usePlaceOrderMutation();
  const [chosenSlot, setChosenSlot] = useState<string>();
  const slotStart = chosenSlot ?? preview.data?.slots.find(slot => !slot.full)?.start;
  const totalMinor = preview.data?.totalMinor ?? 0;

  const pay = useAction(async (start: string) => {
    const { authorizationUrl } = await placeOrder({
      body: { ...basket, slotStart: start, expectedTotalMinor: totalMinor, paymentMethod: 'card' },
    }).unwrap();
    return authorizationUrl && openPaymentPage(authorizationUrl);
  });
  return (
    <Screen
      title="Checkout"
      footer={
        slotStart && (
          <Button
            label={`Pay ${money.exact(totalMinor)}`}
            busy={pay.busy}
            onPress={() => pay.run(slotStart)}
          />
        )
      }
    >
      <Loaded query={preview}>
        {({ items, slots, timeZone, pickupArea }) => (
          <>
            <Section title={`Pick up in ${pickupArea}`}>
              <SlotPicker slots={slots} timeZone={timeZone} value={slotStart} onChange={setChosenSlot} />
            </Section>
            <Card>
              {items.map((item, index) => (
                <Fact key={index} label={itemTitle(item)} value={money.exact(item.priceMinor)} />
              ))}
              <Fact strong label="Total" value={money.exact(totalMinor)} />
            </Card>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
