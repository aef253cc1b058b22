import type {ReactElement} from 'react';
import {MissingRecordScreen} from './MissingRecordScreen';

/** Replaces a screen that the user's role may not open, such as after a deep link. */
export function ForbiddenScreen({title}: {title: string}): ReactElement {
  return (
    <MissingRecordScreen
      title={title}
      state={{status: 'forbidden', retry: () => undefined}}
    />
  );
}
