CREATE VIRTUAL TABLE item_text USING fts5(
  words, content = item_names, content_rowid = position,
  tokenize = ascii, prefix = '1 2 3', detail = none, columnsize = 0
);
--> statement-breakpoint
CREATE TRIGGER item_name_added AFTER INSERT ON item_names BEGIN
  INSERT INTO item_text (rowid, words) VALUES (new.position, new.words);
END;
--> statement-breakpoint
CREATE TRIGGER item_name_changed AFTER UPDATE ON item_names WHEN new.words <> old.words BEGIN
  INSERT INTO item_text (item_text, rowid, words) VALUES ('delete', old.position, old.words);
  INSERT INTO item_text (rowid, words) VALUES (new.position, new.words);
END;
--> statement-breakpoint
CREATE TRIGGER item_name_removed AFTER DELETE ON item_names BEGIN
  INSERT INTO item_text (item_text, rowid, words) VALUES ('delete', old.position, old.words);
END;
--> statement-breakpoint
CREATE TRIGGER item_removed AFTER DELETE ON items BEGIN
  DELETE FROM item_names WHERE id = old.id;
  DELETE FROM item_codes WHERE item_id = old.id;
END;
--> statement-breakpoint
CREATE TRIGGER draft_removed AFTER DELETE ON drafts BEGIN
  DELETE FROM draft_photos WHERE draft_id = old.id;
END;
