CREATE INDEX `drawing_elements_asset` ON `drawing_elements` (`asset_id`) WHERE asset_id IS NOT NULL;--> statement-breakpoint
CREATE INDEX `notes_updated_at` ON `notes` (`updated_at`);--> statement-breakpoint
CREATE INDEX `notes_deleted_at` ON `notes` (`deleted_at`) WHERE deleted_at IS NOT NULL;--> statement-breakpoint
CREATE INDEX `todos_deleted_at` ON `todos` (`deleted_at`) WHERE deleted_at IS NOT NULL;