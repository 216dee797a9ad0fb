CREATE TABLE `assessment_records` (
	`id` text PRIMARY KEY NOT NULL,
	`source_id` text NOT NULL,
	`kind` text NOT NULL,
	`target_id` text,
	`event_id` text NOT NULL,
	`title` text NOT NULL,
	`module` text,
	`start` text NOT NULL,
	`location` text,
	`previous_booking` text
);
--> statement-breakpoint
CREATE TABLE `assets` (
	`id` text PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`path` text NOT NULL,
	`file_name` text NOT NULL,
	`byte_count` integer NOT NULL,
	`width` integer,
	`height` integer,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `note_assets` (
	`note_id` text NOT NULL,
	`asset_id` text NOT NULL,
	`is_in_body` integer NOT NULL,
	PRIMARY KEY(`note_id`, `asset_id`),
	FOREIGN KEY (`note_id`) REFERENCES `notes`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`asset_id`) REFERENCES `assets`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `note_assets_asset` ON `note_assets` (`asset_id`);--> statement-breakpoint
CREATE TABLE `calendar_profiles` (
	`system_id` text NOT NULL,
	`university_id` text,
	`clinical_pattern_id` text,
	`numbering` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `connected_calendars` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`source_name` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `imported_assessments` (
	`kind` text NOT NULL,
	`event_id` text NOT NULL,
	`title` text NOT NULL,
	`module` text,
	`location` text,
	`starts_at` integer NOT NULL,
	`ends_at` integer NOT NULL,
	`is_all_day` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `terms` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`start_date` text NOT NULL,
	`week_count` integer NOT NULL,
	`break_start_dates` text DEFAULT '[]' NOT NULL,
	`first_week_number` integer,
	`edit_scope` text DEFAULT 'none' NOT NULL,
	`is_dismissed` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE `weeks` (
	`id` text PRIMARY KEY NOT NULL,
	`term_id` text,
	`start_date` text NOT NULL,
	`is_teaching` integer NOT NULL,
	`number` integer,
	`label` text NOT NULL,
	FOREIGN KEY (`term_id`) REFERENCES `terms`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE UNIQUE INDEX `weeks_startDate_unique` ON `weeks` (`start_date`);--> statement-breakpoint
CREATE TABLE `drawing_elements` (
	`id` text PRIMARY KEY NOT NULL,
	`note_id` text NOT NULL,
	`sort_index` integer NOT NULL,
	`asset_id` text,
	`data` text NOT NULL,
	FOREIGN KEY (`note_id`) REFERENCES `notes`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`asset_id`) REFERENCES `assets`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `drawing_elements_note` ON `drawing_elements` (`note_id`,`sort_index`);--> statement-breakpoint
CREATE TABLE `exam_calendars` (
	`source_name` text NOT NULL,
	`title` text NOT NULL,
	PRIMARY KEY(`source_name`, `title`)
);
--> statement-breakpoint
CREATE TABLE `exam_modules` (
	`exam_id` text NOT NULL,
	`module_id` text NOT NULL,
	FOREIGN KEY (`exam_id`) REFERENCES `exams`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`module_id`) REFERENCES `modules`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `exam_modules_exam` ON `exam_modules` (`exam_id`);--> statement-breakpoint
CREATE TABLE `exams` (
	`id` text PRIMARY KEY NOT NULL,
	`module_id` text NOT NULL,
	`starts_at` integer NOT NULL,
	`is_all_day` integer DEFAULT false NOT NULL,
	`format` text NOT NULL,
	`location` text,
	`first_week_id` text,
	`last_week_id` text,
	`deleted_at` integer,
	FOREIGN KEY (`module_id`) REFERENCES `modules`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`first_week_id`) REFERENCES `weeks`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`last_week_id`) REFERENCES `weeks`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `exams_starts_at` ON `exams` (`starts_at`);--> statement-breakpoint
CREATE TABLE `classes` (
	`id` text PRIMARY KEY NOT NULL,
	`module_id` text NOT NULL,
	`class_type` text,
	`location` text,
	`starts_at` integer NOT NULL,
	`ends_at` integer NOT NULL,
	`source` text DEFAULT 'calendar' NOT NULL,
	FOREIGN KEY (`module_id`) REFERENCES `modules`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `classes_starts_at` ON `classes` (`starts_at`);--> statement-breakpoint
CREATE TABLE `module_match_keys` (
	`match_key` text PRIMARY KEY NOT NULL,
	`module_id` text,
	FOREIGN KEY (`module_id`) REFERENCES `modules`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE TABLE `module_terms` (
	`module_id` text NOT NULL,
	`term_id` text NOT NULL,
	PRIMARY KEY(`term_id`, `module_id`),
	FOREIGN KEY (`module_id`) REFERENCES `modules`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`term_id`) REFERENCES `terms`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `modules` (
	`id` text PRIMARY KEY NOT NULL,
	`code` text,
	`title` text NOT NULL,
	`color` text NOT NULL,
	`sort_index` integer NOT NULL,
	`deleted_at` integer
);
--> statement-breakpoint
CREATE TABLE `note_bodies` (
	`id` integer PRIMARY KEY NOT NULL,
	`note_id` text NOT NULL,
	`plain_text` text NOT NULL,
	`body` text NOT NULL,
	FOREIGN KEY (`note_id`) REFERENCES `notes`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `note_bodies_noteId_unique` ON `note_bodies` (`note_id`);--> statement-breakpoint
CREATE TABLE `note_versions` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`note_id` text NOT NULL,
	`saved_at` integer NOT NULL,
	`preview` text NOT NULL,
	`word_count` integer NOT NULL,
	`asset_ids` text NOT NULL,
	`compressed_body` blob NOT NULL,
	FOREIGN KEY (`note_id`) REFERENCES `notes`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `note_versions_note` ON `note_versions` (`note_id`);--> statement-breakpoint
CREATE TABLE `notes` (
	`id` text PRIMARY KEY NOT NULL,
	`module_id` text NOT NULL,
	`week_id` text NOT NULL,
	`has_body` integer DEFAULT false NOT NULL,
	`preview` text DEFAULT '' NOT NULL,
	`word_count` integer DEFAULT 0 NOT NULL,
	`image_count` integer DEFAULT 0 NOT NULL,
	`chart_count` integer DEFAULT 0 NOT NULL,
	`font_id` text,
	`text_size` text,
	`line_spacing` text,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted_at` integer,
	FOREIGN KEY (`module_id`) REFERENCES `modules`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`week_id`) REFERENCES `weeks`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `notes_week_module` ON `notes` (`week_id`,`module_id`) WHERE deleted_at IS NULL;--> statement-breakpoint
CREATE INDEX `notes_module` ON `notes` (`module_id`);--> statement-breakpoint
CREATE INDEX `notes_created_at` ON `notes` (`created_at`);--> statement-breakpoint
CREATE TABLE `pending_note_edits` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`note_id` text NOT NULL,
	`edit` text NOT NULL,
	FOREIGN KEY (`note_id`) REFERENCES `notes`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `undo_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`note_id` text NOT NULL,
	`node` text NOT NULL,
	`deleted_at` integer NOT NULL,
	FOREIGN KEY (`note_id`) REFERENCES `notes`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `plan_steps` (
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
	FOREIGN KEY (`plan_id`) REFERENCES `plans`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `plan_steps_plan` ON `plan_steps` (`plan_id`,`sort_index`);--> statement-breakpoint
CREATE TABLE `plans` (
	`id` text PRIMARY KEY NOT NULL,
	`todo_id` text NOT NULL,
	`work_kind` text NOT NULL,
	`word_count` integer,
	`scheduled_due_date` text NOT NULL,
	`includes_holidays` integer NOT NULL,
	`created_at` integer NOT NULL,
	`deleted_at` integer,
	`brief_text` text NOT NULL,
	FOREIGN KEY (`todo_id`) REFERENCES `todos`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `plans_active_todo` ON `plans` (`todo_id`) WHERE deleted_at is null;--> statement-breakpoint
CREATE TABLE `note_topics` (
	`note_id` text PRIMARY KEY NOT NULL,
	`headings` text NOT NULL,
	FOREIGN KEY (`note_id`) REFERENCES `notes`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `topic_ratings` (
	`exam_id` text NOT NULL,
	`note_id` text NOT NULL,
	`heading_key` text NOT NULL,
	`confidence` text NOT NULL,
	`revised_at` integer NOT NULL,
	PRIMARY KEY(`exam_id`, `note_id`, `heading_key`),
	FOREIGN KEY (`exam_id`) REFERENCES `exams`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`note_id`) REFERENCES `notes`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `device_state` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text
);
--> statement-breakpoint
CREATE TABLE `settings` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text
);
--> statement-breakpoint
CREATE TABLE `todos` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`type` text NOT NULL,
	`due_date` text,
	`due_at` integer,
	`module_id` text,
	`exam_id` text,
	`note_id` text,
	`is_checked_in_note` integer,
	`created_at` integer NOT NULL,
	`completed_at` integer,
	`deleted_at` integer,
	FOREIGN KEY (`module_id`) REFERENCES `modules`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`exam_id`) REFERENCES `exams`(`id`) ON UPDATE no action ON DELETE set null,
	FOREIGN KEY (`note_id`) REFERENCES `notes`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `todos_completed_at` ON `todos` (`completed_at`,`due_date`);--> statement-breakpoint
CREATE INDEX `todos_due_date` ON `todos` (`due_date`);--> statement-breakpoint
CREATE INDEX `todos_note` ON `todos` (`note_id`);