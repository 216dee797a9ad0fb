CREATE TABLE `grade_items` (
	`id` text PRIMARY KEY NOT NULL,
	`module_id` text NOT NULL,
	`title` text NOT NULL,
	`weight` real NOT NULL,
	`source_kind` text,
	`source_id` text,
	`deleted_at` integer,
	FOREIGN KEY (`module_id`) REFERENCES `modules`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `grade_items_source` ON `grade_items` (`source_id`) WHERE deleted_at is null;--> statement-breakpoint
CREATE TABLE `grades` (
	`id` text PRIMARY KEY NOT NULL,
	`item_id` text NOT NULL,
	`occurrence_id` text,
	`occurrence_date` text,
	`points` real NOT NULL,
	`max_points` real,
	`deleted_at` integer,
	FOREIGN KEY (`item_id`) REFERENCES `grade_items`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `grades_item` ON `grades` (`item_id`);--> statement-breakpoint
ALTER TABLE `modules` ADD `credits` real;
--> statement-breakpoint
CREATE TRIGGER grade_items_follow_todo AFTER UPDATE OF title, module_id ON todos BEGIN
  UPDATE grade_items SET title = new.title, module_id = coalesce(new.module_id, module_id)
  WHERE source_id = new.id;
END;
--> statement-breakpoint
CREATE TRIGGER grade_items_follow_series AFTER UPDATE OF title, module_id ON todo_series BEGIN
  UPDATE grade_items SET title = new.title, module_id = coalesce(new.module_id, module_id)
  WHERE source_id = new.id;
END;
--> statement-breakpoint
CREATE TRIGGER grade_items_follow_exam AFTER UPDATE OF name, module_id ON exams BEGIN
  UPDATE grade_items SET title = coalesce(new.name, 'Exam'), module_id = new.module_id
  WHERE source_id = new.id;
END;
