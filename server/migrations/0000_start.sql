CREATE TABLE "codes" (
	"key" text PRIMARY KEY NOT NULL,
	"digest" text NOT NULL,
	"ceremony_id" uuid,
	"attempts_left" integer NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "passkeys" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"credential_id" text NOT NULL,
	"public_key" text NOT NULL,
	"counter" bigint NOT NULL,
	"label" text NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "passkeys_credentialId_unique" UNIQUE("credential_id")
);
--> statement-breakpoint
CREATE TABLE "quotas" (
	"key" text PRIMARY KEY NOT NULL,
	"uses" jsonb NOT NULL,
	"last_used_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"confirmed_at" timestamp(3) with time zone NOT NULL,
	"last_used_at" timestamp(3) with time zone NOT NULL,
	"passkey_challenge" text
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY NOT NULL,
	"email" text,
	"legal_name" text,
	"birth_date" date,
	"language" text NOT NULL,
	"eligibility_confirmed_at" timestamp(3) with time zone,
	"created_at" timestamp(3) with time zone NOT NULL,
	"deletion_requested_at" timestamp(3) with time zone,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "agreements" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"title" text NOT NULL,
	"status" text NOT NULL,
	"current_version_id" uuid,
	"verification_code" text NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"first_sent_at" timestamp(3) with time zone,
	"expires_at" timestamp(3) with time zone,
	"remind_at" timestamp(3) with time zone,
	"closed_at" timestamp(3) with time zone,
	"round" integer NOT NULL,
	"head_seq" integer NOT NULL,
	"head_hash" text NOT NULL,
	"seal_signature" text NOT NULL,
	"seal_fingerprint" text NOT NULL,
	CONSTRAINT "agreements_verificationCode_unique" UNIQUE("verification_code")
);
--> statement-breakpoint
CREATE TABLE "ceremonies" (
	"id" uuid PRIMARY KEY NOT NULL,
	"agreement_id" uuid NOT NULL,
	"participant_id" uuid NOT NULL,
	"version_id" uuid NOT NULL,
	"link_id" uuid,
	"token_hash" text,
	"round" integer NOT NULL,
	"access_epoch" integer NOT NULL,
	"surface" text NOT NULL,
	"language" text NOT NULL,
	"nonce" text NOT NULL,
	"factors" jsonb NOT NULL,
	"skips" jsonb NOT NULL,
	"assertion" jsonb,
	"last_active_at" timestamp(3) with time zone NOT NULL,
	"abandoned_at" timestamp(3) with time zone,
	CONSTRAINT "ceremonies_tokenHash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "events" (
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"agreement_id" uuid NOT NULL,
	"seq" integer NOT NULL,
	"type" text NOT NULL,
	"actor_participant_id" uuid,
	"payload" jsonb NOT NULL,
	"at" timestamp(3) with time zone NOT NULL,
	"prev_event_hash" text NOT NULL,
	"event_hash" text NOT NULL,
	CONSTRAINT "events_agreement_id_seq_pk" PRIMARY KEY("agreement_id","seq")
);
--> statement-breakpoint
CREATE TABLE "export_records" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"agreement_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"file_sha256" text NOT NULL,
	"seal_signature" text NOT NULL,
	"version_number" integer NOT NULL,
	"status" text NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "invite_tokens" (
	"id" uuid PRIMARY KEY NOT NULL,
	"agreement_id" uuid NOT NULL,
	"participant_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"link_epoch" integer NOT NULL,
	"access_epoch" integer NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL,
	"used_at" timestamp(3) with time zone,
	CONSTRAINT "invite_tokens_tokenHash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "participants" (
	"id" uuid NOT NULL,
	"agreement_id" uuid NOT NULL,
	"user_id" uuid,
	"added_seq" integer NOT NULL,
	"name" text,
	"name_salt" text,
	"role" text NOT NULL,
	"channel" text NOT NULL,
	"contact" text,
	"contact_salt" text,
	"order" integer,
	"invite_state" text NOT NULL,
	"bar" text,
	"declared_name" text,
	"language" text,
	"decline_notes" jsonb NOT NULL,
	"delivery_failure" text,
	"link_epoch" integer NOT NULL,
	"access_epoch" integer NOT NULL,
	"link_sent_at" timestamp(3) with time zone,
	"code_passed_at" timestamp(3) with time zone,
	"removed_at" timestamp(3) with time zone,
	"erased_at" timestamp(3) with time zone,
	CONSTRAINT "participants_agreement_id_id_pk" PRIMARY KEY("agreement_id","id")
);
--> statement-breakpoint
CREATE TABLE "sealed_files" (
	"agreement_id" uuid PRIMARY KEY NOT NULL,
	"pdf" "bytea" NOT NULL,
	"evidence" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "signatures" (
	"id" uuid PRIMARY KEY NOT NULL,
	"agreement_id" uuid NOT NULL,
	"participant_id" uuid NOT NULL,
	"version_id" uuid NOT NULL,
	"version_number" integer NOT NULL,
	"version_sha256" text NOT NULL,
	"roster_sha256" text NOT NULL,
	"role" text NOT NULL,
	"factors" jsonb NOT NULL,
	"skips" jsonb NOT NULL,
	"surface" text NOT NULL,
	"consent" text NOT NULL,
	"nonce" text NOT NULL,
	"assertion" jsonb,
	"drawn_image_png" "bytea",
	"image_sha256" text NOT NULL,
	"channel" text NOT NULL,
	"contact" text,
	"contact_salt" text,
	"declared_name" text,
	"declared_name_salt" text,
	"user_agent" text,
	"user_agent_salt" text,
	"ip_hash" text NOT NULL,
	"signed_at" timestamp(3) with time zone NOT NULL,
	"voided_at" timestamp(3) with time zone,
	"head_seq" integer NOT NULL,
	"head_hash" text NOT NULL,
	"seal_fingerprint" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "versions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"agreement_id" uuid NOT NULL,
	"number" integer NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"sha256" text NOT NULL,
	"frozen_at" timestamp(3) with time zone NOT NULL,
	"created_by" uuid NOT NULL,
	"sent_at" timestamp(3) with time zone,
	"roster" jsonb,
	"roster_sha256" text
);
--> statement-breakpoint
ALTER TABLE "passkeys" ADD CONSTRAINT "passkeys_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "agreements" ADD CONSTRAINT "agreements_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ceremonies" ADD CONSTRAINT "ceremonies_agreement_id_agreements_id_fk" FOREIGN KEY ("agreement_id") REFERENCES "public"."agreements"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_agreement_id_agreements_id_fk" FOREIGN KEY ("agreement_id") REFERENCES "public"."agreements"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "export_records" ADD CONSTRAINT "export_records_agreement_id_agreements_id_fk" FOREIGN KEY ("agreement_id") REFERENCES "public"."agreements"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invite_tokens" ADD CONSTRAINT "invite_tokens_agreement_id_agreements_id_fk" FOREIGN KEY ("agreement_id") REFERENCES "public"."agreements"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "participants" ADD CONSTRAINT "participants_agreement_id_agreements_id_fk" FOREIGN KEY ("agreement_id") REFERENCES "public"."agreements"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sealed_files" ADD CONSTRAINT "sealed_files_agreement_id_agreements_id_fk" FOREIGN KEY ("agreement_id") REFERENCES "public"."agreements"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "signatures" ADD CONSTRAINT "signatures_agreement_id_agreements_id_fk" FOREIGN KEY ("agreement_id") REFERENCES "public"."agreements"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "versions" ADD CONSTRAINT "versions_agreement_id_agreements_id_fk" FOREIGN KEY ("agreement_id") REFERENCES "public"."agreements"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "passkeys_user_id_index" ON "passkeys" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_last_used_at_index" ON "sessions" USING btree ("last_used_at");--> statement-breakpoint
CREATE INDEX "agreements_owner_id_updated_at_id_index" ON "agreements" USING btree ("owner_id","updated_at","id");--> statement-breakpoint
CREATE INDEX "agreements_due_index" ON "agreements" USING btree (coalesce(remind_at, expires_at)) WHERE status = 'pending';--> statement-breakpoint
CREATE INDEX "agreements_seal_fingerprint_index" ON "agreements" USING btree ("seal_fingerprint");--> statement-breakpoint
CREATE INDEX "ceremonies_agreement_id_index" ON "ceremonies" USING btree ("agreement_id");--> statement-breakpoint
CREATE INDEX "export_records_agreement_id_file_sha256_index" ON "export_records" USING btree ("agreement_id","file_sha256");--> statement-breakpoint
CREATE INDEX "invite_tokens_agreement_id_index" ON "invite_tokens" USING btree ("agreement_id");--> statement-breakpoint
CREATE INDEX "participants_contact_index" ON "participants" USING btree ("contact");--> statement-breakpoint
CREATE INDEX "participants_user_id_index" ON "participants" USING btree ("user_id") WHERE user_id is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "signatures_agreement_id_participant_id_version_id_index" ON "signatures" USING btree ("agreement_id","participant_id","version_id");--> statement-breakpoint
CREATE UNIQUE INDEX "versions_agreement_id_number_index" ON "versions" USING btree ("agreement_id","number");