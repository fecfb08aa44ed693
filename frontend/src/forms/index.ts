export { ChipsField, PickerField, SegmentedField, SwitchField } from './ChoiceFields';
export { DayField, TimeOfDayField } from './DateFields';
export { Field, type Bound } from './Field';
export { FormPage } from './FormPage';
export { FormSheet } from './FormSheet';
export { TextField } from './TextField';
export { useAppForm, type AppForm } from './useAppForm';
export { useSubmit } from './useSubmit';
