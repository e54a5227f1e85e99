type OptionalText = string | false | null | undefined;

export function joinClasses(...classNames: OptionalText[]): string {
  return classNames.filter(Boolean).join(" ");
}

/** The separator starts with a no-break space, so that no wrapped line starts with its dot. */
export function joinDetails(...details: OptionalText[]): string {
  return details.filter(Boolean).join("\u00A0· ");
}
