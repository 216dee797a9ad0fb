CREATE TABLE `deleted_selections` (
	`id` text PRIMARY KEY NOT NULL,
	`note_id` text NOT NULL,
	`deleted_at` integer NOT NULL,
	`asset_ids` text NOT NULL,
	`elements` text NOT NULL,
	FOREIGN KEY (`note_id`) REFERENCES `notes`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `deleted_plan_steps` (
	`id` text PRIMARY KEY NOT NULL,
	`plan_id` text NOT NULL,
	`sort_index` integer NOT NULL,
	`title` text NOT NULL,
	`estimated_minutes` integer NOT NULL,
	`word_count` integer,
	`marks_label` text,
	`interim_due_date` text,
	`due_date` text NOT NULL,
	`state` text NOT NULL,
	`completed_at` integer,
	`substeps` text NOT NULL,
	`deleted_at` integer NOT NULL,
	FOREIGN KEY (`plan_id`) REFERENCES `plans`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
ALTER TABLE `terms` ADD `deleted_at` integer;