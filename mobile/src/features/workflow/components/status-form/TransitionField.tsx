import type {WorkflowStatus} from '@servitakt/domain';
import type {ReactElement} from 'react';
import {Field} from '@app/components/field';
import {FilterChip} from '@app/components/filter-chips';
import {Row} from '@app/components/row';
import {useStyles} from './styles';

interface Props {
  label: string;
  statuses: WorkflowStatus[];
  selectedIds: string[];
  /** Receives the ids sorted, as `getStatusFields` returns them. */
  onChange: (statusIds: string[]) => void;
}

export function TransitionField({
  label,
  statuses,
  selectedIds,
  onChange,
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Field label={label}>
      <Row role="group" aria-label={label} isWrapping style={styles.chips}>
        {statuses.map(({id, name}) => (
          <FilterChip
            key={id}
            label={name}
            isSelected={selectedIds.includes(id)}
            onPress={() =>
              onChange(
                selectedIds.includes(id)
                  ? selectedIds.filter(otherId => otherId !== id)
                  : [...selectedIds, id].sort(),
              )
            }
          />
        ))}
      </Row>
    </Field>
  );
}
