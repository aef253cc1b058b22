import Check from 'lucide-react-native/icons/check';
import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {useTheme} from '@app/theme';
import {ListRow} from '../list-row';
import {Sheet, type SheetProps} from '.';

export interface Option<Value> {
  value: Value;
  label: string;
  hint?: string | null;
  leading?: ReactNode;
  isDisabled?: boolean;
}

interface Props<Value> extends Omit<SheetProps, 'children'> {
  options: readonly Option<Value>[];
  selectedValue?: Value;
  /** The sheet closes afterwards. */
  onSelect: (value: Value) => void;
  header?: ReactNode;
  footer?: ReactNode;
}

export function OptionSheet<
  Value extends string | number | boolean | null | undefined,
>({
  options,
  selectedValue,
  onSelect,
  header,
  footer,
  ...sheetProps
}: Props<Value>): ReactElement {
  const {colors} = useTheme();
  return (
    <Sheet {...sheetProps}>
      {header}
      <View>
        {options.map(({value, label, hint, leading, isDisabled}) => (
          <ListRow
            key={String(value)}
            title={label}
            subtitle={hint}
            leading={leading}
            isDisabled={isDisabled}
            isSelected={value === selectedValue}
            trailing={
              value === selectedValue ? (
                <Check size={20} color={colors.accentText} />
              ) : null
            }
            onPress={() => {
              sheetProps.onClose();
              onSelect(value);
            }}
          />
        ))}
      </View>
      {footer}
    </Sheet>
  );
}
