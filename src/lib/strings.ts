type OptionalText = string | false | null | undefined;

export function joinClasses(...classNames: OptionalText[]): string {
  return classNames.filter(Boolean).join(" ");
}

export function joinDetails(...details: OptionalText[]): string {
  return details.filter(Boolean).join(" · ");
}
