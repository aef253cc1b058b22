import {Fragment, type ReactElement} from 'react';
import type {RecordList} from '@app/sync';
import {RowGroup} from '../list-row';
import {LoadState} from '../load-state';
import {LoadMoreButton} from '../load-state/LoadMoreButton';

interface Props<Row> {
  list: RecordList<Row>;
  renderRow: (row: Row) => ReactElement;
  empty?: ReactElement;
}

/** A paged card of rows inside other scrolling content. It shows every load state. */
export function RowList<Row extends {id: string}>({
  list,
  renderRow,
  empty = <></>,
}: Props<Row>): ReactElement {
  if (list.rows.length === 0)
    return <LoadState isCompact state={list} empty={empty} />;
  return (
    <>
      <RowGroup>
        {list.rows.map(row => (
          <Fragment key={row.id}>{renderRow(row)}</Fragment>
        ))}
      </RowGroup>
      <LoadMoreButton list={list} />
    </>
  );
}
