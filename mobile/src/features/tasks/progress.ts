export function getProgress(rows: readonly {done: boolean}[]): {
  done: number;
  total: number;
} {
  return {done: rows.filter(({done}) => done).length, total: rows.length};
}
