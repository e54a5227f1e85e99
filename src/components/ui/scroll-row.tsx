import type { Ref } from "react";
import { ScrollView, type ScrollViewProps, StyleSheet } from "react-native";

import { SCREEN_MARGIN } from "@/constants/theme";

export const SCROLL_ROW_GAP = 8;

const styles = StyleSheet.create({
  // The vertical padding keeps the children's hitSlop inside the scroll view, which clips touches.
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SCREEN_MARGIN, marginVertical: -4 },
  content: { gap: SCROLL_ROW_GAP, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 4 },
});

/** A horizontal row that scrolls to the screen's edges from inside the screen margin. */
export function ScrollRow(props: ScrollViewProps & { ref?: Ref<ScrollView> }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}
