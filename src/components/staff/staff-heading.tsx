import type { PropsWithChildren } from "react";

import { useStaffFacilityQuery } from "@/api/staff-facility";
import { TabHeading } from "@/components/ui/headings";

export function StaffHeading({ title, children }: PropsWithChildren<{ title: string }>) {
  const facility = useStaffFacilityQuery().data;
  // The space keeps the line's height while the name loads.
  return (
    <TabHeading title={title} overline={facility?.name ?? "\u00A0"}>
      {children}
    </TabHeading>
  );
}
