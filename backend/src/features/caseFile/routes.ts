import { api } from "@rainpot/contract";
import { respond, write, type Route } from "../../shared/http/route";
import { discloseCaseFile } from "./disclosure";
import { readCaseFile } from "./queries";
import { askQuestion } from "./questions";
import { addStatement } from "./statements";

export const caseFileRoutes: Route[] = [
  respond(api.getClaim, async (context, { params, userId }) =>
    discloseCaseFile(context, await readCaseFile(context, params.id, userId)),
  ),
  write(api.askQuestion, (tx, { params, userId, body }) =>
    askQuestion(tx, params.id, userId, body.body),
  ),
  write(api.addCaseStatement, (tx, { params, userId, body }) =>
    addStatement(tx, params.id, userId, body),
  ),
];
