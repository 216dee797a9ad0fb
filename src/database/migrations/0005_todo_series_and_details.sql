CREATE TABLE `todo_occurrences` (
	`todo_id` text PRIMARY KEY NOT NULL,
	`series_id` text NOT NULL,
	`scheduled_date` text NOT NULL,
	`scheduled_at` integer,
	`is_cancelled` integer DEFAULT false NOT NULL,
	`deleted_with_id` text,
	FOREIGN KEY (`series_id`) REFERENCES `todo_series`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `todo_occurrences_series` ON `todo_occurrences` (`series_id`);--> statement-breakpoint
CREATE TABLE `todo_series` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`type` text NOT NULL,
	`details` text NOT NULL,
	`module_id` text,
	`exam_id` text,
	`repeat_rule` text,
	`start_date` text NOT NULL,
	`due_time` text,
	FOREIGN KEY (`module_id`) REFERENCES `modules`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`exam_id`) REFERENCES `exams`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
ALTER TABLE `todos` ADD `details` text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE `todos` ADD `url` text;