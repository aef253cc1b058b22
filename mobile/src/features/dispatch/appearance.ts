import type {SCORE_WEIGHTS} from '@servitakt/domain';
import type {LucideIcon} from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import Gauge from 'lucide-react-native/icons/gauge';
import Wrench from 'lucide-react-native/icons/wrench';
import type {Tone} from '@app/theme';

export const SCORE_TERMS: {
  term: keyof typeof SCORE_WEIGHTS;
  icon: LucideIcon;
  tone: Tone;
}[] = [
  {term: 'skillMatch', icon: Wrench, tone: 'info'},
  {term: 'freeCapacity', icon: Gauge, tone: 'progress'},
  {term: 'availability', icon: Clock, tone: 'success'},
];

/** Converts a score or a weight to the points that users see: 1 is 100 points. */
export function convertToPoints(score: number): number {
  return Math.round(score * 100);
}
