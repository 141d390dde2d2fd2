import { onDemand } from "@expense/common/components/on-demand";

export default onDemand(async () => (await import("@expense/common/exports/ExportScreen")).ExportScreen);
