ALTER TABLE `assessment_records` ADD `duration_minutes` integer;--> statement-breakpoint
ALTER TABLE `exams` ADD `duration_minutes` integer;