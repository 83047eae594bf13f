import * as v from "valibot";
import { ruleSetSchema } from "@/model/ruleSet/schema";
import type { RuleSet } from "@/model/ruleSet/schema";
import admissionsTests from "./admissionsTests.json";
import boardNotes from "./boardNotes.json";
import boardSessions from "./boardSessions.json";
import budget from "./budget.json";
import general from "./general.json";
import personalStatement from "./personalStatement.json";
import subjectGates from "./subjectGates.json";
import biology from "./subjectGuidance/biology.json";
import subjectCaveats from "./subjectGuidance/caveats.json";
import chemistry from "./subjectGuidance/chemistry.json";
import furtherMaths from "./subjectGuidance/furtherMaths.json";
import maths from "./subjectGuidance/maths.json";
import physics from "./subjectGuidance/physics.json";
import ucasDates from "./ucasDates.json";

export const ruleSet: RuleSet = v.parse(ruleSetSchema, {
  ...general,
  ...admissionsTests,
  ...budget,
  subjectGates,
  subjectGuidance: {
    MATHS: maths,
    FURTHER_MATHS: furtherMaths,
    CHEMISTRY: chemistry,
    PHYSICS: physics,
    BIOLOGY: biology,
  },
  subjectCaveats,
  boardSessions,
  boardNotes,
  ucasDates,
  personalStatement,
});
