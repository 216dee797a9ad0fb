export { ReminderBanner } from './ReminderBanner';
export { ReminderPermissionSheet } from './ReminderPermissionSheet';
