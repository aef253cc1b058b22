export {DepartmentPickerSheet} from './components/department-picker-sheet';
export {SkillsField} from './components/skills-field';
export {useActiveUsers} from './hooks/useActiveUsers';
export {useDepartments} from './hooks/useDepartments';
