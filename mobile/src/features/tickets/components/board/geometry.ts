export interface Point {
  x: number;
  y: number;
}

export const BOARD_PADDING = 16;
export const COLUMN_GAP = 10;
const NEXT_COLUMN_VISIBLE_WIDTH = 74;
const MAX_COLUMN_WIDTH = 340;

export const DROP_BAR = {
  margin: 12,
  padding: 6,
  slotHeight: 62,
  slotsPerRow: 3,
};

const SCROLL_EDGE_WIDTH = 36;

export function getColumnWidth(boardWidth: number): number {
  return Math.min(
    MAX_COLUMN_WIDTH,
    boardWidth - BOARD_PADDING - COLUMN_GAP - NEXT_COLUMN_VISIBLE_WIDTH,
  );
}

/** Splits the drop bar's targets into its rows. */
export function splitIntoRows<Target>(targets: readonly Target[]): Target[][] {
  const {slotsPerRow} = DROP_BAR;
  return Array.from(
    {length: Math.ceil(targets.length / slotsPerRow)},
    (_, rowIndex) =>
      targets.slice(rowIndex * slotsPerRow, (rowIndex + 1) * slotsPerRow),
  );
}

export interface BoardLayout<Target> {
  width: number;
  height: number;
  scrollX: number;
  columns: readonly Target[];
  barTargets: readonly Target[];
}

function getDropBarTop({height, barTargets}: BoardLayout<unknown>): number {
  const {margin, padding, slotHeight} = DROP_BAR;
  return (
    height -
    margin -
    2 * padding -
    splitIntoRows(barTargets).length * slotHeight
  );
}

function getNearestElement<Element>(
  elements: readonly Element[],
  position: number,
): Element | undefined {
  return elements[
    Math.max(0, Math.min(elements.length - 1, Math.floor(position)))
  ];
}

/** Returns the drop bar slot or the column under `pointer`, which is relative to the board. */
export function findDropTarget<Target>(
  layout: BoardLayout<Target>,
  pointer: Point,
): Target | undefined {
  if (pointer.y < 0 || pointer.y > layout.height) return undefined;
  const barTop = getDropBarTop(layout);
  if (pointer.y < barTop) {
    const columnStride = getColumnWidth(layout.width) + COLUMN_GAP;
    return getNearestElement(
      layout.columns,
      (pointer.x + layout.scrollX - BOARD_PADDING + COLUMN_GAP / 2) /
        columnStride,
    );
  }
  const row =
    getNearestElement(
      splitIntoRows(layout.barTargets),
      (pointer.y - barTop - DROP_BAR.padding) / DROP_BAR.slotHeight,
    ) ?? [];
  const inset = DROP_BAR.margin + DROP_BAR.padding;
  return getNearestElement(
    row,
    ((pointer.x - inset) / (layout.width - 2 * inset)) * row.length,
  );
}

/** Returns the direction in which the columns scroll while `pointer` rests at an edge. */
export function getScrollDirection(
  layout: BoardLayout<unknown>,
  pointer: Point,
): -1 | 0 | 1 {
  if (pointer.y >= getDropBarTop(layout)) return 0;
  if (pointer.x < SCROLL_EDGE_WIDTH) return -1;
  return pointer.x > layout.width - SCROLL_EDGE_WIDTH ? 1 : 0;
}
