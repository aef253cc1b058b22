import {useState} from 'react';

/** Keeps the first loaded version of `record`, so that an edit is compared with what it started from. */
export function useInitialRecord<Row>(record: Row | null): Row | null {
  const [initialRecord, setInitialRecord] = useState(record);
  if (!initialRecord && record) setInitialRecord(record);
  return initialRecord;
}
