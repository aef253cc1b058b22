import {StyleSheet} from 'react-native';
import {space} from '@app/theme';

export const styles = StyleSheet.create({
  day: {paddingTop: space.xxs, paddingBottom: space.xs},
});
