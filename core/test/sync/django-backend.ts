import { startTestServer } from "../../../dev/scripts/test-server";
import type { SyncBackend } from "./sync-backend";

/** Returns Python that runs `sql` once for each table of records, with `{table}` and `{columns}` set. */
function createTableScript(sql: string): string {
  return `
from django.apps import apps
from django.db import connection
for model in apps.get_app_config("sync").get_models():
    fields = [field for field in model._meta.concrete_fields if not field.generated]
    columns = ", ".join(connection.ops.quote_name(field.column) for field in fields)
    connection.cursor().execute("${sql}".format(table=model._meta.db_table, columns=columns))
`;
}

const BACKUP_SCRIPT = createTableScript(
  "DROP TABLE IF EXISTS backup_{table}; CREATE TABLE backup_{table} AS TABLE {table}",
);
const RESTORE_SCRIPT = createTableScript(
  "DELETE FROM {table}; INSERT INTO {table} ({columns}) SELECT {columns} FROM backup_{table}",
);

export async function startDjangoBackend(): Promise<SyncBackend & { stop(): Promise<void> }> {
  const { baseUrl, readLatestCode, runManagementCommand, stop } = await startTestServer();
  return {
    baseUrl,
    fetch: (request) => fetch(request),
    readLatestCode,
    createBackup: async () => {
      await runManagementCommand("shell", "--command", BACKUP_SCRIPT);
    },
    restoreBackup: async () => {
      await runManagementCommand("shell", "--command", RESTORE_SCRIPT);
      await runManagementCommand("rotate_sync_epoch");
    },
    stop,
  };
}
