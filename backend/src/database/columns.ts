import { customType, uuid } from "drizzle-orm/pg-core";

export const primaryId = () => uuid().primaryKey().defaultRandom();

/** An instant, read and written as ISO 8601 text, which is how the API carries it. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => "timestamp (3) with time zone",
  fromDriver: (value) => new Date(value).toISOString(),
});
