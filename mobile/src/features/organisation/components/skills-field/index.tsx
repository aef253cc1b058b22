import {foldText, MAX_NAME_LENGTH} from '@servitakt/domain';
import type {ReactElement} from 'react';
import {useState} from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Field} from '@app/components/field';
import {FilterChip} from '@app/components/filter-chips';
import {Input} from '@app/components/input';
import {useActiveUsers} from '../../hooks/useActiveUsers';
import {useStyles} from './styles';

interface Props<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string[]>;
  label: string;
  hint?: string;
}

/** Toggles the skills that the team already has, and adds new ones. */
export function SkillsField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
}: Props<Values, Output>): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation();
  const {field, fieldState} = useController({control, name});
  const users = useActiveUsers();
  const [text, setText] = useState('');
  // The typed text is part of the form value, so saving without confirming it loses nothing.
  const [typedSkill, setTypedSkill] = useState<string | null>(null);

  const skills = (field.value as string[]).filter(
    skill => skill !== typedSkill,
  );
  const knownSkills = [
    ...new Set([...skills, ...users.rows.flatMap(user => user.skills)]),
  ].sort((left, right) => left.localeCompare(right));
  const offeredSkills = knownSkills.filter(
    skill =>
      skills.includes(skill) || foldText(skill).includes(foldText(text.trim())),
  );

  function changeText(nextText: string): void {
    const typed = nextText.trim();
    const skill =
      knownSkills.find(known => foldText(known) === foldText(typed)) ?? typed;
    const isNew = skill !== '' && !skills.includes(skill);
    setText(nextText);
    setTypedSkill(isNew ? skill : null);
    field.onChange(isNew ? [...skills, skill] : skills);
  }

  function clearText(): void {
    setText('');
    setTypedSkill(null);
  }

  function toggleSkill(skill: string): void {
    clearText();
    field.onChange(
      skills.includes(skill)
        ? skills.filter(other => other !== skill)
        : [...skills, skill],
    );
  }

  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      {offeredSkills.length > 0 && (
        <View style={styles.chips}>
          {offeredSkills.map(skill => (
            <FilterChip
              key={skill}
              label={skill}
              isSelected={skills.includes(skill)}
              onPress={() => toggleSkill(skill)}
            />
          ))}
        </View>
      )}
      <View style={styles.control}>
        <Input
          aria-label={label}
          placeholder={t('organisation.addSkill')}
          value={text}
          maxLength={MAX_NAME_LENGTH}
          autoCorrect={false}
          enterKeyHint="done"
          submitBehavior="submit"
          onChangeText={changeText}
          onSubmitEditing={clearText}
          style={styles.input}
        />
      </View>
    </Field>
  );
}
