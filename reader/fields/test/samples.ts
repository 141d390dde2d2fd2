import { OFFICE_RECEIPTS } from "./office-receipts";
import { TILL_RECEIPTS } from "./till-receipts";
import { TRAVEL_RECEIPTS } from "./travel-receipts";

export const SAMPLES = [...TILL_RECEIPTS, ...TRAVEL_RECEIPTS, ...OFFICE_RECEIPTS];
