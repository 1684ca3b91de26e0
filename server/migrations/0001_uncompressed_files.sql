-- PDF, zip and PNG data are already compressed, so TOAST compression would only cost time.
ALTER TABLE "sealed_files" ALTER COLUMN "pdf" SET STORAGE EXTERNAL, ALTER COLUMN "evidence" SET STORAGE EXTERNAL;--> statement-breakpoint
ALTER TABLE "signatures" ALTER COLUMN "drawn_image_png" SET STORAGE EXTERNAL;
