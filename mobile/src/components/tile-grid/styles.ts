import {StyleSheet} from 'react-native';

const CELL_PADDING = 5;

export const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING},
  cell: {width: '50%', padding: CELL_PADDING},
  tile: {flexGrow: 1},
});
