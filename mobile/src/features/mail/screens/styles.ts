import {StyleSheet} from 'react-native';
import {space} from '@app/theme';

export const styles = StyleSheet.create({
  mailboxCard: {paddingTop: space.xxs},
});
