import Mail from 'lucide-react-native/icons/mail';
import { Linking } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useHelpQuery } from '../../stores/settings';
import { CallButton } from '../orders/CallButton';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Row, Stack } from '../ui/Layout';
import { Loaded } from '../ui/Loaded';
import { Screen } from '../ui/Screen';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';

const ANSWERS = {
  'Something is wrong with my order':
    'Open it under Orders. You can message the baker there, or report a problem until 48 hours after it ends.',
  'Can I cancel?':
    'You get everything back until the baker accepts, and half until baking starts. After that you cannot cancel.',
  'What if the baker does not answer?': 'After 30 minutes we cancel the order and refund all of it.',
  'When does a refund arrive?': 'Banks take 3 to 10 working days. The order shows how far it has got.',
  'I have an allergy':
    'Each baker lists her allergens and sees your allergy note before she accepts. Home kitchens may carry traces of others.',
};

function Contact({ helpEmail, helpPhone }: { helpEmail: string; helpPhone: string }) {
  const write = useAction(() =>
    Linking.openURL(`mailto:${encodeURIComponent(helpEmail).replace('%40', '@')}`),
  );
  return (
    <Card>
      <Text variant="heading">Talk to us</Text>
      <Text selectable colour="quiet">
        {[helpEmail, helpPhone].filter(Boolean).join('\n')}
      </Text>
      <Row wrap>
        {helpEmail ? (
          <Button variant="secondary" compact grow icon={Mail} label="Write" onPress={write.run} />
        ) : null}
        {helpPhone ? <CallButton phone={helpPhone} /> : null}
      </Row>
    </Card>
  );
}

export default function HelpScreen() {
  const help = useHelpQuery();
  return (
    <Screen title="Help">
      <Loaded query={help}>
        {contact => (contact.helpEmail || contact.helpPhone ? <Contact {...contact} /> : null)}
      </Loaded>
      <Section title="Common questions">
        <Card>
          {Object.entries(ANSWERS).map(([question, answer]) => (
            <Stack key={question} gap="xs">
              <Text variant="strong">{question}</Text>
              <Text colour="quiet">{answer}</Text>
            </Stack>
          ))}
        </Card>
      </Section>
    </Screen>
  );
}
