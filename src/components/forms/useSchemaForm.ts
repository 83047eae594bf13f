import { toNestErrors } from "@hookform/resolvers";
import { useForm } from "react-hook-form";
import type {
  DefaultValues,
  FieldError,
  FieldValues,
  Resolver,
  UseFormReturn,
} from "react-hook-form";
import * as v from "valibot";

// Metro resolves @hookform/resolvers/valibot as CommonJS, which bundles both libraries twice.
function createResolver<Values extends FieldValues, Output>(
  schema: v.GenericSchema<Values, Output>,
): Resolver<Values, unknown, Output> {
  return (values, _context, options) => {
    const result = v.safeParse(schema, values, { abortPipeEarly: true });
    if (result.success) return { values: result.output, errors: {} };

    const errors: Record<string, FieldError> = {};
    for (const issue of result.issues) {
      errors[v.getDotPath(issue) ?? "root"] ??= { type: issue.type, message: issue.message };
    }
    return { values: {}, errors: toNestErrors(errors, options) };
  };
}

export function useSchemaForm<Values extends FieldValues, Output>(
  schema: v.GenericSchema<Values, Output>,
  defaultValues: NoInfer<DefaultValues<Values>>,
): UseFormReturn<Values, unknown, Output> {
  return useForm<Values, unknown, Output>({ defaultValues, resolver: createResolver(schema) });
}
