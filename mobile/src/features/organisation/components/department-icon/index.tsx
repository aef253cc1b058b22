import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import Network from 'lucide-react-native/icons/network';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {IconTile} from '@app/components/icon-tile';
import {space} from '@app/theme';

/** Deeper levels share an indent, so that their names keep enough width. */
const MAX_INDENT_DEPTH = 4;

/** The leading icon of a department's row, indented by its `depth` in the tree. */
export function DepartmentIcon({depth}: {depth: number}): ReactElement {
  return (
    <View style={{marginStart: Math.min(depth, MAX_INDENT_DEPTH) * space.lg}}>
      {depth === 0 ? (
        <IconTile icon={Network} tone="progress" />
      ) : (
        <IconTile icon={CornerDownRight} tone="info" />
      )}
    </View>
  );
}
