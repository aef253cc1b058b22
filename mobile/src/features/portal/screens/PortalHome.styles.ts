import {StyleSheet} from 'react-native';

export const styles = StyleSheet.create({header: {gap: 14}});
