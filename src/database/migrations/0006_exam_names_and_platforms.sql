CREATE TABLE `deadline_calendars` (
	`source_name` text NOT NULL,
	`title` text NOT NULL,
	PRIMARY KEY(`source_name`, `title`)
);
--> statement-breakpoint
CREATE TABLE `platform_courses` (
	`source_id` text NOT NULL,
	`course_key` text NOT NULL,
	`module_id` text,
	`is_accepted` integer NOT NULL,
	PRIMARY KEY(`source_id`, `course_key`),
	FOREIGN KEY (`module_id`) REFERENCES `modules`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
ALTER TABLE `assessment_records` ADD `is_cancelled` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `assessment_records` ADD `notice` text;--> statement-breakpoint
ALTER TABLE `exams` ADD `name` text;--> statement-breakpoint
ALTER TABLE `exams` ADD `is_cancelled` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `todos` ADD `platform_name` text;--> statement-breakpoint
ALTER TABLE `todos` ADD `is_cancelled` integer DEFAULT false NOT NULL;