import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';

interface Props {
  title: string;
  unit: 'day' | 'month';
  onMove(by: 1 | -1): void;
}

export function Pager({ title, unit, onMove }: Props) {
  return (
    <Row spread>
      <IconButton variant="soft" icon={ChevronLeft} label={`Previous ${unit}`} onPress={() => onMove(-1)} />
      <Text variant="heading" centred aria-live="polite">
        {title}
      </Text>
      <IconButton variant="soft" icon={ChevronRight} label={`Next ${unit}`} onPress={() => onMove(1)} />
    </Row>
  );
}
