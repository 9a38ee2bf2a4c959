import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BottomSheet } from './BottomSheet';
import { OptionRow } from './OptionRow';
import type { SheetProps } from './SheetFrame';

interface ChoiceSheetProps<Value> extends SheetProps {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A sheet of radio options that closes when one is chosen. */
export function ChoiceSheet<Value extends string>({
  options,
  value,
  onChange,
  ...sheetProps
}: ChoiceSheetProps<Value>): ReactElement {
  return (
    <BottomSheet {...sheetProps}>
      <View role="radiogroup" aria-label={sheetProps.title}>
        {options.map((option) => (
          <OptionRow
            key={option.value}
            label={option.label}
            isSelected={option.value === value}
            onPress={() => {
              sheetProps.onClose();
              onChange(option.value);
            }}
          />
        ))}
      </View>
    </BottomSheet>
  );
}
