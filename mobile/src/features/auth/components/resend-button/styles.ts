import {StyleSheet} from 'react-native';
import {space} from '@app/theme';

export const styles = StyleSheet.create({
  countdown: {paddingVertical: space.sm, textAlign: 'center'},
});
