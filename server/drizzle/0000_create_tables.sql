CREATE TABLE `accounts` (
	`id` char(36) NOT NULL,
	`auth_subject` varchar(254) NOT NULL,
	`display_name` varchar(64),
	`created_at` datetime(3) NOT NULL,
	CONSTRAINT `accounts_id` PRIMARY KEY(`id`),
	CONSTRAINT `accounts_auth_subject_unique` UNIQUE(`auth_subject`)
) DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
--> statement-breakpoint
CREATE TABLE `authorization_codes` (
	`code_hash` char(64) NOT NULL,
	`account_id` char(36) NOT NULL,
	`code_challenge` char(43) NOT NULL,
	`expires_at` datetime(3) NOT NULL,
	CONSTRAINT `authorization_codes_code_hash` PRIMARY KEY(`code_hash`)
) DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
--> statement-breakpoint
CREATE TABLE `credentials` (
	`account_id` char(36) NOT NULL,
	`password_hash` varchar(255) NOT NULL,
	`recovery_code_hash` varchar(255) NOT NULL,
	CONSTRAINT `credentials_account_id` PRIMARY KEY(`account_id`)
) DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
--> statement-breakpoint
CREATE TABLE `diagnostics` (
	`reference` varchar(16) NOT NULL,
	`account_id` char(36) NOT NULL,
	`report` json NOT NULL,
	`created_at` datetime(3) NOT NULL,
	CONSTRAINT `diagnostics_reference_account_id_pk` PRIMARY KEY(`reference`,`account_id`)
) DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
--> statement-breakpoint
CREATE TABLE `gateways` (
	`account_id` char(36) NOT NULL,
	`id` char(36) NOT NULL,
	`model` varchar(64) NOT NULL,
	`serial` varchar(64) NOT NULL,
	`paired_at` datetime(3) NOT NULL,
	CONSTRAINT `gateways_account_id_id_pk` PRIMARY KEY(`account_id`,`id`)
) DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
--> statement-breakpoint
CREATE TABLE `rate_limit_counters` (
	`key` varchar(255) NOT NULL,
	`points` int NOT NULL DEFAULT 0,
	`expire` bigint unsigned,
	CONSTRAINT `rate_limit_counters_key` PRIMARY KEY(`key`)
) DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
--> statement-breakpoint
CREATE TABLE `sessions` (
	`token_hash` char(64) NOT NULL,
	`account_id` char(36) NOT NULL,
	`expires_at` datetime(3) NOT NULL,
	CONSTRAINT `sessions_token_hash` PRIMARY KEY(`token_hash`)
) DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
--> statement-breakpoint
ALTER TABLE `authorization_codes` ADD CONSTRAINT `authorization_codes_account_id_accounts_id_fk` FOREIGN KEY (`account_id`) REFERENCES `accounts`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `credentials` ADD CONSTRAINT `credentials_account_id_accounts_id_fk` FOREIGN KEY (`account_id`) REFERENCES `accounts`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `diagnostics` ADD CONSTRAINT `diagnostics_account_id_accounts_id_fk` FOREIGN KEY (`account_id`) REFERENCES `accounts`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `gateways` ADD CONSTRAINT `gateways_account_id_accounts_id_fk` FOREIGN KEY (`account_id`) REFERENCES `accounts`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `sessions` ADD CONSTRAINT `sessions_account_id_accounts_id_fk` FOREIGN KEY (`account_id`) REFERENCES `accounts`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX `authorization_codes_expires_at_index` ON `authorization_codes` (`expires_at`);--> statement-breakpoint
CREATE INDEX `diagnostics_created_at_index` ON `diagnostics` (`created_at`);--> statement-breakpoint
CREATE INDEX `rate_limit_counters_expire_index` ON `rate_limit_counters` (`expire`);--> statement-breakpoint
CREATE INDEX `sessions_expires_at_index` ON `sessions` (`expires_at`);