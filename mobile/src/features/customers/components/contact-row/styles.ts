import {StyleSheet} from 'react-native';

export const styles = StyleSheet.create({row: {gap: 0}, link: {flex: 1}});
