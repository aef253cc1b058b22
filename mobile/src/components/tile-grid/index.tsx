import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import type {Tone} from '@app/theme';
import {Card} from '../card';
import {IconTile} from '../icon-tile';
import {Text} from '../text';
import {Touchable} from '../touchable';
import {styles} from './styles';

interface TileProps {
  icon: LucideIcon;
  tone: Tone;
  label: string;
  caption?: string;
  onPress: () => void;
}

export function Tile({
  icon,
  tone,
  label,
  caption,
  onPress,
}: TileProps): ReactElement {
  return (
    <Touchable onPress={onPress} style={styles.cell}>
      <Card style={styles.tile}>
        <IconTile icon={icon} tone={tone} />
        <View>
          <Text variant="strong" numberOfLines={2}>
            {label}
          </Text>
          {caption ? (
            <Text variant="caption" color="secondaryText" numberOfLines={2}>
              {caption}
            </Text>
          ) : null}
        </View>
      </Card>
    </Touchable>
  );
}

/** Two columns of `Tile`. */
export function TileGrid({children}: {children: ReactNode}): ReactElement {
  return <View style={styles.grid}>{children}</View>;
}
