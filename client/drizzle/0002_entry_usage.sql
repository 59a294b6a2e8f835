-- SQLite has no procedures. An insert into one of these views adds (1) or takes away (-1) a row's use.
CREATE VIEW loss_use AS
SELECT 1 AS sign, counted, value, occurred_at, category_id, reason_id, sector_id FROM losses;
--> statement-breakpoint
CREATE TRIGGER count_loss_use INSTEAD OF INSERT ON loss_use WHEN new.counted BEGIN
  INSERT INTO entry_usage (id) VALUES (new.category_id), (new.reason_id), (new.sector_id)
  ON CONFLICT DO NOTHING;
  UPDATE entry_usage SET
    losses = losses + new.sign,
    value = value + new.sign * new.value,
    recent_losses = recent_losses + new.sign * (new.occurred_at >= since),
    recent_value = recent_value + new.sign * (new.occurred_at >= since) * new.value
  WHERE id = new.category_id OR id = new.reason_id OR id = new.sector_id;
END;
--> statement-breakpoint
CREATE VIEW item_use AS SELECT 1 AS sign, archived, category_id FROM items;
--> statement-breakpoint
CREATE TRIGGER count_item_use INSTEAD OF INSERT ON item_use WHEN NOT new.archived BEGIN
  INSERT INTO entry_usage (id, items) VALUES (new.category_id, new.sign)
  ON CONFLICT DO UPDATE SET items = items + new.sign;
END;
--> statement-breakpoint
CREATE TRIGGER usage_loss_added AFTER INSERT ON losses BEGIN
  INSERT INTO loss_use
  VALUES (1, new.counted, new.value, new.occurred_at, new.category_id, new.reason_id, new.sector_id);
END;
--> statement-breakpoint
CREATE TRIGGER usage_loss_changed AFTER UPDATE OF counted, value, occurred_at, category_id, reason_id, sector_id
ON losses BEGIN
  INSERT INTO loss_use
  VALUES (-1, old.counted, old.value, old.occurred_at, old.category_id, old.reason_id, old.sector_id),
    (1, new.counted, new.value, new.occurred_at, new.category_id, new.reason_id, new.sector_id);
END;
--> statement-breakpoint
CREATE TRIGGER usage_loss_removed AFTER DELETE ON losses BEGIN
  INSERT INTO loss_use
  VALUES (-1, old.counted, old.value, old.occurred_at, old.category_id, old.reason_id, old.sector_id);
END;
--> statement-breakpoint
CREATE TRIGGER usage_item_added AFTER INSERT ON items BEGIN
  INSERT INTO item_use VALUES (1, new.archived, new.category_id);
END;
--> statement-breakpoint
CREATE TRIGGER usage_item_changed AFTER UPDATE OF archived, category_id ON items BEGIN
  INSERT INTO item_use VALUES (-1, old.archived, old.category_id), (1, new.archived, new.category_id);
END;
--> statement-breakpoint
CREATE TRIGGER usage_item_removed AFTER DELETE ON items BEGIN
  INSERT INTO item_use VALUES (-1, old.archived, old.category_id);
END;
