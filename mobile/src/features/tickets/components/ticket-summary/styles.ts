import {StyleSheet} from 'react-native';
import {space} from '@app/theme';

export const styles = StyleSheet.create({
  parties: {columnGap: space.sm},
  party: {maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 6},
  partyName: {flexShrink: 1},
  chips: {flex: 1},
});
