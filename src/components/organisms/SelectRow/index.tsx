import type { TextStyle } from 'react-native';

import { Picker } from '@react-native-picker/picker';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { useTheme } from '@/context/theme';

import { Button, Row, Typography } from '@/components/atoms';
import { ListRow } from '@/components/molecules';

import { FONT_FAMILIES } from '@/assets/theme';

import { ModalSheet } from '../ModalSheet';

interface SelectRowProps<Value extends string> {
  onChange: (value: Value) => void;
  options: readonly { label: string; value: Value }[];
  title: string;
  value: Value;
}

function OptionPicker<Value extends string>({
  onChange,
  options,
  style,
  title,
  value,
}: SelectRowProps<Value> & { style?: TextStyle }) {
  const { colors } = useTheme();
  return (
    <Picker
      accessibilityLabel={title}
      itemStyle={{ color: colors.text, fontFamily: FONT_FAMILIES.medium }}
      onValueChange={(newValue) => onChange(newValue)}
      prompt={title}
      selectedValue={value}
      style={style}
    >
      {options.map((option) => (
        <Picker.Item key={option.value} {...option} />
      ))}
    </Picker>
  );
}

/** Holds the selection inside the sheet's portal. With a `value` that is one commit late, the wheel would spin back. */
function Wheel<Value extends string>(props: SelectRowProps<Value>) {
  const [value, setValue] = useState(props.value);

  function selectValue(newValue: Value) {
    setValue(newValue);
    props.onChange(newValue);
  }

  return <OptionPicker {...props} onChange={selectValue} value={value} />;
}

/** A row that opens the system's picker. The iOS picker is a tall wheel, so it gets a sheet. */
export function SelectRow<Value extends string>(props: SelectRowProps<Value>) {
  const { options, title, value } = props;
  const { colors } = useTheme();
  const [isWheelOpen, setIsWheelOpen] = useState(false);
  const hasWheel = Platform.OS === 'ios';
  const closeWheel = () => setIsWheelOpen(false);

  const selection = (
    <Row gap={8} style={styles.selection}>
      <Typography tone="link" variant="bodyStrong">
        {options.find((option) => option.value === value)?.label}
      </Typography>
      <ChevronDown color={colors.mutedText} size={18} />
    </Row>
  );

  if (!hasWheel) {
    return (
      <View>
        <ListRow title={title} trailing={selection} />
        <OptionPicker {...props} style={styles.transparentPicker} />
      </View>
    );
  }
  return (
    <View>
      <ListRow
        hasChevron={false}
        onPress={() => setIsWheelOpen(true)}
        title={title}
        trailing={selection}
      />
      {isWheelOpen && (
        <ModalSheet
          footer={<Button label="Done" onPress={closeWheel} />}
          onClose={closeWheel}
          title={title}
        >
          <Wheel {...props} />
        </ModalSheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  selection: { maxWidth: '60%' },
  transparentPicker: {
    height: '100%',
    opacity: 0,
    position: 'absolute',
    width: '100%',
  },
});
