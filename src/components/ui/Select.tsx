import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useRef } from 'react';
import { View } from 'react-native';
import { Dropdown, type IDropdownRef } from 'react-native-element-dropdown';
import type { Option } from './Chips';
import { Field, type FieldProps } from './Field';
import { Text } from './Text';
import { makeStyles, OUT_OF_SIGHT, radius, space, TOUCH_TARGET, useTheme } from './theme';
import { Touchable } from './Touchable';

interface Props<Value> extends FieldProps {
  options: Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: NoInfer<Value>) => void;
  placeholder?: string;
  searchable?: boolean;
}

export function Select<Value extends string | number>({
  options,
  value,
  onChange,
  placeholder = 'Choose',
  searchable,
  ...field
}: Props<Value>) {
  const styles = useStyles();
  const theme = useTheme();
  const dropdown = useRef<IDropdownRef>(null);
  const chosen = options.find(option => option.value === value);
  return (
    <Field {...field}>
      <View>
        {/* The library's own trigger has no role on the web, so it only anchors the list, under ours. */}
        <View aria-hidden style={[styles.anchor, OUT_OF_SIGHT]}>
          <Dropdown
            ref={dropdown}
            // Copied, because the library writes to each option.
            data={options.map(option => ({ ...option }))}
            value={chosen}
            labelField="label"
            valueField="value"
            onChange={(option: Option<Value>) => onChange(option.value)}
            search={searchable}
            searchPlaceholder="Search"
            autoScroll={false}
            activeColor={theme.accentSoft}
            style={styles.fill}
            accessibilityLabel={field.label}
            containerStyle={styles.list}
            inputSearchStyle={styles.search}
            renderRightIcon={() => null}
            renderItem={(option: Option<Value>) => <Text style={styles.option}>{option.label}</Text>}
          />
        </View>
        <Touchable
          aria-label={`${field.label}: ${chosen?.label ?? placeholder}`}
          onPress={() => dropdown.current?.open()}
          style={styles.trigger}
        >
          <Text variant="label" colour={chosen ? 'text' : 'quiet'} numberOfLines={1}>
            {chosen?.label ?? placeholder}
          </Text>
          <ChevronDown size={16} color={theme.text} />
        </Touchable>
      </View>
    </Field>
  );
}

const useStyles = makeStyles(theme => ({
  anchor: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, overflow: 'hidden' },
  fill: { height: '100%' },
  trigger: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.lg,
    borderRadius: 22,
    borderWidth: 1,
    borderColor: theme.line,
    backgroundColor: theme.card,
  },
  list: {
    minWidth: 140,
    borderRadius: radius.control,
    borderColor: theme.line,
    backgroundColor: theme.card,
    overflow: 'hidden',
  },
  search: { color: theme.text, borderColor: theme.line, borderRadius: radius.control },
  option: { paddingHorizontal: space.lg, paddingVertical: space.md },
}));
