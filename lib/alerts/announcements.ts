import type { Database } from '@/lib/db/database';
import { toIso } from '@/lib/time/clock';

import type { Announcement, AnnouncementChanges } from './rules';

export async function loadAnnouncements(personal: Database): Promise<Map<string, Announcement>> {
  const rows = await personal.withSql((sql) =>
    sql.all<{ poi_id: string; last_alert_at: string; still_inside: number }>('SELECT * FROM alert_state'),
  );
  return new Map(
    rows.map((row) => [
      row.poi_id,
      { at: Date.parse(row.last_alert_at), stillInside: row.still_inside === 1 },
    ]),
  );
}

/** One city alert covers hundreds of pubs, so the changes go to SQLite as one JSON list. */
export function saveAnnouncements(personal: Database, changes: AnnouncementChanges): Promise<void> {
  const rows = [
    JSON.stringify([...changes].map(([id, kept]) => [id, kept && toIso(kept.at), kept?.stillInside])),
  ];
  return personal.transaction(async (sql) => {
    await sql.run('DELETE FROM alert_state WHERE poi_id IN (SELECT value ->> 0 FROM json_each(?))', rows);
    await sql.run(
      `INSERT INTO alert_state (poi_id, last_alert_at, still_inside)
       SELECT value ->> 0, value ->> 1, value ->> 2 FROM json_each(?) WHERE value ->> 1 IS NOT NULL`,
      rows,
    );
  });
}
