import { CellGrid } from "@/components/ui/cell-grid";
import { SkeletonDatePicker } from "@/components/ui/date-picker";
import { Skeleton, SkeletonBlock, SkeletonRowGroup } from "@/components/ui/skeleton";

function SkeletonSlots() {
  return (
    <>
      <SkeletonBlock className="mt-1 h-4 w-20" />
      <CellGrid>
        {Array.from({ length: 12 }, (_, index) => (
          <SkeletonBlock key={index} className="h-14" />
        ))}
      </CellGrid>
    </>
  );
}

export function SlotGridSkeleton() {
  return (
    <Skeleton>
      <SkeletonSlots />
    </Skeleton>
  );
}

export function SlotPickerSkeleton() {
  return (
    <Skeleton>
      <SkeletonDatePicker />
      <SkeletonSlots />
    </Skeleton>
  );
}

export function ReservationFormSkeleton() {
  return (
    <Skeleton>
      <SkeletonRowGroup rowCount={2} />
      <SkeletonDatePicker />
      <SkeletonSlots />
    </Skeleton>
  );
}
