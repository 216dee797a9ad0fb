export { WeekPickerSheet } from './WeekPickerSheet';
