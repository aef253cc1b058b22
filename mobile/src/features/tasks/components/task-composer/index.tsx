import type {Ticket} from '@servitakt/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useTaskCommands} from '../../hooks/useTaskCommands';
import {AddBar} from '../add-bar';

interface Props {
  ticket: Ticket;
  autoFocus: boolean;
}

export function TaskComposer({ticket, autoFocus}: Props): ReactElement {
  const {t} = useTranslation();
  const {createTask} = useTaskCommands();
  return (
    <AddBar
      label={t('tasks.newTask')}
      autoFocus={autoFocus}
      onAdd={title => createTask(ticket, title)}
    />
  );
}
