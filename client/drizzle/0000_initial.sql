CREATE TABLE `entry_usage` (
	`id` text PRIMARY KEY NOT NULL,
	`items` integer DEFAULT 0 NOT NULL,
	`losses` integer DEFAULT 0 NOT NULL,
	`value` integer DEFAULT 0 NOT NULL,
	`recent_losses` integer DEFAULT 0 NOT NULL,
	`recent_value` integer DEFAULT 0 NOT NULL,
	`since` integer DEFAULT (unixepoch('now', '-90 days') * 1000) NOT NULL
);
--> statement-breakpoint
CREATE TABLE `alerts` (
	`id` text PRIMARY KEY NOT NULL,
	`company_id` text NOT NULL,
	`goal_id` text NOT NULL,
	`category_id` text NOT NULL,
	`level` text NOT NULL,
	`month` text NOT NULL,
	`total` integer NOT NULL,
	`monthly_max` integer NOT NULL,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `goals` (
	`id` text PRIMARY KEY NOT NULL,
	`company_id` text NOT NULL,
	`category_id` text NOT NULL,
	`monthly_max` integer NOT NULL,
	`active` integer NOT NULL,
	`suspended_by` text,
	`last_alert_level` text NOT NULL,
	`alert_month` text,
	`deleted` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `drafts` (
	`id` text PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`content` text NOT NULL,
	`updated_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `loss_queue` (
	`position` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`version` text NOT NULL,
	`base` text,
	`follows` integer,
	`clock_offset` integer NOT NULL,
	`sent` integer NOT NULL,
	`refusal` text,
	`queued_at` integer NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `loss_queue_id_unique` ON `loss_queue` (`id`);--> statement-breakpoint
CREATE TABLE `losses` (
	`id` text PRIMARY KEY NOT NULL,
	`company_id` text NOT NULL,
	`item_id` text NOT NULL,
	`category_id` text NOT NULL,
	`reason_id` text NOT NULL,
	`sector_id` text NOT NULL,
	`quantity` integer NOT NULL,
	`unit` text NOT NULL,
	`unit_cost` integer NOT NULL,
	`value` integer NOT NULL,
	`note` text,
	`occurred_at` integer NOT NULL,
	`created_by` text NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted` integer NOT NULL,
	`sync_state` text NOT NULL,
	`counted` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `losses_by_time` ON `losses` (`occurred_at`);--> statement-breakpoint
CREATE INDEX `losses_by_item` ON `losses` (`item_id`,`occurred_at`);--> statement-breakpoint
CREATE INDEX `losses_by_author` ON `losses` (`created_by`,`occurred_at`);--> statement-breakpoint
CREATE INDEX `losses_by_sector` ON `losses` (`sector_id`,`occurred_at`);--> statement-breakpoint
CREATE INDEX `losses_by_reason` ON `losses` (`reason_id`,`occurred_at`);--> statement-breakpoint
CREATE TABLE `photo_files` (
	`id` text PRIMARY KEY NOT NULL,
	`type` text NOT NULL,
	`used_at` integer NOT NULL,
	`bytes` blob NOT NULL
);
--> statement-breakpoint
CREATE TABLE `photos` (
	`id` text PRIMARY KEY NOT NULL,
	`loss_id` text NOT NULL,
	`upload_state` text NOT NULL,
	`deleted` integer NOT NULL,
	`refusal` text
);
--> statement-breakpoint
CREATE INDEX `photos_of_loss` ON `photos` (`loss_id`);--> statement-breakpoint
CREATE INDEX `photos_unsent` ON `photos` (`loss_id`) WHERE upload_state <> 'uploaded';--> statement-breakpoint
CREATE TABLE `stranded_losses` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`created_by` text NOT NULL,
	`version` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `draft_photos` (
	`position` integer PRIMARY KEY NOT NULL,
	`draft_id` text NOT NULL,
	`type` text NOT NULL,
	`bytes` blob NOT NULL
);
--> statement-breakpoint
CREATE TABLE `habits` (
	`reason_id` text NOT NULL,
	`sector_id` text NOT NULL,
	`item_id` text NOT NULL,
	`count` integer NOT NULL,
	`last_at` integer NOT NULL,
	PRIMARY KEY(`reason_id`, `sector_id`, `item_id`)
);
--> statement-breakpoint
CREATE INDEX `habits_by_time` ON `habits` (`last_at`);--> statement-breakpoint
CREATE TABLE `item_ranks` (
	`id` text PRIMARY KEY NOT NULL,
	`count` integer NOT NULL,
	`usual_quantity` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `item_ranks_by_count` ON `item_ranks` (`count`,`id`);--> statement-breakpoint
CREATE TABLE `item_codes` (
	`item_id` text NOT NULL,
	`kind` text NOT NULL,
	`code` text NOT NULL,
	PRIMARY KEY(`item_id`, `kind`, `code`)
);
--> statement-breakpoint
CREATE INDEX `item_codes_by_code` ON `item_codes` (`code`,`kind`,`item_id`);--> statement-breakpoint
CREATE TABLE `item_names` (
	`position` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`words` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `item_names_id_unique` ON `item_names` (`id`);--> statement-breakpoint
CREATE INDEX `item_names_in_order` ON `item_names` (`words`);--> statement-breakpoint
CREATE TABLE `known_words` (
	`word` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `entries` (
	`id` text PRIMARY KEY NOT NULL,
	`company_id` text NOT NULL,
	`list` text NOT NULL,
	`name` text NOT NULL,
	`color` text NOT NULL,
	`sort_order` integer NOT NULL,
	`archived` integer NOT NULL,
	`merged_into` text,
	`sector_ids` text NOT NULL,
	`usual_sector_id` text,
	`version` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `entries_in_order` ON `entries` (`list`,`sort_order`);--> statement-breakpoint
CREATE TABLE `items` (
	`id` text PRIMARY KEY NOT NULL,
	`company_id` text NOT NULL,
	`name` text NOT NULL,
	`sku` text,
	`barcodes` text NOT NULL,
	`category_id` text NOT NULL,
	`unit` text NOT NULL,
	`unit_cost` integer NOT NULL,
	`sale_price` integer,
	`archived` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `feeds` (
	`name` text PRIMARY KEY NOT NULL,
	`cursor` text,
	`pulled` integer DEFAULT 0 NOT NULL,
	`total` integer DEFAULT 0 NOT NULL,
	`complete` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE `stored_values` (
	`name` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `unconfirmed_rows` (
	`feed` text NOT NULL,
	`id` text NOT NULL,
	PRIMARY KEY(`feed`, `id`)
);
--> statement-breakpoint
CREATE TABLE `members` (
	`id` text PRIMARY KEY NOT NULL,
	`company_id` text NOT NULL,
	`user_id` text,
	`email` text,
	`name` text,
	`role` text NOT NULL,
	`status` text NOT NULL,
	`invited_at` integer NOT NULL
);
