export { EvidenceSearchScreen as default } from "@expense/common/evidence/EvidenceSearchScreen";
