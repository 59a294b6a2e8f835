CREATE TRIGGER usage_loss_added AFTER INSERT ON losses BEGIN
  INSERT INTO entry_usage (id) VALUES (new.category_id), (new.reason_id), (new.sector_id)
  ON CONFLICT DO NOTHING;
  UPDATE entry_usage SET
    losses = losses + 1,
    value = value + new.value,
    recent_losses = recent_losses + (new.occurred_at >= since),
    recent_value = recent_value + (new.occurred_at >= since) * new.value
  WHERE new.counted AND (id = new.category_id OR id = new.reason_id OR id = new.sector_id);
END;
--> statement-breakpoint
CREATE TRIGGER usage_loss_changed AFTER UPDATE ON losses
WHEN (old.counted, old.value, old.occurred_at, old.category_id, old.reason_id, old.sector_id)
  <> (new.counted, new.value, new.occurred_at, new.category_id, new.reason_id, new.sector_id) BEGIN
  UPDATE entry_usage SET
    losses = losses - 1,
    value = value - old.value,
    recent_losses = recent_losses - (old.occurred_at >= since),
    recent_value = recent_value - (old.occurred_at >= since) * old.value
  WHERE old.counted AND (id = old.category_id OR id = old.reason_id OR id = old.sector_id);
  INSERT INTO entry_usage (id) VALUES (new.category_id), (new.reason_id), (new.sector_id)
  ON CONFLICT DO NOTHING;
  UPDATE entry_usage SET
    losses = losses + 1,
    value = value + new.value,
    recent_losses = recent_losses + (new.occurred_at >= since),
    recent_value = recent_value + (new.occurred_at >= since) * new.value
  WHERE new.counted AND (id = new.category_id OR id = new.reason_id OR id = new.sector_id);
END;
--> statement-breakpoint
CREATE TRIGGER usage_loss_removed AFTER DELETE ON losses BEGIN
  UPDATE entry_usage SET
    losses = losses - 1,
    value = value - old.value,
    recent_losses = recent_losses - (old.occurred_at >= since),
    recent_value = recent_value - (old.occurred_at >= since) * old.value
  WHERE old.counted AND (id = old.category_id OR id = old.reason_id OR id = old.sector_id);
END;
--> statement-breakpoint
CREATE TRIGGER usage_item_added AFTER INSERT ON items BEGIN
  INSERT INTO entry_usage (id, items) SELECT new.category_id, 1 WHERE NOT new.archived
  ON CONFLICT DO UPDATE SET items = items + 1;
END;
--> statement-breakpoint
CREATE TRIGGER usage_item_changed AFTER UPDATE ON items
WHEN (old.category_id, old.archived) <> (new.category_id, new.archived) BEGIN
  UPDATE entry_usage SET items = items - 1 WHERE id = old.category_id AND NOT old.archived;
  INSERT INTO entry_usage (id, items) SELECT new.category_id, 1 WHERE NOT new.archived
  ON CONFLICT DO UPDATE SET items = items + 1;
END;
--> statement-breakpoint
CREATE TRIGGER usage_item_removed AFTER DELETE ON items BEGIN
  UPDATE entry_usage SET items = items - 1 WHERE id = old.category_id AND NOT old.archived;
END;
