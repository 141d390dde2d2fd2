import type { Picture } from "./plane";
import { readRegions, scan } from "./scan";

export async function readPicture({ grey }: Picture) {
  const { read, unread } = await scan(grey);
  return [...read, ...(await readRegions(grey, unread))];
}
