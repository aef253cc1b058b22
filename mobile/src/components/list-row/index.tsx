import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {
  Children,
  Fragment,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from 'react';
import {View} from 'react-native';
import {useTheme} from '@app/theme';
import {Card} from '../card';
import {Text} from '../text';
import {Touchable} from '../touchable';
import {useStyles} from './styles';

interface Props {
  title: string;
  subtitle?: string | null;
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  onPress?: () => void;
  isSelected?: boolean;
  isDisabled?: boolean;
}

export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  onPress,
  isSelected,
  isDisabled,
}: Props): ReactElement {
  const styles = useStyles();
  const {colors} = useTheme();
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <Text variant="strong" numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="secondaryText" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing === undefined && onPress ? (
        <ChevronRight size={18} color={colors.secondaryText} />
      ) : (
        trailing
      )}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.row}>
      {content}
    </Touchable>
  );
}

/** A card of rows with a line between them. */
export function RowGroup({children}: {children: ReactNode}): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.group}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <View style={styles.separator} />}
            {child}
          </Fragment>
        ))}
    </Card>
  );
}

/** A label with its value, for detail screens. */
export function ValueRow({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.valueRow}>
      <Text variant="caption" color="secondaryText">
        {label}
      </Text>
      <Text selectable>{children}</Text>
    </View>
  );
}
