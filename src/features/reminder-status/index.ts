export { ReminderBanner } from './ReminderBanner';
export { ReminderPermissionSheet } from './ReminderPermissionSheet';
export { useReminderStatusLabel } from './useReminderStatusLabel';
