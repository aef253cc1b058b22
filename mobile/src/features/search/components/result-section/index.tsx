import {useEffect, useEffectEvent, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {RowList} from '@app/components/row-list';
import {Section} from '@app/components/section';
import {useToggle} from '@app/hooks/useToggle';
import type {RecordList} from '@app/sync';

const COLLAPSED_ROW_COUNT = 4;

export type ResultState = 'loading' | 'empty' | 'shown';

export interface ResultsProps {
  /** Contains at least one word. */
  text: string;
  onStateChange: (state: ResultState) => void;
}

interface Props<Row> extends Pick<ResultsProps, 'onStateChange'> {
  title: string;
  list: RecordList<Row>;
  renderRow: (row: Row) => ReactElement;
}

function getResultState({rows, status}: RecordList<unknown>): ResultState {
  if (rows.length > 0 || status === 'failed') return 'shown';
  return status === 'loading' ? 'loading' : 'empty';
}

/** The first matches of one source, or its error. It renders nothing without either. */
export function ResultSection<Row extends {id: string}>({
  title,
  list,
  renderRow,
  onStateChange,
}: Props<Row>): ReactElement | null {
  const {t} = useTranslation();
  const expansion = useToggle();
  const state = getResultState(list);
  const reportState = useEffectEvent(onStateChange);
  useEffect(() => reportState(state), [state]);
  if (state !== 'shown') return null;

  const isCollapsed =
    !expansion.isOpen && list.rows.length > COLLAPSED_ROW_COUNT;
  return (
    <Section
      title={title}
      action={
        isCollapsed
          ? {label: t('search.showAll'), onPress: expansion.open}
          : undefined
      }>
      <RowList
        list={
          isCollapsed
            ? {
                ...list,
                rows: list.rows.slice(0, COLLAPSED_ROW_COUNT),
                hasMore: false,
              }
            : list
        }
        renderRow={renderRow}
      />
    </Section>
  );
}
