import {useMemo} from 'react';

/** Returns a copy of the JSON value `value` whose identity changes only with its content. */
export function useStableValue<Value extends object | null>(
  value: Value,
): Value {
  const json = JSON.stringify(value);
  return useMemo(() => JSON.parse(json) as Value, [json]);
}
