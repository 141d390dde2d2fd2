import * as booksSteps from "../../../../backend/test/books-steps";
import * as cardSteps from "../../../../backend/test/card-steps";
import * as privacySteps from "../../../../backend/test/privacy/steps";
import * as coreSteps from "../../../../backend/test/steps";

export { startBackend } from "../../../../backend/test/backend";

export const steps = { ...coreSteps, ...cardSteps, ...booksSteps, ...privacySteps };
