import type {DispatchDecision} from '@servitakt/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Avatar} from '@app/components/avatar';
import {ListRow, RowGroup} from '@app/components/list-row';
import {Notice} from '@app/components/notice';
import {Section} from '@app/components/section';
import {Sheet} from '@app/components/sheet';
import {CandidateCard} from './CandidateCard';

interface Props {
  decision: DispatchDecision;
  onClose: () => void;
}

/** The scores as they were at the time of the dispatch. */
export function DecisionSheet({decision, onClose}: Props): ReactElement {
  const {t} = useTranslation();
  const {requiredSkills, priorityFactor, candidates, exclusions} = decision;
  const [assignee, runnerUp] = candidates;

  return (
    <Sheet
      title={
        assignee
          ? t('dispatch.whyTitle', {name: assignee.name})
          : t('dispatch.whyNobody')
      }
      subtitle={
        requiredSkills.length > 0
          ? t('dispatch.requiredSkills', {skills: requiredSkills.join(', ')})
          : t('dispatch.noRequiredSkills')
      }
      onClose={onClose}>
      {!assignee && (
        <Notice tone="warning" message={t('dispatch.nobodyHint')} />
      )}
      {assignee && priorityFactor !== 1 && (
        <Notice
          tone="info"
          message={t('dispatch.criticalFactor', {factor: priorityFactor})}
        />
      )}
      {assignee && assignee.score === runnerUp?.score && (
        <Notice tone="info" message={t('dispatch.tieRule')} />
      )}
      {candidates.map(candidate => (
        <CandidateCard
          key={candidate.userId}
          candidate={candidate}
          isChosen={candidate === assignee}
        />
      ))}
      {exclusions.length > 0 && (
        <Section title={t('dispatch.notEligible')}>
          <RowGroup>
            {exclusions.map(({userId, name, reason}) => (
              <ListRow
                key={userId}
                title={name}
                subtitle={t(`dispatch.reasons.${reason}`)}
                leading={<Avatar name={name} size={38} />}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </Sheet>
  );
}
