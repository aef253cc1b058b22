import {StyleSheet} from 'react-native';

export const styles = StyleSheet.create({
  header: {flexWrap: 'wrap', justifyContent: 'space-between'},
});
