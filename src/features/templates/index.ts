export { TemplatePickerSheet } from './TemplatePickerSheet';
