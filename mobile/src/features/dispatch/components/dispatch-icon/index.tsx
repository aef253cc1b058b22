import Lock from 'lucide-react-native/icons/lock';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type {ReactElement} from 'react';
import {Avatar} from '@app/components/avatar';

interface Props {
  isLocked?: boolean;
  size?: number;
}

/** Stands in the assignee's place for "Automatic". */
export function DispatchIcon({isLocked = false, size}: Props): ReactElement {
  return <Avatar name={null} icon={isLocked ? Lock : Sparkles} size={size} />;
}
