CREATE TABLE `class_series` (
	`id` text PRIMARY KEY NOT NULL,
	`module_id` text NOT NULL,
	`term_id` text,
	`segments` text NOT NULL,
	`moved_classes` text NOT NULL,
	`cancelled_dates` text NOT NULL,
	`split_from_id` text,
	`deleted_at` integer,
	FOREIGN KEY (`module_id`) REFERENCES `modules`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`term_id`) REFERENCES `terms`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
ALTER TABLE `classes` ADD `title` text;