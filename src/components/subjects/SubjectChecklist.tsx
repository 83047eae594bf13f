import { useState } from "react";
import type { ReactNode } from "react";
import { searchSubjects } from "@/model/searchSubjects";
import { SUBJECT_LABELS } from "@/model/subjects";
import type { Subject } from "@/model/subjects";
import { Deferred } from "@/ui/Deferred";
import { TextField } from "@/ui/fields/TextField";
import { OptionRow } from "@/ui/OptionRow";
import { Tile } from "@/ui/Tile";
import { getSubjectVisual } from "../visuals";

const INITIAL_ROW_COUNT = 10;

export interface SubjectChecklistProps {
  selectedSubjects: readonly Subject[];
  onToggle: (subject: Subject) => void;
}

export function SubjectChecklist({ selectedSubjects, onToggle }: SubjectChecklistProps): ReactNode {
  const [query, setQuery] = useState("");
  const matches = searchSubjects(query);
  const hasMatches = matches.length > 0;
  const subjects: Subject[] = hasMatches ? matches : ["OTHER"];
  const rows = subjects.map((subject) => (
    <OptionRow
      key={subject}
      role="checkbox"
      title={SUBJECT_LABELS[subject]}
      leading={<Tile {...getSubjectVisual(subject)} />}
      isSelected={selectedSubjects.includes(subject)}
      onPress={() => onToggle(subject)}
    />
  ));
  return (
    <>
      <TextField
        label="Search subjects"
        placeholder="For example, History"
        value={query}
        onChange={setQuery}
        autoCorrect={false}
        hint={hasMatches ? undefined : "No subject matches. You can use this instead:"}
      />
      {rows.slice(0, INITIAL_ROW_COUNT)}
      <Deferred>{rows.slice(INITIAL_ROW_COUNT)}</Deferred>
    </>
  );
}
